import { getItem, setItemAsync } from 'expo-secure-store';

import { secrets } from '../../src/phone/secrets';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItem: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a password is kept for this phone only', async () => {
  await secrets.set('player.1', 'pi');

  expect(setItemAsync).toHaveBeenCalledWith('player.1', 'pi', {
    keychainAccessible: 'this device only',
  });
});

test('a password that cannot be decrypted counts as missing', () => {
  getItem.mockImplementation(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(secrets.get('player.1')).toBeNull();
});
