import { screen } from '@testing-library/react-native';

import { wait } from '../support/app';
import { openHome } from '../support/scenes';
import { button, longPress, tap } from '../support/user';

async function goOfflineAfter(path) {
  const scene = await openHome();
  for (const name of path) await tap(name);
  scene.faults.always('lose-request');
  await wait(15_000);
  return scene;
}

test.each([
  ['Upload', []],
  ['Wi-Fi', []],
  ['Add link', ['Assets']],
  ['More for menu.jpg', ['Assets']],
  ['Stop', ['Assets', 'promo.mp4']],
  ['Pause', ['Assets', 'promo.mp4']],
  ['Volume up', ['Assets', 'promo.mp4']],
  ['Create playlist', ['Playlists']],
  ['Play on TV', ['Playlists', 'Lunch']],
])('%s is disabled while the player is offline', async (control, path) => {
  await goOfflineAfter(path);

  expect(button(control)).toBeDisabled();
});

test('a tap on an asset sends nothing while the player is offline', async () => {
  const { sent, faults } = await goOfflineAfter(['Assets']);
  faults.clear();

  await tap('menu.jpg');

  expect(sent('POST')).toEqual([]);
});

test('a long press gets its notice while the player is offline', async () => {
  await goOfflineAfter(['Assets']);

  await longPress('menu.jpg');

  expect(screen.getByText('Playing on phone is not available')).toBeOnTheScreen();
});
