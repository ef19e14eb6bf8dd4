import { fromKeypad, type Problem, readWholeNumber } from './text';

export const DEFAULT_PORT = 8000;
const MAX_PORT = 65535;
const MAX_OCTET = 255;
const HOSTS_IN_SUBNET = 254;
const PASTED_ADDRESS = /^(?:https?:\/\/)?([\d.,。٫ ]+)(?::(\d+))?(?:[/#?].*)?$/i;
const OCTET_SEPARATOR = /[.,。٫]/;

export type Address = { host: string; port: number };

/** Reads an IPv4 address as people type or paste it, with the port if one came along. */
export function readAddress(typed: string): { host: string; port: string | null } | null {
  const [, dotted = '', port = null] = PASTED_ADDRESS.exec(fromKeypad(typed)) ?? [];
  const octets = dotted.split(OCTET_SEPARATOR).map((octet) => octet.trim());
  if (octets.length !== 4 || !octets.every(isOctet)) return null;
  // Leading zeros go, because a URL would read them as octal.
  return { host: octets.map(Number).join('.'), port };
}

function isOctet(text: string): boolean {
  return /^\d{1,3}$/.test(text) && Number(text) <= MAX_OCTET;
}

/** True while more typing could still make the address valid. */
export function isUnfinishedAddress(typed: string): boolean {
  const octets = fromKeypad(typed).split(OCTET_SEPARATOR);
  const finished = octets.at(-1) === '' ? octets.slice(0, -1) : octets;
  return finished.length < 4 && finished.every(isOctet);
}

export function readPort(typed: string): number | null {
  const port = readWholeNumber(typed);
  return port !== null && port >= 1 && port <= MAX_PORT ? port : null;
}

export function hostProblem(typed: string): Problem {
  const address = readAddress(typed);
  if (address === null) return 'Enter four numbers from 0 to 255, like 192.168.1.20';
  if (address.port !== null) return portProblem(address.port);
}

export function portProblem(typed: string): Problem {
  if (readPort(typed) === null) return `A port is a whole number from 1 to ${MAX_PORT}`;
}

export function formatAddress({ host, port }: Address): string {
  return `${host}:${port}`;
}

export function isSameAddress(a: Address, b: Address): boolean {
  return a.host === b.host && a.port === b.port;
}

/** The first three numbers. The phone is not told its netmask, and small networks are /24. */
export function subnetOf(host: string): string {
  return host.slice(0, host.lastIndexOf('.'));
}

/** Where a player could be in the phone's /24, nearest first: routers lease addresses in a run. */
export function neighboursOf(phoneHost: string): Address[] {
  const own = Number(phoneHost.split('.').at(-1));
  return Array.from({ length: HOSTS_IN_SUBNET }, (_, index) => index + 1)
    .filter((last) => last !== own)
    .sort((a, b) => Math.abs(a - own) - Math.abs(b - own))
    .map((last) => ({ host: `${subnetOf(phoneHost)}.${last}`, port: DEFAULT_PORT }));
}
