import { screen } from '@testing-library/react-native';

import { relaunch, setAppState, wait } from '../support/app';
import { addressOf, serve, startPlayer } from '../support/players';
import { openAssets, openHome, openTwoPlayers } from '../support/scenes';
import { answer, button, field, fill, goBack, tap } from '../support/user';

const SLOW_STATUS = [{ delayMs: 2_000 }, 'GET /api/status'];

describe('when two players trade addresses while the app is in the background', () => {
  let shop, cafe, phone;

  beforeEach(async () => {
    ({ shop, cafe, phone } = await openTwoPlayers());
    await tap('Shop');
    await tap('Assets');
    await setAppState('background');

    await Promise.all([shop.close(), cafe.close()]);
    await serve(shop.player, cafe.port);
    const { faults } = await serve(cafe.player, shop.port);
    faults.once(...SLOW_STATUS);
    phone.addressesToSearch = [addressOf(shop), addressOf(cafe)];
    await setAppState('active');
  });

  async function findShopAt({ port }) {
    await wait(2_000);
    await tap('Find it again');
    await tap(`127.0.0.1:${port}`);
  }

  test('a tap before the first status does not reach the wrong TV', async () => {
    await tap('menu.jpg');
    await wait(2_000);

    expect(cafe.tv.showing()).toBe('schedule');
  });

  test('the app says that a different player answers', async () => {
    await wait(2_000);

    expect(screen.getByText('A different player is answering at this address')).toBeVisible();
  });

  test('the other player’s assets do not replace the saved list', async () => {
    cafe.disk.files.clear();

    await goBack();
    await tap('Assets');
    await wait(2_000);

    expect(screen.getByText('menu.jpg')).toBeVisible();
  });

  test('once found again, the player’s commands reach its own TV', async () => {
    await findShopAt(cafe);

    await tap('Assets');
    await tap('menu.jpg');

    expect(shop.tv.showing()).toBe('file menu.jpg');
  });

  test('finding one puts the other right too', async () => {
    await findShopAt(cafe);

    await relaunch();

    expect(button('Cafe')).toHaveTextContent(/Online/);
  });

  test('an address with another serial is not taken', async () => {
    await findShopAt(shop);

    expect(screen.getByText(/is a different player, not “Shop”/)).toBeOnTheScreen();
  });

  test('the user can take the new device as this player', async () => {
    await wait(2_000);
    await tap('Use this player');
    await answer('Use this player');

    await tap('menu.jpg');

    expect(cafe.tv.showing()).toBe('file menu.jpg');
  });
});

test('a status from before the app was suspended does not vouch for the address', async () => {
  const { faults, player, tv } = await openAssets();
  faults.once(...SLOW_STATUS);
  await wait(5_000);
  await setAppState('background');
  jest.setSystemTime(Date.now() + 600_000);
  player.serial = 'another';
  await setAppState('active');

  await tap('menu.jpg');
  await wait(2_000);

  expect(tv.showing()).toBe('schedule');
});

describe('a tap just after the app starts', () => {
  async function tapBeforeFirstStatus(options) {
    const scene = await openAssets(options);
    scene.faults.once(...SLOW_STATUS);
    await relaunch();
    await tap('Shop');
    await tap('Assets');
    await tap('menu.jpg');
    return scene;
  }

  test('waits for the first status', async () => {
    const { tv } = await tapBeforeFirstStatus();

    expect(tv.showing()).toBe('schedule');
  });

  test('goes through once the serial matches', async () => {
    const { tv } = await tapBeforeFirstStatus();

    await wait(2_000);

    expect(tv.showing()).toBe('file menu.jpg');
  });

  test('is not held for a player that reports no serial', async () => {
    const { tv } = await tapBeforeFirstStatus({ serial: null });

    expect(tv.showing()).toBe('file menu.jpg');
  });
});

describe('finding an offline player again', () => {
  async function searchAfterMove(options) {
    const { phone, player, faults } = await openHome(options);
    const [moved, stranger] = [await serve(player), await startPlayer()];
    faults.always('silent');
    phone.addressesToSearch = [addressOf(moved), addressOf(stranger)];
    await wait(15_000);
    await tap('Find it again');
    await tap(`127.0.0.1:${moved.port}`);
    return { phone, moved, stranger };
  }

  test('moves it to its new address', async () => {
    const { moved } = await searchAfterMove();

    await goBack();

    expect(button('Shop')).toHaveTextContent(`127.0.0.1:${moved.port}`, { exact: false });
  });

  test('is online at once, with a request to the old address still open', async () => {
    await searchAfterMove();

    expect(screen.getByText('Online')).toBeVisible();
  });

  test('signs in only at the address that was picked', async () => {
    const { phone, stranger } = await searchAfterMove();

    const toStranger = phone.link.fetches.filter(({ url }) => url.includes(`:${stranger.port}/`));
    expect(toStranger.map(({ headers }) => 'Authorization' in headers)).toEqual([false]);
  });

  test('leads back to the form that was being filled in', async () => {
    const { phone, player, faults } = await openHome();
    await tap('Post a notice');
    await fill('Notice', 'Closed');
    const moved = await serve(player);
    phone.addressesToSearch = [addressOf(moved)];
    faults.always('silent');
    await wait(15_000);

    await tap('Connection help');
    await tap('Find it again');
    await tap(`127.0.0.1:${moved.port}`);

    expect(field('Notice')).toHaveDisplayValue('Closed');
  });

  test('asks the user when there is no serial to compare', async () => {
    const { phone } = await searchAfterMove({ serial: null });

    expect(phone.question.message).toContain('there is no serial number to compare');
  });
});
