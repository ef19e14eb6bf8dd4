import { screen } from '@testing-library/react-native';

import { openAssets } from '../support/scenes';
import { button, doubleTap, field, fill, tap } from '../support/user';

let scene;

beforeEach(async () => {
  scene = await openAssets();
  await tap('Add link');
  await fill('Web address', 'example.com/menu?day=1&lang=fr');
});

function linkIn(fileName) {
  return JSON.parse(Buffer.from(scene.disk.file(fileName).bytes).toString()).link;
}

test('Save & Play puts the link on the TV', async () => {
  await tap('Save & Play');

  expect(scene.tv.showing()).toBe('file example-com.weblink');
});

test('Save lists the link under its name', async () => {
  await fill('Name', 'Daily menu');

  await tap('Save');

  expect(button('Daily-menu.weblink')).toHaveTextContent(/Web link/);
});

test('pressing both buttons at once saves once', async () => {
  await doubleTap('Save', 'Save & Play');

  expect(scene.sent('POST /api/links')).toHaveLength(1);
});

test('a missing scheme is filled in', async () => {
  await tap('Save');

  expect(linkIn('example-com.weblink')).toBe('https://example.com/menu?day=1&lang=fr');
});

test('another scheme is refused', async () => {
  await fill('Web address', 'ftp://example.com');

  expect(screen.getByText('Only http and https addresses can be shown')).toBeVisible();
});

test('a link that was added meanwhile is not overwritten', async () => {
  scene.disk.addLink('example-com.weblink', 'https://example.com/theirs');

  await tap('Save');

  expect(linkIn('example-com.weblink')).toBe('https://example.com/theirs');
});

test('a failed save keeps what was typed', async () => {
  scene.faults.once('refuse', 'POST /api/links');

  await tap('Save');

  expect(field('Web address')).toHaveDisplayValue('example.com/menu?day=1&lang=fr');
});

test('saving again after a lost reply makes no second link', async () => {
  scene.faults.once('lose-reply', 'POST /api/links');
  await tap('Save');

  await tap('Save');

  expect(scene.disk.listedNames().filter((name) => name.startsWith('example'))).toHaveLength(1);
});
