import { countCharacters, type Problem } from './text';

const MAX_SSID_BYTES = 32;
const MIN_PASSPHRASE_LENGTH = 8;
const MAX_PASSPHRASE_LENGTH = 63;

export type WifiSecurity = 'open' | 'wpa';

/** The network to join. Both texts are sent exactly as typed: spaces can be part of either. */
export type WifiConfig = { ssid: string; security: WifiSecurity; passphrase: string };

/** The network that a player is on. It never holds the passphrase. */
export type CurrentWifi = { ssid: string | null; currentIp: string; signal: number | null };

export function ssidProblem(ssid: string): Problem {
  const bytes = new TextEncoder().encode(ssid).length;
  if (bytes === 0) return 'Enter the network’s name';
  if (bytes > MAX_SSID_BYTES) {
    return `This name takes ${bytes} bytes, and the limit is ${MAX_SSID_BYTES} bytes`;
  }
}

export function passphraseProblem({ security, passphrase }: WifiConfig): Problem {
  const length = countCharacters(passphrase);
  if (security === 'wpa' && (length < MIN_PASSPHRASE_LENGTH || length > MAX_PASSPHRASE_LENGTH)) {
    return `A passphrase has ${MIN_PASSPHRASE_LENGTH} to ${MAX_PASSPHRASE_LENGTH} characters`;
  }
}
