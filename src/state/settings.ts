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

  return {
    state,
    async refresh() {
      const settings = await connection.read((client) => client.getSettings());
      state.current = settings;
      return settings;
    },
    async changeVolume(direction) {
      const { current } = state;
      if (!current || current.volume === null) return;
      const volume = stepVolume(current.volume, direction);
      await connection.command((client) => client.setVolume(volume));
      state.current = { ...current, volume };
    },
  };
}
