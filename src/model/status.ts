/** The built-in playlist that switches the TV off. It is not one of the user's. */
export const TV_OFF = 'TV_OFF';

export type Mode = 'signage' | 'manual';

export type PlayerStatus = {
  /** As far as the player can tell. `modeOf` adds what this phone knows. */
  mode: Mode;
  currentAsset: string | null;
  /** Null when no playlist is running. */
  currentPlaylist: string | null;
  /** These three are null where status does not report them, as on piSignage. */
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
  return firstScheduled(schedule) !== null && !schedule.includes(playlist);
}

/** A scheduled playlist that shows something, or null on a player with no schedule. */
export function firstScheduled(schedule: readonly string[]): string | null {
  return schedule.find((name) => name !== TV_OFF) ?? null;
}
