import * as SecureStore from 'expo-secure-store';

import { type Secrets } from '../services';

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  get(key) {
    try {
      return SecureStore.getItem(key, options);
    } catch {
      // A password that cannot be decrypted is as good as gone, and the app asks for it again.
      return null;
    }
  },
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
