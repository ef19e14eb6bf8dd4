import { type CurrentWifi } from './wifi';

export const MAX_VOLUME = 100;
const VOLUME_STEP = 10;

export type PlayerSettings = {
  version: string | null;
  /** From 0 to 100, or null when the player has no volume control. */
  volume: number | null;
  wifi: CurrentWifi;
};

export function stepVolume(volume: number, direction: 'up' | 'down'): number {
  const stepped = direction === 'up' ? volume + VOLUME_STEP : volume - VOLUME_STEP;
  return Math.min(MAX_VOLUME, Math.max(0, stepped));
}
