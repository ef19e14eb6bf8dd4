import { typeOf } from '../../src/model/asset';
import { cleanFileName, freeFileName } from '../../src/model/file-name';
import { videoExtensionOf } from '../../src/model/upload';

const PHOTO = { kind: 'photo', extension: 'jpg', createdAt: new Date(2027, 0, 7, 9, 5, 3) };

test.each([
  ['Café', 'Cafe.jpg'],
  ['Cafe\u0301', 'Cafe.jpg'],
  ['  summer   sale ', 'summer-sale.jpg'],
  ['Straße – Ærø', 'Strasse-AEro.jpg'],
  ['ＭＥＮＵ　１', 'MENU-1.jpg'],
  ['poster.PNG', 'poster.jpg'],
  ['Menu v1.2', 'Menu-v1.2.jpg'],
  ['../../etc/passwd', 'etcpasswd.jpg'],
  ['__Lunch.json', 'Lunch.json.jpg'],
  ['🎉', 'photo-20270107-090503.jpg'],
])('%j is cleaned to %s', (typed, fileName) => {
  expect(cleanFileName(typed, PHOTO)).toBe(fileName);
});

test.each([
  [['b.jpg'], 'a.jpg'],
  [['A.JPG'], 'a-1.jpg'],
  [['a.jpg', 'a-1.jpg', 'a-3.jpg'], 'a-2.jpg'],
])('beside %j, a.jpg becomes %s', (taken, fileName) => {
  expect(freeFileName('a.jpg', taken)).toBe(fileName);
});

test.each([
  ['a.JPEG', 'image'],
  ['a.b.MoV', 'video'],
  ['a.weblink', 'link'],
  ['a.pdf', 'other'],
  ['jpg', 'other'],
])('%s is of type %s', (fileName, type) => {
  expect(typeOf(fileName)).toBe(type);
});

test.each([
  [{ mime: 'video/quicktime', name: 'a.mp4', uri: 'copy.mp4' }, 'mov'],
  [{ mime: null, name: 'a.AVI', uri: 'copy.mp4' }, 'avi'],
  [{ mime: null, name: null, uri: 'copy.mp4' }, 'mp4'],
])('a video picked as %j ends in %s', (picked, extension) => {
  expect(videoExtensionOf(picked)).toBe(extension);
});
