import { authorize } from 'react-native-app-auth';

import type { AuthorizationBrowser } from '../AccountServices';

const REDIRECT_URI = 'com.jumpwake.alarm:/oauth/callback';

/** AppAuth-Android's USER_CANCELED_AUTH_FLOW. The text is not localized. */
const ANDROID_CANCEL_MESSAGE = 'User cancelled flow';
/** The domain and code of OIDErrorCodeUserCanceledAuthorizationFlow, within localized text. */
const IOS_CANCEL_PATTERN = /org\.openid\.appauth\.general\D*-3\b/;

/** The library has no error code for a closed browser, only for a refusal at the provider. */
function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    (('code' in error && error.code === 'access_denied') ||
      error.message === ANDROID_CANCEL_MESSAGE ||
      IOS_CANCEL_PATTERN.test(error.message))
  );
}

export const authorizationBrowser: AuthorizationBrowser = {
  async requestGrant({
    authorizationEndpoint,
    tokenEndpoint,
    clientId,
    nonce,
  }) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        clientId,
        redirectUrl: REDIRECT_URI,
        scopes: ['openid'],
        additionalParameters: { nonce },
        serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
        // AccountApi exchanges the code, with the timeout and errors of every other call.
        skipCodeExchange: true,
      });
      if (!codeVerifier) {
        throw new Error('authorize returned no codeVerifier');
      }
      return {
        code: authorizationCode,
        codeVerifier,
        redirectUri: REDIRECT_URI,
      };
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
