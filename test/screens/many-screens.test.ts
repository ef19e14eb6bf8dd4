import { screen } from '@testing-library/react-native';

import { wait } from '../support/app';
import { bytes } from '../support/players';
import { chooseFromGallery, galleryPicture, openTwoPlayers } from '../support/scenes';
import { button, goBack, tap } from '../support/user';

let shop, cafe;

beforeEach(async () => {
  ({ shop, cafe } = await openTwoPlayers());
});

function bothTvs() {
  return [shop.tv.showing(), cafe.tv.showing()];
}

async function chooseCake() {
  await tap('Shop');
  await tap('Upload');
  await chooseFromGallery(galleryPicture('cake.jpg'));
}

async function sendCakeToBoth() {
  await chooseCake();
  await tap('Cafe', 'checkbox');
  await tap('Upload');
}

test('a slow reply never shows under the other player', async () => {
  shop.disk.addFile('only-in-shop.jpg', { bytes: bytes(10) });
  shop.faults.always({ delayMs: 3_000 });
  await tap('Shop');
  await goBack();

  await tap('Cafe');
  await tap('Assets');
  await wait(4_000);

  expect(screen.queryByText('only-in-shop.jpg')).toBeNull();
});

describe('one upload to several players', () => {
  test('shows on each TV', async () => {
    await sendCakeToBoth();

    expect(bothTvs()).toEqual(['file cake.jpg', 'file cake.jpg']);
  });

  test('gives a result for each', async () => {
    await sendCakeToBoth();

    expect(screen.getAllByText(/^Uploaded/)).toHaveLength(2);
  });

  test('is not delayed by a silent player', async () => {
    shop.faults.always('silent');

    await sendCakeToBoth();

    expect(cafe.tv.showing()).toBe('file cake.jpg');
  });

  test('can be retried for the one that failed', async () => {
    cafe.faults.once('lose-request', 'POST /api/files');
    await sendCakeToBoth();

    await tap('Retry cake.jpg to Cafe');

    expect(cafe.tv.showing()).toBe('file cake.jpg');
  });

  test('needs at least one player', async () => {
    await chooseCake();

    await tap('Shop', 'checkbox');

    expect(button('Upload')).toBeDisabled();
  });
});

describe('All back to Signage', () => {
  async function takeOverBoth() {
    await sendCakeToBoth();
    await tap('Done');
    await goBack();
  }

  test('is not offered while every TV follows its schedule', () => {
    expect(screen.queryByRole('button', { name: 'All back to Signage' })).toBeNull();
  });

  test('hands every TV back', async () => {
    await takeOverBoth();

    await tap('All back to Signage');

    expect(bothTvs()).toEqual(['schedule', 'schedule']);
  });

  test('is not delayed by a silent player', async () => {
    await takeOverBoth();
    shop.faults.always('silent');

    await tap('All back to Signage');

    expect(cafe.tv.showing()).toBe('schedule');
  });

  test('names the player that failed', async () => {
    await takeOverBoth();
    shop.faults.always('lose-request');

    await tap('All back to Signage');

    expect(screen.getByText(/^Shop: Player not reachable/)).toBeOnTheScreen();
  });
});
