import isEqual from 'fast-deep-equal';
import { proxy, ref } from 'valtio';

import { isOtherPlayer } from '../../model/player';
import { type PlayerStatus } from '../../model/status';
import { type PlayerClient } from '../../player/player-client';
import { isPlayerError, PlayerError } from '../../player/player-error';
import { type Services } from '../../services';
import { nullOnPlayerError } from '../async';
import { type Players } from '../players';
import { createHealth, type HealthState } from './health';
import { createPoller } from './poller';

/** How long a matching serial number is trusted. Polls renew it well within this. */
const RECOGNITION_LASTS_MS = 15_000;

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
  /** Gets the store a fresh status ahead of the next poll, unless the app is in the background. */
  pollNow(): void;
  /** For picture sources. Null without a password. */
  clientIfAny(): PlayerClient | null;
  watch(): () => void;
  setForeground(isForeground: boolean): void;
  /** Starts afresh after a change of address, login or serial. */
  reconnect(): void;
  close(): void;
};

/** The line to a saved player at its saved address. It judges the player's health by each call. */
export function createConnection(
  services: Services,
  players: Players,
  playerId: string,
): Connection {
  const state = proxy<Connection['state']>({ status: null, askedAt: 0 });
  const health = createHealth(players, playerId);
  const poller = createPoller(() => nullOnPlayerError(currentStatus()), health.setPolling);
  let client: PlayerClient | null = null;
  let statusOnItsWay: Promise<PlayerStatus> | null = null;
  let isRecognised = false;
  let isForeground = true;
  let isClosed = false;

  function getClient(): PlayerClient {
    if (isClosed) throw new PlayerError('unreachable');
    client ??= services.createClient(players.loginOf(playerId));
    return client;
  }

  function clientIfAny(): PlayerClient | null {
    try {
      return getClient();
    } catch (error) {
      if (error instanceof PlayerError) return null;
      throw error;
    }
  }

  async function send<Result>(call: Call<Result>): Promise<Result> {
    const sentWith = getClient();
    const attempt = health.startAttempt();
    const [outcome] = await Promise.allSettled([call(sentWith)]);
    // The player was edited or deleted meanwhile, so this may be another device's answer.
    if (sentWith !== client) throw new PlayerError('unreachable');
    if (outcome.status === 'fulfilled') {
      attempt.succeeded();
      return outcome.value;
    }
    const error: unknown = outcome.reason;
    if (isPlayerError(error, 'unreachable')) isRecognised = false;
    if (error instanceof PlayerError) attempt.failed(error.kind);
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
    health.gaveStatus();
    if (savedSerial === null && status.serial !== null) {
      players.note(playerId, { serial: status.serial });
    }
    return status;
  }

  function currentStatus(): Promise<PlayerStatus> {
    if (statusOnItsWay) return statusOnItsWay;
    const asking = askStatus().finally(() => {
      if (statusOnItsWay === asking) statusOnItsWay = null;
    });
    statusOnItsWay = asking;
    return asking;
  }

  async function freshStatus(): Promise<PlayerStatus> {
    if (statusOnItsWay) await nullOnPlayerError(statusOnItsWay);
    return currentStatus();
  }

  function pollNow(): void {
    if (isForeground) void nullOnPlayerError(freshStatus());
  }

  /** Addresses can be traded whenever the app is not looking. */
  function isInDoubt(): boolean {
    if (isClosed || players.get(playerId).serial === null) return false;
    return !isRecognised || Date.now() - state.askedAt >= RECOGNITION_LASTS_MS;
  }

  async function recognise(): Promise<void> {
    if (isInDoubt()) await currentStatus();
    // That status may have been on its way since before the app was suspended.
    if (isInDoubt()) await currentStatus();
  }

  return {
    state,
    health: health.state,
    freshStatus,
    pollNow,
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
    setForeground(value) {
      isForeground = value;
      isRecognised = false;
      poller.setForeground(value);
    },
    reconnect() {
      client = null;
      statusOnItsWay = null;
      isRecognised = false;
      state.status = null;
      health.forget();
      pollNow();
    },
    close() {
      client = null;
      isClosed = true;
      poller.stop();
    },
  };
}
