import { formatFacts } from './format';
import { hasSchedule, type Mode, type PlayerStatus, TV_OFF } from './status';
import { isReturningToSchedule, isSettling, type Takeover } from './takeover';

/** The answer to "what is on the TV?", from the player's status and this phone's takeover. */
export type OnTv = {
  mode: Mode;
  activity: 'unknown' | 'playing' | 'returning' | 'no-playlist' | 'tv-off';
  file: string | null;
  playlist: string | null;
  hasSchedule: boolean;
};

export function modeOf(status: PlayerStatus | null, takeover: Takeover, now: number): Mode {
  if (takeover.file || takeover.playlist) return 'manual';
  if (isReturningToSchedule(takeover, now)) return 'signage';
  return status?.mode ?? 'signage';
}

export function whatIsOnTv(status: PlayerStatus | null, takeover: Takeover, now: number): OnTv {
  return {
    mode: modeOf(status, takeover, now),
    hasSchedule: hasSchedule(status?.scheduledPlaylists ?? []),
    file: null,
    playlist: null,
    ...contentOf(status, takeover, now),
  };
}

function contentOf(
  status: PlayerStatus | null,
  takeover: Takeover,
  now: number,
): Pick<OnTv, 'activity'> & Partial<OnTv> {
  if (takeover.file) return { activity: 'playing', file: takeover.file.name };
  if (takeover.playlist) {
    const hasEnded = status?.currentPlaylist === null && !isSettling(takeover, now);
    if (hasEnded) return { activity: 'no-playlist', file: status.currentAsset };
    const playlist = takeover.playlist.name;
    const file = status?.currentPlaylist === playlist ? status.currentAsset : null;
    return { activity: 'playing', playlist, file };
  }
  if (isReturningToSchedule(takeover, now)) return { activity: 'returning' };
  if (!status) return { activity: 'unknown' };
  if (status.currentPlaylist === TV_OFF) return { activity: 'tv-off' };
  if (status.currentPlaylist === null)
    return { activity: 'no-playlist', file: status.currentAsset };
  return { activity: 'playing', playlist: status.currentPlaylist, file: status.currentAsset };
}

export function headlineOf({ activity, playlist, file }: OnTv): string {
  if (activity === 'unknown') return 'Not known yet';
  if (activity === 'returning') return 'Returning to the schedule';
  if (activity === 'tv-off') return 'The TV is switched off';
  return playlist ?? file ?? 'Nothing is playing';
}

export const MODE_LABELS: Record<Mode, string> = { signage: 'Signage', manual: 'Manual' };

export function spokenSummaryOf(onTv: OnTv): string {
  return onTv.activity === 'unknown' ? '' : formatFacts(MODE_LABELS[onTv.mode], headlineOf(onTv));
}
