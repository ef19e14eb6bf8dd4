/** The built-in playlist that switches the TV off. It is not one of the user's. */
export const TV_OFF = 'TV_OFF';

export type Mode = 'signage' | 'manual';

export type PlayerStatus = {
  /** As far as the player can tell. `modeOf` adds what this phone knows. */
  mode: Mode;
  currentAsset: string | null;
  /** Null when no playlist is running. */
  currentPlaylist: string | null;
  /** piSignage reports none of these three, so the app takes them from settings and the takeover. */
  paused: boolean | null;
  volumeSupported: boolean | null;
  version: string | null;
  scheduledPlaylists: readonly string[];
  serial: string | null;
  freeBytes: number | null;
};

/** The only proof of Manual mode that a piSignage status holds. */
export function isOutsideSchedule(playlist: string | null, schedule: readonly string[]): boolean {
  if (playlist === null || playlist === TV_OFF) return false;
  return hasSchedule(schedule) && !schedule.includes(playlist);
}

export function hasSchedule(scheduledPlaylists: readonly string[]): boolean {
  return scheduledPlaylists.some((name) => name !== TV_OFF);
}
