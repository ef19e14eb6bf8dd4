import { MAX_ASSETS } from '../model/limits';
import { UserError } from '../model/user-error';

const MESSAGES = {
  unreachable: 'Player not reachable — check it is on the same network',
  'wrong-credentials': 'Wrong credentials',
  'password-missing': 'This phone no longer has the player’s password. Enter it again.',
  'not-a-player':
    'Something answers at this address, but it is not a piSignage player. Check the address and port.',
  'other-player': 'A different player is answering at this address',
  unreadable: 'The player’s answer could not be read. Try again.',
  'player-fault': 'The player ran into a problem. Try again, and restart it if this goes on.',
  unsupported: 'This player’s software does not offer that.',
  refused: 'The player refused. Refresh and try again.',
  missing: 'That is no longer on the player.',
  'disk-full': 'The player’s storage is full. Delete some assets to make room.',
  'too-large': 'The player does not accept a file this large.',
  'bad-name': 'That name cannot be sent to a player.',
  'too-many-assets': `This player holds more than ${MAX_ASSETS} assets, which is more than the app can list. Remove some on the player’s web page.`,
} as const;

export type PlayerErrorKind = keyof typeof MESSAGES;

/** Carries nothing from the request or the reply, either of which can hold a secret. */
export class PlayerError extends UserError {
  readonly kind: PlayerErrorKind;

  constructor(kind: PlayerErrorKind, advice?: string) {
    super(advice ? `${MESSAGES[kind]}\n${advice}` : MESSAGES[kind]);
    this.kind = kind;
  }
}

export function isPlayerError(error: unknown, ...kinds: PlayerErrorKind[]): error is PlayerError {
  return error instanceof PlayerError && kinds.includes(error.kind);
}

export function needsLogin(error: unknown): boolean {
  return isPlayerError(error, 'wrong-credentials', 'password-missing');
}

/** True when no readable answer came, so the player may have done what it was asked. */
export function isUnanswered(error: unknown): error is PlayerError {
  return isPlayerError(error, 'unreachable', 'unreadable', 'player-fault');
}
