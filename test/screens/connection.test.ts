import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { errorPage } from '../../dev/stand-in/answers';
import { setAppState, wait } from '../support/app';
import { openHome } from '../support/scenes';
import { pullToRefresh, screenTitle, tap } from '../support/user';

const STATUS = 'GET /api/status';

describe('polling', () => {
  let scene;

  beforeEach(async () => {
    scene = await openHome();
    scene.requests.length = 0;
  });

  test('asks for the status alone, every 5 s', async () => {
    await wait(15_000);

    expect(scene.requests).toEqual([STATUS, STATUS, STATUS]);
  });

  test('never has two requests open', async () => {
    scene.faults.always('silent');

    await wait(12_000);

    expect(scene.requests).toEqual([STATUS]);
  });

  test('stops in the background', async () => {
    await setAppState('background');
    await wait(20_000);

    expect(scene.requests).toEqual([]);
  });

  test('asks at once on return from the background', async () => {
    await setAppState('background');

    await setAppState('active');

    expect(scene.sent(STATUS)).toHaveLength(1);
  });

  test('the lists are refreshed on return from the background', async () => {
    await setAppState('background');
    scene.disk.deleteFile('sale.png');

    await setAppState('active');

    expect(screen.getByText('4 files')).toBeVisible();
  });

  test('time in the background does not count as silence', async () => {
    await setAppState('background');
    await wait(20_000);
    scene.faults.always('silent');

    await setAppState('active');
    await wait(1_000);

    expect(screen.getByText('Online')).toBeVisible();
  });

  test('writes to the database once a minute while nothing changes', async () => {
    const { statements } = scene.phone.database;
    statements.length = 0;

    await wait(60_000);

    expect(statements).toHaveLength(1);
  });

  test('a pull shows a change without waiting for the next poll', async () => {
    scene.tv.deploy(['Lunch']);

    await pullToRefresh();

    expect(screen.getByText('Lunch')).toBeVisible();
  });
});

describe('the state of the connection', () => {
  test.each([
    ['two server errors are not yet offline', errorPage(500), 10_000, 'Online'],
    ['refusals show that the player is there', 'refuse', 20_000, 'Online'],
    ['answers that take 7 s keep it online', { delayMs: 7_000 }, 30_000, 'Online'],
    ['a device that is no player is not online', errorPage(404), 20_000, 'Not a player'],
    ['a refused login is not offline', errorPage(401), 20_000, 'Login refused'],
  ])('%s', async (_title, fault, ms, word) => {
    const { faults } = await openHome();
    faults.always(fault);

    await wait(ms);

    expect(screen.getByText(word)).toBeVisible();
  });

  test('three failures in a row mean offline at once', async () => {
    const { faults } = await openHome();
    faults.always(errorPage(500));

    await pullToRefresh();
    await pullToRefresh();
    await pullToRefresh();

    expect(screen.getByText('Offline')).toBeVisible();
  });

  test('the requests of one refresh count as one failure', async () => {
    const { faults } = await openHome();
    faults.always(errorPage(500));

    await pullToRefresh();

    expect(screen.getByText('Online')).toBeVisible();
  });

  test('a player that comes back is online again', async () => {
    const { faults } = await openOfflineHome();

    faults.clear();
    await wait(5_000);

    expect(screen.queryByText('This player is offline')).toBeNull();
  });

  test('a screen reader is told that the player went offline', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await openOfflineHome();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'This player is offline',
    );
  });

  test('"Wrong credentials" leads to the editor', async () => {
    const { player } = await openHome();
    player.password = 'changed';
    await wait(5_000);

    await tap('Edit player');

    expect(screenTitle()).toBe('Edit Player');
  });
});

describe('connection help', () => {
  const onSameSubnet =
    Platform.OS === 'ios'
      ? 'Local Network access may be off'
      : 'The player may be off, or have a new address';

  test.each([
    [null, 'This phone is not on Wi-Fi'],
    ['127.0.5.9', 'This phone seems to be on another network'],
    ['127.0.0.9', onSameSubnet],
  ])('with the phone at %s says "%s"', async (wifiAddress, cause) => {
    const { phone } = await openOfflineHome();
    phone.wifiAddress = wifiAddress;

    await tap('Connection help');

    expect(screen.getByText(cause)).toBeVisible();
  });

  test('notices that the phone has joined Wi-Fi', async () => {
    const { phone } = await openOfflineHome();
    phone.wifiAddress = null;
    await tap('Connection help');

    phone.wifiAddress = '127.0.0.9';
    await setAppState('active');

    expect(screen.getByLabelText('This phone: 127.0.0.9')).toBeVisible();
  });
});

async function openOfflineHome() {
  const scene = await openHome();
  scene.faults.always('lose-request');
  await wait(15_000);
  expect(screen.getByText('This player is offline')).toBeVisible();
  return scene;
}
