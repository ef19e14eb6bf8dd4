import { lightFormat } from 'date-fns/lightFormat';

import { extensionOf, typeOf } from './asset';
import { tidy, withoutAccents } from './text';

/** File systems allow 255 bytes, and the player adds to the name for its thumbnail. */
const MAX_STEM_LENGTH = 120;
/** Pictures that a phone holds and a player cannot show. */
const PHONE_EXTENSIONS = ['heic', 'heif', 'dng', 'tif', 'tiff'];
/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  đ: 'd',
  Đ: 'D',
  ł: 'l',
  Ł: 'L',
  ı: 'i',
};

/** A name without its media extension. The end of "Menu v1.2" is not one, and stays. */
export function stemOf(name: string): string {
  const isMedia = typeOf(name) !== 'other' || PHONE_EXTENSIONS.includes(extensionOf(name));
  return isMedia ? name.slice(0, name.lastIndexOf('.')) : name;
}

/** Keeps what a player stores intact and lists. The result can be empty. */
function cleanStem(typed: string): string {
  return withoutAccents(stemOf(tidy(typed.normalize('NFKC'))))
    .replace(/[\s\u2010-\u2015]/g, '-')
    .replace(/[^\w.-]/g, (character) => PLAIN_LETTERS[character] ?? '')
    .replace(/([.-])\1+/g, '$1')
    .replace(/^[_.-]+/, '')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/[.-]+$/, '');
}

/** What a file is, which gives its extension, and its name when nothing is left of the typed one. */
export type NameSource = { kind: 'photo' | 'video' | 'link'; extension: string; createdAt: Date };

export function cleanFileName(typed: string, { kind, extension, createdAt }: NameSource): string {
  const stem = cleanStem(typed) || `${kind}-${lightFormat(createdAt, 'yyyyMMdd-HHmmss')}`;
  return `${stem}.${extension}`;
}

/** The name itself, or the first of `name-1`, `name-2`… that is not taken in any letter case. */
export function freeFileName(fileName: string, takenNames: Iterable<string>): string {
  const taken = new Set(Array.from(takenNames, (name) => name.toLowerCase()));
  const dot = fileName.lastIndexOf('.');
  let candidate = fileName;
  for (let suffix = 1; taken.has(candidate.toLowerCase()); suffix += 1) {
    candidate = `${fileName.slice(0, dot)}-${suffix}${fileName.slice(dot)}`;
  }
  return candidate;
}
