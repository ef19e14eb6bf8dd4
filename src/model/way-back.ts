import { modeOf } from './on-tv';
import { firstScheduled, type PlayerStatus } from './status';
import { type Takeover } from './takeover';

/** What the playlist on a TV needs to hand the screen back, once any file is stopped. */
export type WayBack =
  | { step: 'nothing' }
  | { step: 'keep-playing' }
  | { step: 'stop' | 'play-previous' | 'restart-schedule'; playlist: string };

/**
 * A second playlist stop leaves the TV black, so a bare stop is only for a play that the player
 * accepted from this phone and still shows. In any doubt, a play goes first.
 */
export function wayBack(status: PlayerStatus, takeover: Takeover, now: number): WayBack {
  const ours = takeover.playlist;
  if (modeOf(status, { ...takeover, file: null }, now) === 'signage') return { step: 'nothing' };

  const scheduled = firstScheduled(status.scheduledPlaylists);
  if (scheduled === null) {
    const previous = takeover.playlistBefore;
    if (previous === null || previous === ours?.name) return { step: 'keep-playing' };
    return { step: 'play-previous', playlist: previous };
  }

  if (ours?.isConfirmed && status.currentPlaylist === ours.name) {
    return { step: 'stop', playlist: ours.name };
  }
  return { step: 'restart-schedule', playlist: scheduled };
}
