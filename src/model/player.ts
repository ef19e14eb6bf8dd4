import { type Address, isSameAddress, readAddress, readPort } from './address';
import { countCharacters, type Problem, tidy } from './text';
import { UserError } from './user-error';

const MAX_NAME_LENGTH = 40;

export type Reachability = 'online' | 'offline' | 'unknown';

export type Player = Address & {
  id: string;
  name: string;
  username: string;
  /** The key of the password in secure storage. */
  passwordRef: string;
  /** The serial number that the player gave on first contact. */
  serial: string | null;
  lastStatus: Reachability;
  lastSeenAt: string | null;
  createdAt: string;
  updatedAt: string;
};

export type Login = Address & { username: string; password: string };

/** The Player Editor's fields, as typed. */
export type PlayerForm = Record<'name' | 'host' | 'port' | 'username' | 'password', string>;

/** A checked form. An empty password means "keep the stored one". */
export type PlayerDetails = Login & { name: string };

function addressOf(form: PlayerForm): Address | null {
  const address = readAddress(form.host);
  const port = readPort(address?.port ?? form.port);
  return address && port ? { host: address.host, port } : null;
}

export function readPlayerForm(form: PlayerForm): PlayerDetails {
  const address = addressOf(form);
  if (!address) throw new UserError('Check the IP address and the port.');
  return {
    ...address,
    name: tidy(form.name),
    username: tidy(form.username),
    password: form.password,
  };
}

export function nameProblem(typed: string): Problem {
  const length = countCharacters(tidy(typed));
  if (length === 0) return 'Enter a name';
  if (length > MAX_NAME_LENGTH) return `Use at most ${MAX_NAME_LENGTH} characters`;
}

export function usernameProblem(typed: string): Problem {
  if (tidy(typed) === '') return 'Enter the username';
  // Basic authentication ends the username at the first colon.
  if (typed.includes(':')) return 'A username cannot contain a colon';
}

export function passwordProblem(typed: string): Problem {
  if (typed === '') return 'Enter the password';
}

export function duplicateProblem(form: PlayerForm, others: readonly Player[]): Problem {
  const address = addressOf(form);
  const owner = address && others.find((player) => isSameAddress(player, address));
  if (owner) return `“${owner.name}” already uses this address and port`;
}

/** A player that gives no serial number cannot be told apart, so it counts as the same one. */
export function isOtherPlayer(savedSerial: string | null, serial: string | null): boolean {
  return savedSerial !== null && serial !== null && savedSerial !== serial;
}
