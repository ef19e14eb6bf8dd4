import { countCharacters, type Problem } from './text';
import { type Size } from './upload';

const MAX_NOTICE_LENGTH = 280;
const MAX_NOTICE_LINES = 12;
const WORDS_IN_FILE_NAME = 6;

/** Tall enough for the marks above and below Thai, Devanagari and Arabic letters. */
export const NOTICE_LINE_HEIGHT_EM = 1.25;
const MAX_FONT_SHARE_OF_EDGE = 0.34;
const NARROW_LETTER_EM = 0.62;
const BROAD_LETTER_EM = 0.8;
const SQUARE_LETTER_EM = 1.05;
/** Chinese, Japanese, Korean and emoji. */
const FIRST_SQUARE_CODE_POINT = 0x2e80;
/** Thai, Lao, Burmese, Khmer, Chinese and Japanese break lines where there is no space. */
const BREAKS = /[\s\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u2E80-\u9FFF\uFF00-\uFFEF]+/;

export type Orientation = 'landscape' | 'portrait';

export const NOTICE_SIZE_PX: Record<Orientation, Size> = {
  landscape: { width: 1920, height: 1080 },
  portrait: { width: 1080, height: 1920 },
};

export function noticeProblem(typed: string): Problem {
  const text = typed.trim();
  if (text === '') return 'Type the notice';
  if (countCharacters(text) > MAX_NOTICE_LENGTH)
    return `Use at most ${MAX_NOTICE_LENGTH} characters`;
  if (text.split('\n').length > MAX_NOTICE_LINES) return `Use at most ${MAX_NOTICE_LINES} lines`;
}

export function noticeName(text: string): string {
  return ['notice', ...text.trim().split(/\s+/).slice(0, WORDS_IN_FILE_NAME)].join(' ');
}

/**
 * The largest font size worth trying: the text could fill the box, and no word has to break.
 * The screen measures the real text and shrinks it from here.
 */
export function largestFontSize(text: string, box: Size): number {
  const longestWordEm = Math.max(...text.split(BREAKS).map(widthEm));
  return Math.min(
    Math.min(box.width, box.height) * MAX_FONT_SHARE_OF_EDGE,
    Math.sqrt((box.width * box.height) / (widthEm(text) * NOTICE_LINE_HEIGHT_EM)),
    box.width / longestWordEm,
  );
}

function widthEm(text: string): number {
  return Array.from(text).reduce((width, letter) => width + letterWidthEm(letter), 0);
}

function letterWidthEm(letter: string): number {
  const isSquare = letter.charCodeAt(0) >= FIRST_SQUARE_CODE_POINT || /[mwMW%@]/.test(letter);
  if (isSquare) return SQUARE_LETTER_EM;
  return /[a-z\s.,:!']/.test(letter) ? NARROW_LETTER_EM : BROAD_LETTER_EM;
}
