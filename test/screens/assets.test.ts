import { screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { errorPage } from '../../dev/stand-in/answers';
import { relaunch, wait } from '../support/app';
import { bytes } from '../support/players';
import { openAssets } from '../support/scenes';
import { button, fill, goBack, pullToRefresh, screenTitle, tap } from '../support/user';

const DETAILS = 'GET /api/files/';

function listedNames() {
  return screen
    .queryAllByRole('button', { name: /^More for / })
    .map((more) => more.props.accessibilityLabel.slice('More for '.length));
}

function pictureOf(fileName) {
  return within(button(fileName)).UNSAFE_queryByType(Image)?.props.source;
}

function addPictures(disk, count) {
  for (let index = 0; index < count; index += 1)
    disk.addFile(`item-${index}.jpg`, { bytes: bytes(1000) });
}

describe('the list', () => {
  test.each([true, false])(
    'a row gives its type, size, date (player has dbdata: %s)',
    async (hasDbdata) => {
      await openAssets({ hasDbdata });

      expect(button('menu.jpg')).toHaveTextContent(/Image · 35 kB · [23] Mar 2024/);
    },
  );

  test('gives the free space', async () => {
    await openAssets();

    expect(screen.getByText('Shop · 5 assets · 19.3 GB free')).toBeVisible();
  });

  test('can be narrowed to one type', async () => {
    await openAssets();

    await tap('Videos', 'radio');

    expect(listedNames()).toEqual(['promo.mp4']);
  });

  test('can be searched', async () => {
    await openAssets();

    await fill('Search assets', ' MENÚ ');

    expect(listedNames()).toEqual(['menu.jpg']);
  });

  test('says when nothing matches', async () => {
    await openAssets();

    await fill('Search assets', 'zebra');

    expect(screen.getByText('No matching assets')).toBeVisible();
  });

  test('says when the player has no assets', async () => {
    await openAssets({ arrange: ({ disk }) => disk.files.clear() });

    expect(screen.getByText('No assets on this player')).toBeVisible();
  });

  test('can be tried again after it failed to load', async () => {
    const { faults } = await openAssets({
      arrange: (standIn) => standIn.faults.always('refuse', 'GET /api/files'),
    });
    faults.clear();

    await tap('Try again');

    expect(button('menu.jpg')).toBeVisible();
  });

  test('keeps its rows when a refresh fails', async () => {
    const { faults } = await openAssets();
    faults.once(errorPage(500), 'GET /api/files');

    await pullToRefresh();

    expect(listedNames()).toHaveLength(5);
  });

  test('shows from the phone before the player answers', async () => {
    const { faults } = await openAssets();
    faults.always('silent');

    await relaunch();
    await tap('Shop');
    await tap('Assets');

    expect(listedNames()).toHaveLength(5);
  });

  test('is marked while the player is offline', async () => {
    const { faults } = await openAssets();

    faults.always('silent');
    await wait(15_000);

    expect(screen.getByText(/5 assets .* may be out of date/)).toBeVisible();
  });

  test('leads back to Now Playing in Manual mode', async () => {
    await openAssets();
    await tap('menu.jpg');
    await goBack();

    await tap('On the TV: menu.jpg');

    expect(screenTitle()).toBe('Now Playing');
  });
});

describe('on a player that lists names only', () => {
  test('at most four details are asked for at a time', async () => {
    const { sent } = await openAssets({
      hasDbdata: false,
      arrange({ disk, faults }) {
        addPictures(disk, 20);
        faults.always('silent', DETAILS);
      },
    });

    expect(sent(DETAILS)).toHaveLength(4);
  });

  test('rows out of view are not asked about', async () => {
    const { sent } = await openAssets({
      hasDbdata: false,
      arrange: ({ disk }) => addPictures(disk, 200),
    });

    expect(sent(DETAILS).filter((request) => /item-(0|99)\./.test(request))).toEqual([
      `${DETAILS}item-0.jpg`,
    ]);
  });

  test('details are not asked for again after a restart', async () => {
    const { sent, requests } = await openAssets({ hasDbdata: false });
    requests.length = 0;

    await relaunch();
    await tap('Shop');
    await tap('Assets');

    expect(sent(DETAILS)).toEqual([]);
  });

  test('a video that was replaced is not stopped at the old one’s length', async () => {
    const { disk, player, tv } = await openAssets({ statusShowsManualFile: false });
    player.quirks.hasDbdata = false;
    disk.addFile('promo.mp4', { bytes: bytes(900_000), durationSec: 90 });
    await pullToRefresh();

    await tap('promo.mp4');
    await wait(40_000);

    expect(tv.showing()).toBe('file promo.mp4');
  });

  test('a pull notices a file that was replaced', async () => {
    const { disk } = await openAssets({ hasDbdata: false });
    disk.addFile('menu.jpg', { bytes: bytes(99_000) });

    await pullToRefresh();

    expect(button('menu.jpg')).toHaveTextContent(/99 kB/);
  });
});

describe('pictures', () => {
  test('a thumbnail is loaded with the login', async () => {
    const { port } = await openAssets();

    expect(pictureOf('menu.jpg')).toMatchObject({
      uri: `http://127.0.0.1:${port}/media/_thumbnails/menu.jpg`,
      headers: { Authorization: `Basic ${btoa('pi:pi')}` },
    });
  });

  test('a small picture with no thumbnail serves as its own', async () => {
    await openAssets({ hasThumbnails: false });

    expect(pictureOf('menu.jpg').uri).toMatch(/\/media\/menu\.jpg$/);
  });

  test('a picture over 2 MB with no thumbnail is not downloaded', async () => {
    await openAssets({
      hasThumbnails: false,
      arrange: ({ disk }) => disk.addFile('huge.jpg', { bytes: bytes(2_000_001) }),
    });

    expect(pictureOf('huge.jpg')).toBeUndefined();
  });
});
