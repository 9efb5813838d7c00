import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '../../storage/record';

// iOS may start the app while the screen is locked, and the passcode must not look absent then.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secrets: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
};
