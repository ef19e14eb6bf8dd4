import { screen } from '@testing-library/react-native';

import { openAssets } from '../support/scenes';
import { answer, button, choose, goBack, tap } from '../support/user';

let scene;

beforeEach(async () => {
  scene = await openAssets();
});

async function askToDelete(fileName) {
  await tap(`More for ${fileName}`);
  await choose('Delete');
}

test('the question names the playlists that use the asset', async () => {
  scene.disk.addPlaylist('Made just now', [['menu.jpg', 10]]);

  await askToDelete('menu.jpg');

  expect(scene.phone.question.message).toContain('used by “Lunch”, “Made just now”');
});

test('the question says that the asset is on the TV', async () => {
  await askToDelete('welcome.jpg');

  expect(scene.phone.question.message).toContain('It is on the TV now.');
});

test('Cancel keeps the file', async () => {
  await askToDelete('sale.png');

  await answer('Cancel');

  expect(scene.disk.listedNames()).toContain('sale.png');
});

test('Delete removes the file from the player', async () => {
  await askToDelete('sale.png');

  await answer('Delete');

  expect(scene.disk.listedNames()).not.toContain('sale.png');
});

test('Delete removes the row', async () => {
  await askToDelete('sale.png');

  await answer('Delete');

  expect(screen.queryByRole('button', { name: 'sale.png' })).toBeNull();
});

test('a file that is gone already loses its row', async () => {
  await askToDelete('sale.png');
  scene.disk.deleteFile('sale.png');

  await answer('Delete');

  expect(screen.queryByRole('button', { name: 'sale.png' })).toBeNull();
});

test('a refused delete keeps the row', async () => {
  scene.faults.once('refuse', 'DELETE');
  await askToDelete('sale.png');

  await answer('Delete');

  expect(button('sale.png')).toBeVisible();
});

test('deleting the picture that this phone put on gives the screen back', async () => {
  await tap('sale.png');
  await goBack();
  await askToDelete('sale.png');

  await answer('Delete');

  expect(scene.tv.showing()).toBe('schedule');
});
