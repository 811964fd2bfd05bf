/** `SecureStorage` on expo-secure-store. */

import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

// With the iOS default, a read fails while the phone is locked.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
};
