import { screen } from '@testing-library/react-native';

import { relaunch, wait } from '../support/app';
import {
  openHome,
  openHomeAfterPlayingAsset,
  openHomeAfterPlayingPlaylist,
} from '../support/scenes';
import { button, choose, doubleTap, screenTitle, tap } from '../support/user';

const PLAYLIST_COMMAND = 'POST /api/play/playlists';
/** A player shows black for up to this long after a playlist stop. */
const RETURN_MS = 30_000;

async function playFileOnTop() {
  await tap('Assets');
  await tap('sale.png');
}

test('Home names what is on the TV in Signage mode', async () => {
  await openHome();

  expect(button('Now Playing')).toHaveTextContent(/Everyday.*welcome\.jpg/);
});

describe('on a player with a schedule', () => {
  test.each(['Lunch', 'Everyday'])(
    'after playing %s, the schedule makes its later switches',
    async (name) => {
      const { tv, disk } = await openHomeAfterPlayingPlaylist(name);
      disk.addPlaylist('Evening', [['sale.png', 10]]);

      await tap('Back to Signage');
      await wait(RETURN_MS);
      tv.deploy(['Evening', 'Everyday']);

      expect(tv.fileOnScreen()).toBe('sale.png');
    },
  );

  test('Home says that the schedule takes a while', async () => {
    await openHomeAfterPlayingPlaylist('Lunch');

    await tap('Back to Signage');

    expect(screen.getByText('The schedule can take half a minute to come back.')).toBeVisible();
  });

  test('the button stays disabled while status still names the stopped playlist', async () => {
    await openHomeAfterPlayingPlaylist('Lunch');

    await tap('Back to Signage');
    await wait(15_000);

    expect(button('Back to Signage')).toBeDisabled();
  });

  test('a double tap leaves the schedule running', async () => {
    const { tv } = await openHomeAfterPlayingPlaylist('Lunch');

    await doubleTap('Back to Signage');
    await wait(RETURN_MS);

    expect(tv.showing()).toBe('schedule');
  });

  test('pressing again after a lost reply leaves the schedule running', async () => {
    const { tv, faults } = await openHomeAfterPlayingPlaylist('Lunch');
    faults.once('lose-reply', PLAYLIST_COMMAND);

    await tap('Back to Signage');
    await tap('Back to Signage');
    await wait(RETURN_MS);

    expect(tv.showing()).toBe('schedule');
  });

  test('pressing again after a lost reply makes one stop in all', async () => {
    const { faults, requests, sent } = await openHomeAfterPlayingPlaylist('Lunch');
    faults.once('lose-reply', PLAYLIST_COMMAND);
    requests.length = 0;

    await tap('Back to Signage');
    await wait(15_000);
    await tap('Back to Signage');

    expect(sent(PLAYLIST_COMMAND)).toHaveLength(1);
  });

  test('the TV is not left black when the schedule was restored elsewhere unnoticed', async () => {
    const { tv } = await openHomeAfterPlayingPlaylist('Everyday');
    tv.stopPlaylist();
    await wait(RETURN_MS);

    await tap('Back to Signage');
    await wait(RETURN_MS);

    expect(tv.showing()).toBe('schedule');
  });

  test.each([
    ['a file list that fails', ({ faults }) => faults.always('refuse', 'GET /api/files')],
    ['a playlist list that fails', ({ faults }) => faults.always('refuse', 'GET /api/playlists')],
    ['a scheduled file that is not listed', ({ disk }) => disk.deleteFile('welcome.jpg')],
  ])('%s does not block the way back', async (_trouble, arrange) => {
    const scene = await openHome({ arrange: ({ tv }) => tv.playPlaylist('Lunch') });
    arrange(scene);

    await tap('Back to Signage');
    await wait(RETURN_MS);

    expect(scene.tv.showing()).toBe('schedule');
  });

  test('a scheduled playlist that is gone does not block the way back', async () => {
    const { tv } = await openHome({
      arrange(standIn) {
        standIn.tv.deploy(['Gone', 'Everyday']);
        standIn.tv.playPlaylist('Lunch');
      },
    });

    await tap('Back to Signage');
    await wait(RETURN_MS);

    expect(tv.showing()).toBe('schedule');
  });

  test('Home says so when the TV goes black under our playlist', async () => {
    const { tv } = await openHomeAfterPlayingPlaylist('Lunch');

    tv.stopPlaylist();
    tv.stopPlaylist();
    await wait(RETURN_MS);

    expect(screen.getByText('Nothing is playing')).toBeVisible();
  });

  test('restarting a schedule that is running asks first', async () => {
    const { phone } = await openHome();

    await tap('More');
    await choose('Restart the schedule');

    expect(phone.question.message).toContain('The TV goes black');
  });

  test('a stop that never arrived can be made good 45 s later', async () => {
    const { tv, faults } = await openHomeAfterPlayingPlaylist('Lunch');
    faults.once('lose-request', PLAYLIST_COMMAND);
    await tap('Back to Signage');
    await wait(50_000);

    await tap('Back to Signage');
    await wait(RETURN_MS);

    expect(tv.showing()).toBe('schedule');
  });

  test('a refused stop leaves the mode at Manual', async () => {
    const { faults } = await openHomeAfterPlayingPlaylist('Lunch');
    faults.once('refuse', PLAYLIST_COMMAND);

    await tap('Back to Signage');

    expect(screen.getByText('Manual')).toBeVisible();
  });

  test('a playlist that is still starting is waited for', async () => {
    const { tv } = await openHomeAfterPlayingPlaylist('Lunch', { playlistStartMs: 3_000 });

    await tap('Back to Signage');
    await wait(RETURN_MS);

    expect(tv.showing()).toBe('schedule');
  });

  test('one Stop ends a file that was played on top of a playlist', async () => {
    const { tv } = await openHomeAfterPlayingPlaylist('Lunch');
    await playFileOnTop();

    await tap('Stop');
    await wait(RETURN_MS);

    expect(tv.showing()).toBe('schedule');
  });

  test('a playlist that was started elsewhere can be ended', async () => {
    const { tv } = await openHome({ arrange: (standIn) => standIn.tv.playPlaylist('Lunch') });

    await tap('Back to Signage');
    await wait(RETURN_MS);

    expect(tv.showing()).toBe('schedule');
  });

  test('the mode follows when our playlist is ended elsewhere', async () => {
    const { tv } = await openHomeAfterPlayingPlaylist('Lunch');

    tv.stopPlaylist();
    await wait(RETURN_MS);

    expect(screen.getByText('Signage')).toBeVisible();
  });

  test('a TV that was left black can have its schedule restarted', async () => {
    const { tv } = await openHome({ arrange: (standIn) => standIn.tv.stopPlaylist() });

    await tap('Restart the schedule');
    await wait(RETURN_MS);

    expect(tv.showing()).toBe('schedule');
  });

  test('Home says so when a restart did not help', async () => {
    await openHome({ recoversFromBlack: false, arrange: ({ tv }) => tv.stopPlaylist() });

    await tap('Restart the schedule');
    await wait(50_000);

    expect(screen.getByText('Nothing is playing')).toBeVisible();
  });

  test('Home’s menu stops a file that was started elsewhere', async () => {
    const { tv } = await openHome({ statusShowsManualFile: false });
    tv.playFile('sale.png', null);

    await tap('More');
    await choose('Stop a file started elsewhere');

    expect(tv.showing()).toBe('schedule');
  });

  test.each([
    ['a file', () => openHomeAfterPlayingAsset('sale.png', { statusShowsManualFile: false })],
    ['a playlist', () => openHomeAfterPlayingPlaylist('Everyday')],
  ])('%s can be handed back after the app was killed', async (_what, open) => {
    const { tv } = await open();
    await relaunch();
    await tap('Shop');

    await tap('Back to Signage');
    await wait(RETURN_MS);

    expect(tv.showing()).toBe('schedule');
  });
});

describe('on a player with no schedule', () => {
  const openAfterLunch = () => openHomeAfterPlayingPlaylist('Lunch', { hasSchedule: false });

  test('the playlist from before comes back', async () => {
    const { tv } = await openAfterLunch();

    await tap('Back to Signage');

    expect(tv.showing()).toBe('playlist Everyday');
  });

  test('the playlist from before comes back from under a file too', async () => {
    const { tv } = await openAfterLunch();
    await wait(10_000);
    await playFileOnTop();

    await tap('Stop');

    expect(tv.showing()).toBe('playlist Everyday');
  });

  test('our playlist stays on when the one from before is gone', async () => {
    const { disk } = await openAfterLunch();
    disk.deletePlaylist('Everyday');

    await tap('Back to Signage');

    expect(button('Now Playing')).toHaveAccessibilityValue({ text: 'Signage · Lunch' });
  });

  test('our playlist stays on when the one from before has lost its files', async () => {
    const { tv, disk } = await openAfterLunch();
    disk.deleteFile('welcome.jpg');

    await tap('Back to Signage');

    expect(tv.showing()).toBe('playlist Lunch');
  });

  test('a kept playlist is the normal content', async () => {
    await openAfterLunch();
    await tap('Now Playing');

    await tap('Keep this playlist');

    expect(button('Now Playing')).toHaveAccessibilityValue({ text: 'Signage · Lunch' });
  });

  test('with nothing playing, Home leads to the playlists', async () => {
    await openHome({
      hasSchedule: false,
      blackAfterStopMs: 0,
      arrange: ({ tv }) => tv.stopPlaylist(),
    });

    await tap('Choose a playlist');

    expect(screenTitle()).toBe('Playlists');
  });
});
