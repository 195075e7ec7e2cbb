import type { KeyValueStore } from '../../../src/core/platform/KeyValueStore';
import { PREVIEW_KEYS } from '../storageKeys';

const PREFIX = PREVIEW_KEYS.appDataPrefix;

export const localStorageStore: KeyValueStore = {
  async getAllKeys() {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(PREFIX))
      .map(key => key.slice(PREFIX.length));
  },
  async getMany(keys) {
    return Object.fromEntries(
      keys.map(key => [key, localStorage.getItem(PREFIX + key)]),
    );
  },
  async setMany(entries) {
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(PREFIX + key, value),
    );
  },
  async removeMany(keys) {
    keys.forEach(key => localStorage.removeItem(PREFIX + key));
  },
};
