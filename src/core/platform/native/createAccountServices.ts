import { Config } from 'react-native-config';

import type { AccountServices } from '../AccountServices';
import { authorizationBrowser } from './authorizationBrowser';
import { keychain } from './keychain';
import { network } from './network';

/** `apiBaseUrl` defaults to API_BASE_URL in `.env`. Without either, accounts are unavailable. */
export function createAccountServices(
  apiBaseUrl = Config.API_BASE_URL,
): AccountServices {
  return {
    apiBaseUrl: apiBaseUrl?.trim().replace(/\/+$/, '') || null,
    network,
    keychain,
    authorizationBrowser,
  };
}
