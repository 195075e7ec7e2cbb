import type { Keychain } from '../../../src/core/platform/AccountServices';
import { PREVIEW_KEYS } from '../storageKeys';

export const localStorageKeychain: Keychain = {
  async readSecret() {
    return localStorage.getItem(PREVIEW_KEYS.keychain);
  },
  async writeSecret(secret) {
    localStorage.setItem(PREVIEW_KEYS.keychain, secret);
  },
  async removeSecret() {
    localStorage.removeItem(PREVIEW_KEYS.keychain);
  },
};
