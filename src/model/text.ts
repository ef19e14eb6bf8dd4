const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** What is wrong with typed text, in the user's words, or nothing when it is fine. */
export type Problem = string | undefined;

/** Drops outer spaces, and the invisible marks that come along with pasted text. */
export function tidy(typed: string): string {
  return typed.replace(INVISIBLE_MARKS, '').normalize('NFC').trim();
}

/** Turns what full-width and Arabic keypads type into ASCII. */
export function fromKeypad(typed: string): string {
  // Both runs of Arabic digits start at a multiple of 16.
  return tidy(typed.normalize('NFKC')).replace(ARABIC_DIGITS, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}

export function readWholeNumber(typed: string): number | null {
  const text = fromKeypad(typed);
  return /^\d+$/.test(text) ? Number(text) : null;
}

/** For comparing. Phone keyboards curl quotes and lengthen dashes, and pasted spaces vary. */
export function withPlainPunctuation(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s/g, ' ');
}

export function withoutAccents(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '');
}

/** Counts an emoji as one, where `length` counts two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function hasControlCharacters(text: string): boolean {
  return Array.from(text).some((character) => character < ' ');
}
