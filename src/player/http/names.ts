import { PlayerError } from '../player-error';

const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** A URL reads "." and ".." as steps to another path, encoded or not. */
export function fitsInUrl(name: string): boolean {
  return !/^\.{0,2}$/.test(name) && !LONE_SURROGATE.test(name);
}

export function encodeName(name: string): string {
  if (!fitsInUrl(name)) throw new PlayerError('bad-name');
  return encodeURIComponent(name);
}
