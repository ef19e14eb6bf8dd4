import * as fc from 'fast-check';

const AWKWARD_PIECES = [
  ...'aZ0._- /\\%?#&+=:"\'\n\0',
  ...['..', '%2e', '%2F', '.jpg', '.MP4', '.heic', '__proto__'],
  ...['é', 'e\u0301', 'ß', 'İ', '．', '／', '…', '菜', '🎉', '\u200B', '\u202E'],
  // Half of an emoji, which JSON can carry and UTF-8 cannot.
  '\uD83C',
];

/** Any text, with more than its share of what troubles paths, URLs and SQL. */
export const anyText = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...AWKWARD_PIECES) }),
  fc.string({ unit: fc.constantFrom(...AWKWARD_PIECES), maxLength: 2 }),
);
