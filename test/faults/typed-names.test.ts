import * as fc from 'fast-check';

import { cleanFileName, freeFileName } from '../../src/model/file-name';
import { anyText } from './support/any-text';
import { forAny } from './support/check';

const PHOTO = { kind: 'photo', extension: 'jpg', createdAt: new Date(2027, 0, 7, 9, 30) };
const FILE_SYSTEM_LIMIT_BYTES = 255;

const typedName = fc.oneof(
  anyText,
  anyText.map((text) => text.repeat(300)),
);

test('any typed name gives a file name that a player stores intact and lists', () =>
  forAny(typedName, (typed) => {
    expect(cleanFileName(typed, PHOTO)).toMatch(/^[A-Za-z0-9][A-Za-z0-9._-]*\.jpg$/);
  }));

test('any typed name gives a file name that fits a file system', () =>
  forAny(typedName, (typed) => {
    expect(Buffer.byteLength(cleanFileName(typed, PHOTO))).toBeLessThan(FILE_SYSTEM_LIMIT_BYTES);
  }));

test('a name that is taken in another letter case gives way to a free one', () =>
  forAny(typedName, (typed) => {
    const fileName = cleanFileName(typed, PHOTO);
    const taken = [fileName, fileName.replace(/\.jpg$/, '-1.jpg')].map((name) =>
      name.toUpperCase(),
    );

    expect(taken).not.toContain(freeFileName(fileName, taken).toUpperCase());
  }));
