import { readFileSync } from 'node:fs';

import type { AppAuthError } from 'react-native-app-auth';

import { loadAccountServices } from './loadAccountServices';
import { type PlatformName, PLATFORMS } from './resetNativeRuntime';

const REDIRECT_SCHEME = 'com.jumpwake.alarm';
const REDIRECT_URI = `${REDIRECT_SCHEME}:/oauth/callback`;
const ENDPOINTS = {
  authorizationEndpoint: 'https://api.example.com/auth/apple/authorize',
  tokenEndpoint: 'https://api.example.com/auth/apple/token',
};

function setUpBrowser(platform: PlatformName) {
  const { createAccountServices, RNAppAuth } = loadAccountServices(platform);
  const { authorizationBrowser } = createAccountServices();
  RNAppAuth.authorize.mockResolvedValue({
    authorizationCode: 'code',
    codeVerifier: 'verifier',
  });
  return {
    authorize: RNAppAuth.authorize,
    requestGrant: () =>
      authorizationBrowser.requestGrant({
        ...ENDPOINTS,
        clientId: 'client-id',
        nonce: 'nonce',
      }),
  };
}

function buildAppAuthError(
  code: AppAuthError['code'],
  message: string,
): AppAuthError {
  return Object.assign(new Error(message), { code });
}

describe.each(PLATFORMS)('on %s', platform => {
  it('asks the native module for a code, without a client secret', async () => {
    const { authorize, requestGrant } = setUpBrowser(platform);

    await requestGrant();

    const [
      ,
      redirectUrl,
      clientId,
      clientSecret,
      scopes,
      parameters,
      endpoints,
      skipCodeExchange,
    ] = authorize.mock.calls[0];
    expect({
      redirectUrl,
      clientId,
      clientSecret,
      scopes,
      parameters,
      endpoints,
      skipCodeExchange,
    }).toEqual({
      redirectUrl: REDIRECT_URI,
      clientId: 'client-id',
      clientSecret: undefined,
      scopes: ['openid'],
      parameters: { nonce: 'nonce' },
      endpoints: ENDPOINTS,
      skipCodeExchange: true,
    });
  });

  it('returns the code with its PKCE verifier', async () => {
    const { requestGrant } = setUpBrowser(platform);

    expect(await requestGrant()).toEqual({
      code: 'code',
      codeVerifier: 'verifier',
      redirectUri: REDIRECT_URI,
    });
  });
});

it.each([
  [
    'ios',
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  [
    'ios',
    'authentication_failed',
    'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
  ],
  ['ios', 'access_denied', 'access_denied'],
  ['android', 'authentication_error', 'User cancelled flow'],
  ['android', 'access_denied', 'access_denied'],
] as const)(
  'treats as cancelled: %s, %s, %s',
  async (platform, code, message) => {
    const { authorize, requestGrant } = setUpBrowser(platform);
    authorize.mockRejectedValue(buildAppAuthError(code, message));

    expect(await requestGrant()).toBeNull();
  },
);

it.each([
  [
    'ios',
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -9.)',
  ],
  ['android', 'browser_not_found', 'No browser'],
] as const)('rejects with: %s, %s, %s', async (platform, code, message) => {
  const { authorize, requestGrant } = setUpBrowser(platform);
  authorize.mockRejectedValue(buildAppAuthError(code, message));

  await expect(requestGrant()).rejects.toThrow(message);
});

it('rejects a result without a PKCE verifier', async () => {
  const { authorize, requestGrant } = setUpBrowser('android');
  authorize.mockResolvedValue({ authorizationCode: 'code' });

  await expect(requestGrant()).rejects.toThrow('no codeVerifier');
});

it.each([
  ['android/app/build.gradle', `appAuthRedirectScheme: "${REDIRECT_SCHEME}"`],
  ['ios/JumpWake/Info.plist', `<string>${REDIRECT_SCHEME}</string>`],
  ['server/internal/config/app.go', REDIRECT_URI],
])('uses the redirect that %s registers', (filePath, expected) => {
  expect(readFileSync(filePath, 'utf8')).toContain(expected);
});
