import { modeOf } from './on-tv';
import { hasSchedule, type PlayerStatus, TV_OFF } from './status';
import { type Takeover } from './takeover';

/** What the playlist on a TV needs to hand the screen back, once any file is stopped. */
export type WayBack =
  | { step: 'nothing' | 'keep-playing' | 'restart-schedule' }
  | { step: 'stop' | 'play-previous'; playlist: string };

export function wayBack(status: PlayerStatus, takeover: Takeover, now: number): WayBack {
  const ours = takeover.playlist;
  if (modeOf(status, { ...takeover, file: null }, now) === 'signage') return { step: 'nothing' };

  if (!hasSchedule(status.scheduledPlaylists)) {
    const previous = takeover.playlistBefore;
    if (previous === null || previous === ours?.name) return { step: 'keep-playing' };
    return { step: 'play-previous', playlist: previous };
  }

  // A stop with no play before it leaves the TV black, so a bare stop needs proof that our play
  // still holds. Status gives none for a scheduled playlist, which is also on after a restart.
  const isSurelyOurs =
    ours?.isConfirmed &&
    status.currentPlaylist === ours.name &&
    !status.scheduledPlaylists.includes(ours.name);
  return isSurelyOurs ? { step: 'stop', playlist: ours.name } : { step: 'restart-schedule' };
}

/** The scheduled playlist to play and stop. The one that is on disturbs the TV least. */
export function playlistForRestart(
  status: PlayerStatus,
  playable: readonly string[],
): string | null {
  const scheduled = status.scheduledPlaylists.filter((name) => name !== TV_OFF);
  const preferred = scheduled.filter((name) => playable.includes(name));
  const candidates = preferred.length > 0 ? preferred : scheduled;
  return candidates.find((name) => name === status.currentPlaylist) ?? candidates[0] ?? null;
}
