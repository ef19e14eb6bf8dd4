import { expectDisabled, expectText } from '../support/expectations';
import { openHome, openHomeAfterPlayingAsset } from '../support/scenes';
import { longPress, tap } from '../support/user';

let scene;

describe('check 5: Tap to play', () => {
  beforeEach(async () => {
    scene = await openHome();
    await tap('Assets');
    await tap('menu.jpg');
  });

  test('the TV shows the picture', async () => {
    await expectText('Now Playing');

    expect(scene.tv.showing()).toBe('file menu.jpg');
  });

  test('Now Playing opens', async () => {
    await expectText('Now Playing');
  });

  test('the mode shows Manual', async () => {
    await expectText('Manual');
  });
});

describe('check 6: Long press', () => {
  const NOTICE = 'Playing on phone is not available';
  /** The clock is real here, so polls, the list and thumbnails go on whatever the user does. */
  const BACKGROUND_REQUEST = /^GET \/(api\/status|api\/files|media\/_thumbnails\/)/;

  beforeEach(async () => {
    scene = await openHome();
    await tap('Assets');
    await expectText('menu.jpg');
    scene.requests.length = 0;
    await longPress('menu.jpg');
  });

  test('the notice appears', async () => {
    await expectText(NOTICE);
  });

  test('no request is sent', async () => {
    await expectText(NOTICE);

    expect(scene.requests.filter((request) => !BACKGROUND_REQUEST.test(request))).toEqual([]);
  });
});

describe('check 7: Back to Signage', () => {
  const POLL_CYCLE_MS = 5_000;

  beforeEach(async () => {
    scene = await openHomeAfterPlayingAsset('menu.jpg');
    await tap('Back to Signage');
  });

  test('the mode shows Signage within one poll cycle', async () => {
    await expectText('Signage', POLL_CYCLE_MS);
  });

  test('the TV shows its schedule', async () => {
    await expectText('Signage');

    expect(scene.tv.showing()).toBe('schedule');
  });

  test('the button is disabled', async () => {
    await expectText('Signage');

    await expectDisabled('Back to Signage');
  });
});
