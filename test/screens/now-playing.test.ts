import { screen } from '@testing-library/react-native';

import { wait } from '../support/app';
import { openAssets, openHome, openPlaylists } from '../support/scenes';
import { button, doubleTap, goBack, screenTitle, tap } from '../support/user';

const PLAY = 'POST /api/play/files/play';

async function play(fileName, options) {
  const scene = await openAssets(options);
  await tap(fileName);
  return scene;
}

describe('playing an asset', () => {
  test('the play command is the first request after the tap', async () => {
    const { requests } = await openAssets();
    requests.length = 0;

    await tap('menu.jpg');

    expect(requests[0]).toBe(`${PLAY}?file=menu.jpg`);
  });

  test('a double tap plays once', async () => {
    const { sent } = await openAssets();

    await doubleTap('menu.jpg');

    expect(sent(PLAY)).toHaveLength(1);
  });

  test('the phone ticks when the TV changes', async () => {
    const { phone } = await play('menu.jpg');

    expect(phone.device.hapticTick).toHaveBeenCalledTimes(1);
  });

  test.each(['refuse', 'lose-reply'])('after a failure (%s) the screen stays', async (fault) => {
    await play('menu.jpg', { arrange: ({ faults }) => faults.once(fault, PLAY) });

    expect(screenTitle()).toBe('Assets');
  });

  test('a refused play leaves the mode at Signage', async () => {
    await play('menu.jpg', { arrange: ({ faults }) => faults.once('refuse', PLAY) });

    await goBack();

    expect(button('Back to Signage')).toBeDisabled();
  });

  test('a play with no reply is said to have perhaps happened', async () => {
    await play('menu.jpg', { arrange: ({ faults }) => faults.once('lose-reply', PLAY) });

    expect(screen.getByText(/The command may have gone through/)).toBeOnTheScreen();
  });

  test('a play with no reply can be taken back', async () => {
    const { tv } = await play('menu.jpg', {
      arrange: ({ faults }) => faults.once('lose-reply', PLAY),
    });
    await goBack();

    await tap('Back to Signage');

    expect(tv.showing()).toBe('schedule');
  });

  test('a picture has no Pause', async () => {
    await play('menu.jpg');

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  test.each([{ statusShowsManualFile: false }, { pictureStaysUntilStopped: false }])(
    'status alone never ends Manual mode for a picture (%j)',
    async (quirks) => {
      await play('menu.jpg', quirks);

      await wait(40_000);

      expect(screen.getByText('Manual')).toBeVisible();
    },
  );

  test('Stop brings the schedule back', async () => {
    const { tv } = await play('menu.jpg');

    await tap('Stop');

    expect(tv.showing()).toBe('schedule');
  });
});

describe('a video', () => {
  test('Pause pauses the TV', async () => {
    const { tv } = await play('promo.mp4');

    await tap('Pause');

    expect(tv.isPaused()).toBe(true);
  });

  test('the elapsed time leaves out pauses', async () => {
    await play('promo.mp4');

    await wait(4_000);
    await tap('Pause');
    await wait(6_000);
    await tap('Resume');
    await wait(3_500);

    expect(screen.getByText('0:07 of 0:30')).toBeVisible();
  });

  test('a failed Pause leaves the button as it was', async () => {
    const { faults } = await play('promo.mp4');
    faults.once('refuse', 'POST /api/play/files/pause');

    await tap('Pause');

    expect(button('Pause')).toBeEnabled();
  });

  test.each([
    [false, 'Signage'],
    [true, 'Manual'],
  ])('once its length has passed (player loops: %s) the mode is %s', async (videoLoops, mode) => {
    await play('promo.mp4', { videoLoops });

    await wait(36_000);

    expect(screen.getByText(mode)).toBeVisible();
  });

  test.each([
    ['Volume up', 60],
    ['Volume down', 40],
  ])('%s moves the volume to %i', async (label, volume) => {
    const { tv } = await play('promo.mp4');

    await tap(label);

    expect(tv.volume).toBe(volume);
  });

  test('each of several quick taps moves the volume', async () => {
    const { tv } = await play('promo.mp4');

    await doubleTap('Volume up');

    expect(tv.volume).toBe(70);
  });

  test('the volume shows although Home’s request for it was lost', async () => {
    await play('promo.mp4', {
      arrange: ({ faults }) => faults.once('lose-request', 'GET /api/settings'),
    });

    expect(screen.getByText('Volume 50%')).toBeVisible();
  });

  test('a scheduled video cannot be left paused', async () => {
    await openHome({ arrange: ({ disk }) => disk.addPlaylist('Everyday', [['promo.mp4', 30]]) });

    await tap('Now Playing');

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  test('a failed volume change leaves the figure as it was', async () => {
    const { faults } = await play('promo.mp4');
    faults.once('refuse', 'POST /api/settings');

    await tap('Volume up');

    expect(screen.getByText('Volume 50%')).toBeVisible();
  });

  test('a player that reports no volume gets no volume buttons', async () => {
    await play('promo.mp4', { arrange: ({ tv }) => (tv.volume = null) });

    expect(screen.queryByRole('button', { name: 'Volume up' })).toBeNull();
  });
});

describe('a playlist', () => {
  let scene;

  beforeEach(async () => {
    scene = await openPlaylists();
    await tap('Lunch');
    await tap('Play on TV');
  });

  test('names its current item', () => {
    expect(screen.getByText('Playlist · menu.jpg · Image')).toBeVisible();
  });

  test('Next moves to the next place', async () => {
    await tap('Next');

    expect(screen.getByText('Item 2 of 2')).toBeVisible();
  });

  test('Previous goes from the first item to the last', async () => {
    scene.disk.playlist('Lunch').rows.push({ filename: 'sale.png', duration: 10 });

    await tap('Previous');

    expect(scene.tv.fileOnScreen()).toBe('sale.png');
  });

  test('a paused video in it offers Resume', async () => {
    await tap('Next');

    await tap('Pause');

    expect(button('Resume')).toBeEnabled();
  });
});
