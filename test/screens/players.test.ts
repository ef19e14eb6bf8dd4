import { screen, userEvent } from '@testing-library/react-native';

import { kill, launch, relaunch, settle, wait } from '../support/app';
import { openAssets, openHomeAfterPlayingAsset, openPlayers } from '../support/scenes';
import { answer, button, choose, goBack, screenTitle, tap } from '../support/user';

describe('a row', () => {
  test('gives the address with its port', async () => {
    const { port } = await openPlayers();

    expect(screen.getByText(`127.0.0.1:${port}`)).toBeVisible();
  });

  test('says Unknown before the player has answered', async () => {
    await openPlayers({ arrange: ({ faults }) => faults.always('silent') });

    expect(button('Shop')).toHaveTextContent(/Unknown/);
  });

  test('says Online once the player answers', async () => {
    await openPlayers();

    expect(button('Shop')).toHaveTextContent(/Online/);
  });

  test('turns Offline by itself', async () => {
    const { faults } = await openPlayers();

    faults.always('silent');
    await wait(15_000);

    expect(button('Shop')).toHaveTextContent(/Offline/);
  });

  test('still says when the player was last reached after a restart', async () => {
    const { faults } = await openPlayers();

    faults.always('silent');
    await relaunch();

    expect(screen.getByText('Last reached today at 09:30')).toBeVisible();
  });

  test('names what the TV is showing', async () => {
    await openHomeAfterPlayingAsset('menu.jpg');

    await goBack();

    expect(button('Shop')).toHaveAccessibilityValue({ text: /Manual · menu\.jpg/ });
  });

  test('leads to the editor from its menu', async () => {
    await openPlayers();

    await tap('More for Shop');
    await choose('Edit');

    expect(screenTitle()).toBe('Edit Player');
  });

  test('leads to the editor from the button behind a swipe', async () => {
    await openPlayers();

    await userEvent.press(screen.getByText('Edit', { includeHiddenElements: true }));
    await settle();

    expect(screenTitle()).toBe('Edit Player');
  });

  test('asks for the password on a phone that was restored without it', async () => {
    const { phone } = await openPlayers();
    await kill();

    phone.vault.clear();
    await launch(phone);

    expect(button('Shop')).toHaveTextContent(/Password needed/);
  });
});

describe('deleting a player', () => {
  let scene;

  beforeEach(async () => {
    scene = await openAssets();
    await goBack();
    await goBack();
    await tap('More for Shop');
    await choose('Delete');
  });

  test('can be called off', async () => {
    await answer('Cancel');

    expect(button('Shop')).toBeVisible();
  });

  test('removes it for good', async () => {
    await answer('Delete');
    await relaunch();

    expect(screen.getByText('No players yet')).toBeVisible();
  });

  test('removes its saved assets', async () => {
    await answer('Delete');

    expect(scene.phone.database.executeSync('SELECT * FROM assets').rows).toEqual([]);
  });

  test('removes its password', async () => {
    await answer('Delete');

    expect(scene.phone.vault.size).toBe(0);
  });

  test('removes its cached pictures', async () => {
    await answer('Delete');

    expect(scene.phone.pictures.clearCache).toHaveBeenCalled();
  });

  test('sends the player nothing more', async () => {
    scene.requests.length = 0;

    await answer('Delete');
    await wait(10_000);

    expect(scene.requests).toEqual([]);
  });
});
