import type { AccountServices } from '../../../src/core/platform/AccountServices';
import { network } from '../../../src/core/platform/native/network';
import { localStorageKeychain } from './localStorageKeychain';
import { popupBrowser } from './popupBrowser';

export const PREVIEW_API_BASE_URL = 'http://localhost:8080';

export function createPreviewAccountServices(): AccountServices {
  return {
    apiBaseUrl: PREVIEW_API_BASE_URL,
    network,
    keychain: localStorageKeychain,
    authorizationBrowser: popupBrowser,
  };
}
