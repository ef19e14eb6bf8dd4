import { screen } from '@testing-library/react-native';

import { setAppState } from '../support/app';
import { chooseFromGallery, galleryPicture, openUpload } from '../support/scenes';
import { answer, goBack, tap } from '../support/user';

let scene;

beforeEach(async () => {
  scene = await openUpload();
});

describe('the camera', () => {
  test.each([
    ['Flip camera', { facing: 'front', flash: 'off' }],
    ['Flash: Off', { facing: 'back', flash: 'auto' }],
  ])('%s changes how the photo is taken', async (label, settings) => {
    await tap('Take photo');

    await tap(label);
    await tap('Shutter');

    expect(scene.phone.camera.takePhoto).toHaveBeenCalledWith(settings);
  });

  test('Retake throws the photo away', async () => {
    await tap('Take photo');
    await tap('Shutter');

    await tap('Retake');

    expect(scene.phone.storage.temporaryFiles()).toEqual([]);
  });

  test('a shot that fails is explained', async () => {
    scene.phone.camera.takePhoto.mockRejectedValueOnce(new Error('Capture failed'));
    await tap('Take photo');

    await tap('Shutter');

    expect(screen.getByText(/The photo could not be taken/)).toBeVisible();
  });

  test('a photo that was not sent is not lost without a question', async () => {
    await tap('Take photo');
    await tap('Shutter');
    await tap('Use photo');

    await goBack();
    await answer('Cancel');

    expect(screen.getByText(/Saved as photo-/)).toBeVisible();
  });
});

describe('permissions', () => {
  test('the camera is not asked for until it is used', async () => {
    await chooseFromGallery(galleryPicture('a.jpg'));

    expect(scene.phone.camera.permission.request).not.toHaveBeenCalled();
  });

  describe('when the gallery is refused', () => {
    beforeEach(async () => {
      scene.phone.gallery.permission.isAllowed = false;
      await tap('Choose from gallery');
    });

    test('the app explains why it is needed', () => {
      expect(screen.getByText('Photo access is off')).toBeVisible();
    });

    test('the camera still opens', async () => {
      await tap('Take photo');

      expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
    });

    test('a grant made in Settings is noticed on return', async () => {
      scene.phone.gallery.permission.isAllowed = true;

      await setAppState('active');

      expect(screen.queryByText('Photo access is off')).toBeNull();
    });
  });
});
