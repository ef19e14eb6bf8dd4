import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { readPicture } from '../support/pictures';
import { openHome } from '../support/scenes';
import { button, field, fill, tap } from '../support/user';

const TEXT = 'Closed for lunch';
const FILE_NAME = 'notice-Closed-for-lunch.jpg';

let scene;

beforeEach(async () => {
  scene = await openHome();
  await tap('Post a notice');
  await fill('Notice', TEXT);
});

function drawnText() {
  return screen.getByText(TEXT, { includeHiddenElements: true });
}

test('the notice goes on the TV', async () => {
  await tap('Show on TV');

  expect(scene.tv.showing()).toBe(`file ${FILE_NAME}`);
});

test.each([
  ['Landscape', { width: 1920, height: 1080 }],
  ['Portrait', { width: 1080, height: 1920 }],
])('%s is sent in full HD', async (orientation, size) => {
  await tap(orientation, 'radio');
  await tap('Show on TV');

  expect(readPicture(scene.disk.file(FILE_NAME).bytes)).toMatchObject(size);
});

test('a style changes the picture', async () => {
  await tap('Alert', 'radio');

  expect(drawnText()).toHaveStyle({ color: '#FFFFFF' });
});

test('text that comes out too tall is set smaller', () => {
  const fontSize = () => StyleSheet.flatten(drawnText().props.style).fontSize;
  const before = fontSize();

  fireEvent(drawnText(), 'layout', { nativeEvent: { layout: { height: 5000 } } });

  expect(fontSize()).toBeLessThan(before);
});

test('a notice in another script gets a name that the player can store', async () => {
  await fill('Notice', '本日休業');
  await tap('Show on TV');

  expect(scene.tv.showing()).toBe('file notice.jpg');
});

test.each([
  ['is blank', ' '],
  ['has 281 characters', 'x'.repeat(281)],
])('a notice that %s cannot be posted', async (_fault, text) => {
  await fill('Notice', text);

  expect(button('Show on TV')).toBeDisabled();
});

test('the text is kept when the picture cannot be drawn', async () => {
  scene.phone.pictures.capture.mockRejectedValueOnce(new Error('No memory'));

  await tap('Show on TV');

  expect(field('Notice')).toHaveDisplayValue(TEXT);
});

test('a notice whose upload failed can be retried', async () => {
  scene.faults.once('lose-request', 'POST /api/files');
  await tap('Show on TV');

  await tap(`Retry ${FILE_NAME}`);

  expect(scene.tv.showing()).toBe(`file ${FILE_NAME}`);
});
