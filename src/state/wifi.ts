import { proxy } from 'valtio';

import { type WifiConfig } from '../model/wifi';
import { isPlayerError } from '../player/player-error';
import { delay, nullOnPlayerError } from './async';
import { type Connection } from './connection/connection';
import { type Settings } from './settings';

export const WATCH_MS = 60_000;
const CHECK_INTERVAL_MS = 5_000;
/** An answer before this may come from before the switch. */
const LATE_IN_WATCH_MS = 45_000;

export type WifiWatch = {
  ssid: string;
  endsAt: number;
  /** The change got no reply and kept the network's name, so nothing can show that it arrived. */
  isUnprovable: boolean;
  /** `unchanged`: the player still answers, but on another network. */
  outcome: 'waiting' | 'joined' | 'unchanged' | 'lost';
};

export type Wifi = {
  state: { watch: WifiWatch | null };
  scan(): Promise<string[]>;
  /** Sends the change and starts the watch. The passphrase is not kept. */
  apply(config: WifiConfig): Promise<void>;
  dismissWatch(): void;
};

export function createWifi(connection: Connection, settings: Settings): Wifi {
  const state = proxy<Wifi['state']>({ watch: null });

  async function watchOldAddress(ssid: string, isUnprovable: boolean): Promise<void> {
    const startedAt = Date.now();
    const watch = proxy<WifiWatch>({
      ssid,
      isUnprovable,
      endsAt: startedAt + WATCH_MS,
      outcome: 'waiting',
    });
    state.watch = watch;
    let verdict: WifiWatch['outcome'] = 'lost';
    const deadline = setTimeout(() => (watch.outcome = verdict), WATCH_MS);

    // The last check can fall after the deadline, as when the user left to switch the phone's own
    // Wi-Fi. It still counts.
    while (verdict !== 'joined' && Date.now() < watch.endsAt) {
      await delay(CHECK_INTERVAL_MS);
      if (state.watch !== watch) break;
      const isLate = Date.now() - startedAt >= LATE_IN_WATCH_MS;
      const answer = await nullOnPlayerError(settings.refresh());
      if (!isLate || !answer) verdict = 'lost';
      else verdict = answer.wifi.ssid === ssid ? 'joined' : 'unchanged';
    }
    clearTimeout(deadline);
    watch.outcome = verdict;
  }

  return {
    state,
    scan: () => connection.read((client) => client.scanWifi()),
    async apply(config) {
      const wasAnswered = await connection.command(async (client) => {
        try {
          await client.setWifi(config);
          return true;
        } catch (error) {
          // A player that switches networks often drops the connection before it answers.
          if (!isPlayerError(error, 'unreachable', 'unreadable')) throw error;
          return false;
        }
      });
      const keepsName = config.ssid === settings.state.current?.wifi.ssid;
      void watchOldAddress(config.ssid, keepsName && !wasAnswered);
    },
    dismissWatch() {
      state.watch = null;
    },
  };
}
