import { PlayerError } from '../player-error';

const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** JSON can carry half of an emoji. A URL and the database cannot. */
export function isWholeText(text: string): boolean {
  return !LONE_SURROGATE.test(text);
}

/** A URL reads "." and ".." as steps to another path, encoded or not. */
export function fitsInUrl(name: string): boolean {
  return !/^\.{0,2}$/.test(name) && isWholeText(name);
}

export function encodeName(name: string): string {
  if (!fitsInUrl(name)) throw new PlayerError('bad-name');
  return encodeURIComponent(name);
}
