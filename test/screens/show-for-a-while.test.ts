import { screen } from '@testing-library/react-native';

import { kill, launch, wait } from '../support/app';
import { chooseFromGallery, galleryPicture, openAssets, openUpload } from '../support/scenes';
import { button, choose, goBack, tap } from '../support/user';

const FILE_STOP = 'POST /api/play/files/stop';

async function showForOneMinute(options) {
  const scene = await openAssets(options);
  await tap('More for sale.png');
  await choose('Show for 1 minute');
  return scene;
}

test('Now Playing counts down', async () => {
  await showForOneMinute();

  await wait(20_500);

  expect(screen.getByText('0:40 left')).toBeVisible();
});

test('the schedule returns with the app closed', async () => {
  const { tv } = await showForOneMinute();

  await kill();
  jest.advanceTimersByTime(60_000);

  expect(tv.showing()).toBe('schedule');
});

test('an app that opens after the time is up shows Signage', async () => {
  const { phone } = await showForOneMinute();
  await kill();
  jest.advanceTimersByTime(60_000);

  await launch(phone);

  expect(button('Shop')).toHaveTextContent(/Signage/);
});

test('the app ends the picture on a player that would show it for longer', async () => {
  const { tv } = await showForOneMinute({ durationUnitMs: 60_000 });

  await wait(61_000);

  expect(tv.showing()).toBe('schedule');
});

test('a stop that fails at the end is not sent again', async () => {
  const { faults, sent } = await showForOneMinute();
  faults.always('lose-request', FILE_STOP);

  await wait(75_000);

  expect(sent(FILE_STOP)).toHaveLength(1);
});

test('a picture played meanwhile is not ended by the earlier timer', async () => {
  const { tv } = await showForOneMinute();
  await goBack();
  await tap('menu.jpg');

  await wait(65_000);

  expect(tv.showing()).toBe('file menu.jpg');
});

test('an upload can be shown for a while', async () => {
  const { sent } = await openUpload();
  await chooseFromGallery(galleryPicture('cake.jpg'));

  await tap('5 min', 'radio');
  await tap('Upload');

  expect(sent('POST /api/play')).toEqual(['POST /api/play/files/play?file=cake.jpg&duration=300']);
});
