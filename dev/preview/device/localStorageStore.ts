import type { KeyValueStore } from '../../../src/core/platform/KeyValueStore';
import { PREVIEW_KEYS } from '../storageKeys';
import { injectFault } from './faults';

const PREFIX = PREVIEW_KEYS.appDataPrefix;

export const localStorageStore: KeyValueStore = {
  async getAllKeys() {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(PREFIX))
      .map(key => key.slice(PREFIX.length));
  },
  async getMany(keys) {
    injectFault('storageRead');
    return Object.fromEntries(
      keys.map(key => [key, localStorage.getItem(PREFIX + key)]),
    );
  },
  async setMany(entries) {
    injectFault('storageWrite');
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(PREFIX + key, value),
    );
  },
  async removeMany(keys) {
    keys.forEach(key => localStorage.removeItem(PREFIX + key));
  },
};
