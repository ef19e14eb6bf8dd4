import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { kill, launch, settle, wait } from '../support/app';
import { openPlayers, openUpload } from '../support/scenes';
import { button, screenTitle, tap } from '../support/user';

describe('when the database cannot be opened', () => {
  beforeEach(async () => {
    const { phone } = await openPlayers();
    await kill();
    jest.spyOn(phone.database, 'executeSync').mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    await launch(phone);
  });

  test('the app says that it could not start', () => {
    expect(screen.getByText('The app could not start')).toBeVisible();
  });

  test('trying again brings the saved players back', async () => {
    await tap('Try again');

    expect(button('Shop')).toBeVisible();
  });
});

test('a phone too full to save still shows a player going offline', async () => {
  const { phone, faults } = await openPlayers();
  jest.spyOn(phone.database, 'executeSync').mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  faults.always('silent');
  await wait(15_000);

  expect(button('Shop')).toHaveTextContent(/Offline/);
});

describe('when a screen crashes', () => {
  beforeEach(async () => {
    const { phone } = await openUpload();
    phone.camera.Viewfinder = () => {
      throw new Error('The view crashed');
    };
    // React reports the crash that this test causes.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await tap('Take photo');
  });

  test('the app says so', () => {
    expect(screen.getByText('This screen stopped working')).toBeVisible();
  });

  test('trying again brings the app back', async () => {
    await tap('Try again');

    expect(screenTitle()).toBe('Players');
  });
});

test.each(['/players/deleted/assets', '/nowhere'])('a link to %s opens Players', async (path) => {
  await openPlayers();

  await act(async () => router.push(path));
  await settle();

  expect(screenTitle()).toBe('Players');
});
