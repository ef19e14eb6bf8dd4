import { type Asset } from './asset';
import { type PlayerStatus, TV_OFF } from './status';

/** How long a player may take to show a command in its status. */
export const START_GRACE_MS = 10_000;
/** A playlist stop brings 20 to 30 s of black, during which status cannot be believed. */
export const RETURN_WINDOW_MS = 45_000;

/** The choices for showing a picture for a while. */
export const SHOW_FOR_MINUTES = [1, 5, 15, 60] as const;

export type TakenFile = {
  name: string;
  /** False until the player accepts. A play with no readable reply may still have happened. */
  isConfirmed: boolean;
  /** Moved forward by each pause, so that the time since it is the time played. */
  startedAt: number;
  pausedAt: number | null;
  videoSec: number | null;
  showForSec: number | null;
};

type TakenPlaylist = {
  name: string;
  isConfirmed: boolean;
  /** Our other plays, any of which may be the one that is on while a play is unanswered. */
  others: readonly string[];
};

/** What this phone put on a TV. A player does not report its mode, so the phone remembers. */
export type Takeover = {
  file: TakenFile | null;
  playlist: TakenPlaylist | null;
  /** The normal content, which a player with no schedule is given back. */
  playlistBefore: string | null;
  commandAt: number | null;
  playlistStopAt: number | null;
};

export const NO_TAKEOVER: Takeover = {
  file: null,
  playlist: null,
  playlistBefore: null,
  commandAt: null,
  playlistStopAt: null,
};

export function startingFile(
  takeover: Takeover,
  asset: Asset,
  showForSec: number | null,
  now: number,
): Takeover {
  const videoSec = asset.type === 'video' ? asset.durationSec : null;
  const file = { name: asset.fileName, isConfirmed: false, startedAt: now, pausedAt: null };
  return { ...takeover, file: { ...file, videoSec, showForSec } };
}

export function fileStarted(takeover: Takeover, now: number): Takeover {
  const { file } = takeover;
  return { ...takeover, file: file && { ...file, isConfirmed: true, startedAt: now } };
}

export function pauseToggled(takeover: Takeover, now: number): Takeover {
  const { file } = takeover;
  if (!file) return takeover;
  if (file.pausedAt === null) return { ...takeover, file: { ...file, pausedAt: now } };
  const startedAt = file.startedAt + now - file.pausedAt;
  return { ...takeover, file: { ...file, startedAt, pausedAt: null } };
}

function ourPlaylists({ playlist }: Takeover): string[] {
  return playlist ? [...playlist.others, playlist.name] : [];
}

export function startingPlaylist(takeover: Takeover, name: string): Takeover {
  const others = ourPlaylists(takeover).filter((other) => other !== name);
  return { ...takeover, playlist: { name, isConfirmed: false, others } };
}

export function playlistStarted(takeover: Takeover, name: string): Takeover {
  return {
    ...takeover,
    playlist: { name, isConfirmed: true, others: [] },
    playlistStopAt: null,
  };
}

export function stoppingPlaylist(takeover: Takeover, now: number): Takeover {
  return { ...takeover, playlist: null, playlistStopAt: now };
}

/** Our playlist becomes the normal content of a player with no schedule. */
export function playlistKept(takeover: Takeover): Takeover {
  const playlistBefore = takeover.playlist?.name ?? takeover.playlistBefore;
  return { ...takeover, playlist: null, playlistBefore };
}

/** Brings the takeover in line with a status that was asked for at `askedAt`. */
export function afterStatus(takeover: Takeover, status: PlayerStatus, askedAt: number): Takeover {
  const current = status.currentPlaylist;
  if (current === null || isSettling(takeover, askedAt)) return takeover;
  if (current === takeover.playlist?.name) return takeover;
  if (ourPlaylists(takeover).includes(current)) return startingPlaylist(takeover, current);
  return { ...takeover, playlist: null, playlistBefore: current === TV_OFF ? null : current };
}

/** True while status may not show the latest command yet. */
export function isSettling(takeover: Takeover, at: number): boolean {
  return takeover.commandAt !== null && at < takeover.commandAt + START_GRACE_MS;
}

export function isReturningToSchedule(takeover: Takeover, now: number): boolean {
  const { playlistStopAt } = takeover;
  // A clock that is set back must not hold the window open.
  return playlistStopAt !== null && Math.abs(now - playlistStopAt) < RETURN_WINDOW_MS;
}

export function elapsedSec(file: TakenFile, now: number): number {
  return Math.max(0, Math.floor(((file.pausedAt ?? now) - file.startedAt) / 1000));
}

/** When the file should be over, if it has a length and is running. */
export function fileEndsAt(file: TakenFile): number | null {
  const lengthSec = file.showForSec ?? file.videoSec;
  return lengthSec === null || file.pausedAt !== null ? null : file.startedAt + lengthSec * 1000;
}

export function isFileOver(file: TakenFile, status: PlayerStatus, now: number): boolean {
  const endsAt = fileEndsAt(file);
  if (endsAt === null || now < endsAt) return false;
  // Some players loop a video, and then status still names it.
  return file.showForSec !== null || status.currentAsset !== file.name;
}
