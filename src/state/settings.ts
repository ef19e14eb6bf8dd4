import pLimit from 'p-limit';
import { proxy } from 'valtio';

import { type PlayerSettings, stepVolume } from '../model/settings';
import { type Connection } from './connection/connection';

export type Settings = {
  state: { current: PlayerSettings | null };
  refresh(): Promise<PlayerSettings>;
  changeVolume(direction: 'up' | 'down'): Promise<void>;
};

/** A player's settings. They are read once a visit, and never saved on the phone. */
export function createSettings(connection: Connection): Settings {
  const state = proxy<Settings['state']>({ current: null });
  const oneAtATime = pLimit(1);

  async function changeVolume(direction: 'up' | 'down'): Promise<void> {
    const { current } = state;
    if (!current || current.volume === null) return;
    const volume = stepVolume(current.volume, direction);
    await connection.command((client) => client.setVolume(volume));
    state.current = { ...current, volume };
  }

  return {
    state,
    async refresh() {
      const settings = await connection.read((client) => client.getSettings());
      state.current = settings;
      return settings;
    },
    // Quick taps take turns, so that each steps from the volume that the one before it set.
    changeVolume: (direction) => oneAtATime(changeVolume, direction),
  };
}
