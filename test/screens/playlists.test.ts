import { screen } from '@testing-library/react-native';

import { relaunch, wait } from '../support/app';
import {
  openHome,
  openHomeAfterPlayingAsset,
  openHomeAfterPlayingPlaylist,
  openPlaylists,
} from '../support/scenes';
import { answer, button, tap } from '../support/user';

describe('the list', () => {
  test('costs one request', async () => {
    const { requests } = await openHome();
    requests.length = 0;

    await tap('Playlists');

    expect(requests).toEqual(['GET /api/playlists']);
  });

  test('sums up each playlist', async () => {
    await openPlaylists();

    expect(button('Lunch')).toHaveAccessibilityValue({ text: '2 items · 45 s' });
  });

  test('marks the one that is playing', async () => {
    await openPlaylists();

    expect(button('Everyday')).toHaveTextContent(/Playing/);
  });

  test('is empty when the player has only its built-in playlist', async () => {
    await openPlaylists({ arrange: ({ disk }) => disk.playlists.clear() });

    expect(screen.getByText('No playlists')).toBeVisible();
  });
});

describe('the detail', () => {
  test('gives each item’s duration in order', async () => {
    await openPlaylists();

    await tap('Lunch');

    expect(screen.getAllByText(/^\d+ s$/).map((text) => text.props.children)).toEqual([
      '15 s',
      '30 s',
    ]);
  });

  test('opens from the phone while the player is silent', async () => {
    const { faults } = await openPlaylists();
    faults.always('silent');

    await relaunch();
    await tap('Shop');
    await tap('Playlists');
    await tap('Lunch');

    expect(screen.getByText('promo.mp4')).toBeVisible();
  });

  test('shows a deleted file as missing', async () => {
    await openPlaylists({ arrange: ({ disk }) => disk.deleteFile('menu.jpg') });

    await tap('Lunch');

    expect(screen.getByText('Missing')).toBeVisible();
  });

  test('will not play a playlist whose files are all gone', async () => {
    await openPlaylists({ arrange: ({ disk }) => disk.addPlaylist('Old', [['gone.jpg', 10]]) });

    await tap('Old');

    expect(button('Play on TV')).toBeDisabled();
  });

  test.each(['Café & Bar', '50%25 off?#', 'a+b=c', '100%'])(
    'plays a playlist named %s',
    async (name) => {
      const { tv } = await openPlaylists({
        arrange: ({ disk }) => disk.addPlaylist(name, [['menu.jpg', 10]]),
      });

      await tap(name);
      await tap('Play on TV');

      expect(tv.showing()).toBe(`playlist ${name}`);
    },
  );

  test('a playlist replaces a picture that was on', async () => {
    const { tv } = await openHomeAfterPlayingAsset('sale.png');
    await tap('Playlists');
    await tap('Lunch');

    await tap('Play on TV');

    expect(tv.showing()).toBe('playlist Lunch');
  });
});

describe('deleting', () => {
  async function askToDelete(name) {
    await tap('Playlists');
    await tap(name);
    await tap('Delete playlist');
  }

  test('removes the playlist from the player', async () => {
    const { disk } = await openHome();
    await askToDelete('Lunch');

    await answer('Delete');

    expect([...disk.playlists.keys()]).toEqual(['Everyday']);
  });

  test.each(['It is playing on the TV now.', 'It is in the player’s schedule'])(
    'first says "%s"',
    async (warning) => {
      const { phone } = await openHome();

      await askToDelete('Everyday');

      expect(phone.question.message).toContain(warning);
    },
  );

  test('the playlist that this phone put on gives the screen back', async () => {
    const { tv } = await openHomeAfterPlayingPlaylist('Lunch');
    await askToDelete('Lunch');

    await answer('Delete');
    await wait(30_000);

    expect(tv.showing()).toBe('schedule');
  });
});
