import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from './types';

// A sync can finish after the screen has locked, and the token must not move to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecureStorage: KeyValueStorage = {
  // Android throws when the key that encrypted the value is gone. That is a sign-out, not a crash.
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
