import { proxy } from 'valtio';

import { type Reachability } from '../../model/player';
import { type PlayerErrorKind } from '../../player/player-error';
import { type Players } from '../players';

const FAILURES_UNTIL_OFFLINE = 3;
/** Each request to a player with no power takes 8 s to fail, so counting to three is too slow. */
const SILENCE_UNTIL_OFFLINE_MS = 15_000;
const LAST_SEEN_SAVE_INTERVAL_MS = 60_000;

/** Something that blocks every command until the user puts it right. */
export type Obstacle = 'wrong-credentials' | 'password-missing' | 'not-a-player' | 'other-player';

export type HealthState = {
  reachability: Reachability;
  obstacle: Obstacle | null;
  lastSeenAt: string | null;
};

type Health = {
  state: HealthState;
  /** The right player gave its status, so nothing stands in the way. */
  gaveStatus(): void;
  /** Call as a request leaves. */
  startAttempt(): { succeeded(): void; failed(kind: PlayerErrorKind): void };
  failed(kind: PlayerErrorKind): void;
  setPolling(isPolling: boolean): void;
  forget(): void;
};

export function isUsable({ reachability, obstacle }: HealthState): boolean {
  return reachability !== 'offline' && obstacle === null;
}

/** Judges from the outcome of each call whether a player is online. */
export function createHealth(players: Players, playerId: string): Health {
  const { lastStatus, lastSeenAt } = players.get(playerId);
  // Having been online when the app last ran says nothing about now.
  const reachability = lastStatus === 'offline' ? 'offline' : 'unknown';
  const state = proxy<HealthState>({ reachability, obstacle: null, lastSeenAt });
  let failures = 0;
  let isPolling = false;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    if (isPolling) silenceTimer = setTimeout(markOffline, SILENCE_UNTIL_OFFLINE_MS);
  }

  function markOffline(): void {
    // With no password nothing is sent, so the silence says nothing about the player.
    if (state.obstacle === 'password-missing') return;
    state.obstacle = null;
    mark('offline');
  }

  function mark(lastStatus: Reachability): void {
    state.reachability = lastStatus;
    const saved = players.get(playerId);
    const isDue =
      lastStatus === 'online' &&
      Date.now() - Date.parse(saved.lastSeenAt ?? saved.createdAt) >= LAST_SEEN_SAVE_INTERVAL_MS;
    if (!isDue && saved.lastStatus === lastStatus) return;
    try {
      players.note(playerId, { lastStatus, lastSeenAt: state.lastSeenAt });
    } catch {
      // This runs from timers, where a full phone must not crash the app. The next poll saves again.
    }
  }

  function answered(): void {
    failures = 0;
    restartSilenceTimer();
    state.lastSeenAt = new Date().toISOString();
    mark('online');
  }

  function failed(kind: PlayerErrorKind): void {
    switch (kind) {
      case 'unreachable':
      case 'unreadable':
      case 'player-fault':
        failures += 1;
        if (failures >= FAILURES_UNTIL_OFFLINE) markOffline();
        return;
      case 'not-a-player':
      case 'other-player':
        restartSilenceTimer();
        state.obstacle = kind;
        mark('offline');
        return;
      case 'password-missing':
        state.obstacle = kind;
        return;
      case 'wrong-credentials':
        state.obstacle = kind;
        answered();
        return;
      case 'bad-name':
        return;
      default:
        // A refusal is an answer too.
        answered();
    }
  }

  return {
    state,
    failed,
    gaveStatus() {
      state.obstacle = null;
      answered();
    },
    startAttempt() {
      const failuresBefore = failures;
      return {
        succeeded() {
          failures = 0;
        },
        failed(kind) {
          // Requests that were under way together count as one failure, not as a row of them.
          if (failures <= failuresBefore) failed(kind);
        },
      };
    },
    setPolling(value) {
      isPolling = value;
      restartSilenceTimer();
    },
    forget() {
      failures = 0;
      state.reachability = 'unknown';
      state.obstacle = null;
      restartSilenceTimer();
    },
  };
}
