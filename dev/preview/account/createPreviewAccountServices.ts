import type { AccountServices } from '../../../src/core/platform/AccountServices';
import { network } from '../../../src/core/platform/native/network';
import { localStorageKeychain } from './localStorageKeychain';
import { popupBrowser } from './popupBrowser';

export const PREVIEW_API_BASE_URL = 'http://localhost:8080';

/** The page's `?accounts=off` simulates a build that has no server address. */
export function createPreviewAccountServices(): AccountServices {
  const query = new URLSearchParams(window.location.search);
  return {
    apiBaseUrl: query.get('accounts') === 'off' ? null : PREVIEW_API_BASE_URL,
    network,
    keychain: localStorageKeychain,
    authorizationBrowser: popupBrowser,
  };
}
