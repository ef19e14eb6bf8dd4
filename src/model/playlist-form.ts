import { type Asset, typeOf } from './asset';
import { type Playlist, type PlaylistItem } from './playlist';
import { fromKeypad, type Problem, readWholeNumber } from './text';
import { UserError } from './user-error';

const DEFAULT_DURATION_SEC = 10;
const MAX_DURATION_SEC = 3600;

export type PlaylistRow = {
  fileName: string;
  /** As typed. */
  duration: string;
  videoSec: number | null;
  /** The item that the row came from, when the playlist already existed. */
  saved: PlaylistItem | null;
};

export type PlaylistForm = { name: string; rows: PlaylistRow[] };

export function rowForAsset({ fileName, type, durationSec }: Asset): PlaylistRow {
  if (type !== 'video') {
    return { fileName, duration: String(DEFAULT_DURATION_SEC), videoSec: null, saved: null };
  }
  // A guess would cut a video of unknown length, so its duration is left for the user to give.
  const duration =
    durationSec === null ? '' : String(Math.min(Math.ceil(durationSec), MAX_DURATION_SEC));
  return { fileName, duration, videoSec: durationSec, saved: null };
}

export function formFor(playlist: Playlist | null, assets: readonly Asset[]): PlaylistForm {
  if (!playlist) return { name: '', rows: [] };
  const videos = assets.filter((asset) => asset.type === 'video');
  const videoLengths = new Map(videos.map((video) => [video.fileName, video.durationSec]));
  const rows = playlist.items.map((item) => ({
    fileName: item.fileName,
    duration: String(item.durationSec),
    videoSec: videoLengths.get(item.fileName) ?? null,
    saved: item,
  }));
  return { name: playlist.name, rows };
}

/** Reads "90", "90 s" and "1:30" alike. */
function readSeconds(typed: string): number | null {
  const text = fromKeypad(typed);
  const [, minutes, seconds] = /^(\d+):([0-5]\d)$/.exec(text) ?? [];
  if (minutes && seconds) return Number(minutes) * 60 + Number(seconds);
  return readWholeNumber(text.replace(/s(ecs?|econds?)?$/i, ''));
}

/** The row's duration, or null if it is not valid. One that was set elsewhere always is. */
export function durationOf({ duration, saved }: PlaylistRow): number | null {
  if (saved && duration === String(saved.durationSec)) return saved.durationSec;
  const seconds = readSeconds(duration);
  return seconds !== null && seconds >= 1 && seconds <= MAX_DURATION_SEC ? seconds : null;
}

export function durationProblem(row: PlaylistRow): Problem {
  if (durationOf(row) !== null) return undefined;
  const needsLength = row.duration === '' && typeOf(row.fileName) === 'video' && !row.videoSec;
  return needsLength
    ? 'This video’s length is not known. Enter it in seconds.'
    : `Enter whole seconds from 1 to ${MAX_DURATION_SEC}`;
}

export function mayBeCut(row: PlaylistRow): boolean {
  const seconds = durationOf(row);
  return row.videoSec !== null && seconds !== null && seconds < Math.floor(row.videoSec);
}

export function readRows(rows: readonly PlaylistRow[]): PlaylistItem[] {
  return rows.map((row, order) => {
    const durationSec = durationOf(row);
    if (durationSec === null) throw new UserError(durationProblem(row));
    return { fileName: row.fileName, durationSec, order, original: row.saved?.original ?? null };
  });
}
