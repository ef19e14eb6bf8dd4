import { screen } from '@testing-library/react-native';

import { openAssets, openHomeAfterPlayingAsset } from '../support/scenes';
import { button, longPress, screenTitle, tap } from '../support/user';

let scene;

describe('check 5: Tap to play', () => {
  beforeEach(async () => {
    scene = await openAssets();
    await tap('menu.jpg');
  });

  test('the TV shows the picture', () => {
    expect(scene.tv.showing()).toBe('file menu.jpg');
  });

  test('Now Playing opens', () => {
    expect(screenTitle()).toBe('Now Playing');
  });

  test('the mode shows Manual', () => {
    expect(screen.getByText('Manual')).toBeVisible();
  });
});

describe('check 6: Long press', () => {
  beforeEach(async () => {
    scene = await openAssets();
    scene.requests.length = 0;
    await longPress('menu.jpg');
  });

  test('the notice appears', () => {
    expect(screen.getByText('Playing on phone is not available')).toBeOnTheScreen();
  });

  test('no request is sent', () => {
    expect(scene.requests).toEqual([]);
  });
});

describe('check 7: Back to Signage', () => {
  beforeEach(async () => {
    scene = await openHomeAfterPlayingAsset('menu.jpg');
    await tap('Back to Signage');
  });

  test('the TV shows its schedule', () => {
    expect(scene.tv.showing()).toBe('schedule');
  });

  test('the mode shows Signage', () => {
    expect(screen.getByText('Signage')).toBeVisible();
  });

  test('the button is disabled', () => {
    expect(button('Back to Signage')).toBeDisabled();
  });
});
