import isEqual from 'fast-deep-equal';
import { proxy, ref } from 'valtio';

import { isOtherPlayer } from '../../model/player';
import { type PlayerStatus } from '../../model/status';
import { type PlayerClient } from '../../player/player-client';
import { isPlayerError, PlayerError } from '../../player/player-error';
import { type Services } from '../../services';
import { nullIfFails } from '../async';
import { type Players } from '../players';
import { createHealth, type HealthState, SILENCE_UNTIL_OFFLINE_MS } from './health';
import { createPoller } from './poller';

type Call<Result> = (client: PlayerClient) => Promise<Result>;

export type Connection = {
  /** The latest status, and when the request for it was sent. */
  state: { status: PlayerStatus | null; askedAt: number };
  health: HealthState;
  /** Sends nothing until the player at the address is known to be this one. */
  command<Result>(call: Call<Result>): Promise<Result>;
  /** Sends at once, but gives no result that came from another player. */
  read<Result>(call: Call<Result>): Promise<Result>;
  /** A status that was asked for after this call. */
  freshStatus(): Promise<PlayerStatus>;
  /** For picture sources. Null without a password. */
  clientIfAny(): PlayerClient | null;
  watch(): () => void;
  setForeground(isForeground: boolean): void;
  /** Starts afresh after a change of address, login or serial. */
  reconnect(): void;
  close(): void;
};

/** The line to one player. Every call passes through it, so it knows how the player is doing. */
export function createConnection(
  services: Services,
  players: Players,
  playerId: string,
): Connection {
  const state = proxy<Connection['state']>({ status: null, askedAt: 0 });
  const health = createHealth(players, playerId);
  const poller = createPoller(() => nullIfFails(currentStatus()), health.setPolling);
  let client: PlayerClient | null = null;
  let statusOnItsWay: Promise<PlayerStatus> | null = null;
  let isRecognised = false;

  function getClient(): PlayerClient {
    client ??= services.createClient(players.loginOf(playerId));
    return client;
  }

  async function send<Result>(call: Call<Result>): Promise<Result> {
    const sentWith = getClient();
    const reportFailure = health.attempt();
    const [outcome] = await Promise.allSettled([call(sentWith)]);
    // The player was edited or deleted meanwhile, so this may be another device's answer.
    if (sentWith !== client) throw new PlayerError('unreachable');
    if (outcome.status === 'fulfilled') return outcome.value;

    const error: unknown = outcome.reason;
    if (isPlayerError(error, 'unreachable')) isRecognised = false;
    if (error instanceof PlayerError) reportFailure(error.kind);
    throw error;
  }

  async function askStatus(): Promise<PlayerStatus> {
    const askedAt = Date.now();
    if (!clientIfAny()) health.failed('password-missing');
    const status = await send((player) => player.getStatus());
    const savedSerial = players.get(playerId).serial;
    isRecognised = !isOtherPlayer(savedSerial, status.serial);
    if (!isRecognised) {
      health.failed('other-player');
      throw new PlayerError('other-player');
    }
    if (!isEqual(state.status, status)) state.status = ref(status);
    state.askedAt = askedAt;
    health.state.obstacle = null;
    health.answered();
    if (savedSerial === null && status.serial !== null)
      players.note(playerId, { serial: status.serial });
    return status;
  }

  function currentStatus(): Promise<PlayerStatus> {
    statusOnItsWay ??= askStatus().finally(() => {
      statusOnItsWay = null;
    });
    return statusOnItsWay;
  }

  async function freshStatus(): Promise<PlayerStatus> {
    if (statusOnItsWay) await nullIfFails(statusOnItsWay);
    return currentStatus();
  }

  /** Addresses can be traded whenever the app is not looking. */
  async function recognise(): Promise<void> {
    const isRecent = isRecognised && Date.now() - state.askedAt < SILENCE_UNTIL_OFFLINE_MS;
    if (!isRecent && players.get(playerId).serial !== null) await currentStatus();
  }

  function clientIfAny(): PlayerClient | null {
    try {
      return getClient();
    } catch (error) {
      if (isPlayerError(error, 'password-missing')) return null;
      throw error;
    }
  }

  return {
    state,
    health: health.state,
    freshStatus,
    clientIfAny,
    watch: poller.watch,
    async command(call) {
      await recognise();
      return send(call);
    },
    async read(call) {
      const [result] = await Promise.all([send(call), recognise()]);
      return result;
    },
    setForeground(isForeground) {
      isRecognised = false;
      poller.setForeground(isForeground);
    },
    reconnect() {
      client = null;
      isRecognised = false;
      state.status = null;
      health.forget();
      void nullIfFails(freshStatus());
    },
    close() {
      client = null;
      poller.stop();
    },
  };
}
