import type { Services } from '../../src/services/types';

/** One corner of the browser's storage, so that the app's data can go while the Keychain stays. */
export const browserStore = (prefix: string): Services['storage'] => ({
  getItem: async (key) => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  async clear() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(prefix)) localStorage.removeItem(key);
    }
  },
});
