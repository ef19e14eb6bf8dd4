import { by } from 'detox';

import { expectEnabled, expectText, expectVisible } from '../support/expectations';
import { field, titleOfControl } from '../support/matchers';
import { openHome, reopenHome } from '../support/scenes';
import { fill, scrollDownTo, tap, tapIcon } from '../support/user';

describe('check 8: Camera upload and play', () => {
  const REPLY_DELAY_MS = 5_000;
  let scene;

  beforeEach(async () => {
    scene = await openHome();
    scene.faults.once({ delayMs: REPLY_DELAY_MS }, 'POST /api/files');
    await scrollDownTo(by.text('Upload'));
    await tap('Upload');
    await tap('Take photo');
    await tapIcon('Shutter');
    await tap('Use photo');
    await expectVisible(field('File name'));
    await fill('File name', 'cake');
    await tap('Upload');
  });

  // The app says this from the last byte until the player's reply.
  test('progress reaches 100%', async () => {
    await expectText('Finishing…');
  });

  test('the asset appears in the list', async () => {
    await expectText('Now Playing');
    await reopenHome();
    await tap('Assets');

    await expectVisible(titleOfControl('cake.jpg'));
  });

  test('the photo is playing', async () => {
    await expectText('Now Playing');

    expect(scene.tv.showing()).toBe('file cake.jpg');
  });
});

describe('check 9: Camera permission denied', () => {
  const EXPLANATION = /^The app needs the camera to take a photo.*$/;

  beforeEach(async () => {
    await openHome({ isCameraAllowed: false });
    await scrollDownTo(by.text('Upload'));
    await tap('Upload');
    await tap('Take photo');
  });

  test('an explanation appears', async () => {
    await expectText(EXPLANATION);
  });

  test('it has a Settings button', async () => {
    await expectEnabled('Settings');
  });

  // The picker itself belongs to the system, where these matchers do not reach.
  test('the gallery is still offered', async () => {
    await expectText(EXPLANATION);

    await expectEnabled('Choose from gallery');
  });
});
