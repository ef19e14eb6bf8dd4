import { screen } from '@testing-library/react-native';

import { wait } from '../support/app';
import { chooseFromGallery, galleryPicture, openUpload } from '../support/scenes';
import { button, fill, goBack, tap } from '../support/user';

let scene;

describe('check 8: Camera upload and play', () => {
  const REPLY_DELAY_MS = 1_000;

  beforeEach(async () => {
    scene = await openUpload();
    scene.faults.once({ delayMs: REPLY_DELAY_MS }, 'POST /api/files');
    await tap('Take photo');
    await tap('Shutter');
    await tap('Use photo');
    await fill('File name', 'window');
    await tap('Upload');
  });

  test('progress reaches 100%', () => {
    expect(
      screen.getByRole('progressbar', { name: 'Sending window.jpg' }),
    ).toHaveAccessibilityValue({ now: 100 });
  });

  test('the asset appears in the list', async () => {
    await wait(REPLY_DELAY_MS);
    await goBack();
    await tap('Assets');

    expect(button('window.jpg')).toBeVisible();
  });

  test('the photo is playing', async () => {
    await wait(REPLY_DELAY_MS);

    expect(scene.tv.showing()).toBe('file window.jpg');
  });
});

describe('check 9: Camera permission denied', () => {
  beforeEach(async () => {
    scene = await openUpload();
    scene.phone.camera.permission.isAllowed = false;
    await tap('Take photo');
  });

  test('an explanation appears', () => {
    expect(screen.getByText(/The app needs the camera to take a photo/)).toBeVisible();
  });

  test('its button opens Settings', async () => {
    await tap('Settings');

    expect(scene.phone.device.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the gallery still works', async () => {
    await chooseFromGallery(galleryPicture('cake.jpg'));
    await tap('Upload');

    expect(scene.tv.showing()).toBe('file cake.jpg');
  });
});
