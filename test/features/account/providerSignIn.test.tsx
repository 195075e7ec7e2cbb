import { screen } from '@testing-library/react-native';

import {
  APPLE_REFRESH_TOKEN,
  buildErrorResponse,
} from '../../fakes/FakeAccountServer';
import {
  openSignIn,
  queryAccountRow,
  queryHeading,
} from '../../support/account';

it.each(['Apple', 'Google'])(
  'returns to Settings after signing in with %s',
  async providerName => {
    const app = await openSignIn();

    await app.press(`Continue with ${providerName}`);

    expect(queryHeading('Settings')).toBeOnTheScreen();
    expect(
      queryAccountRow(new RegExp(`Signed in with ${providerName}`)),
    ).toBeOnTheScreen();
  },
);

it("opens the relay with the server's nonce and client ID", async () => {
  const app = await openSignIn();

  await app.press('Continue with Google');

  expect(app.device.authorizationBrowser.requestGrant).toHaveBeenCalledWith({
    authorizationEndpoint: 'https://api.example.com/auth/google/authorize',
    tokenEndpoint: 'https://api.example.com/auth/google/token',
    clientId: 'client-id',
    nonce: 'nonce',
  });
});

it('exchanges the authorization code with its PKCE verifier', async () => {
  const app = await openSignIn();

  await app.press('Continue with Google');

  expect(
    app.device.network.getRequestBodies('POST /auth/google/token'),
  ).toEqual([
    {
      grant_type: 'authorization_code',
      code: 'authorization-code',
      code_verifier: 'code-verifier',
      redirect_uri: 'com.jumpwake.alarm:/oauth/callback',
    },
  ]);
});

it("stores Apple's refresh token in the keychain", async () => {
  const app = await openSignIn();

  await app.press('Continue with Apple');

  expect(app.device.keychain.secret).toContain(APPLE_REFRESH_TOKEN);
});

it('disables the other methods while the browser is open', async () => {
  const app = await openSignIn();
  app.device.authorizationBrowser.requestGrant.mockReturnValue(
    new Promise(() => {}),
  );

  await app.press('Continue with Apple');

  expect(
    screen.getByRole('button', { name: 'Continue with Apple' }),
  ).toBeBusy();
  expect(
    screen.getByRole('button', { name: 'Continue with Google' }),
  ).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Email me a code' }),
  ).toBeDisabled();
});

it('shows no error when the user cancels', async () => {
  const app = await openSignIn();
  app.device.authorizationBrowser.requestGrant.mockResolvedValue(null);

  await app.press('Continue with Apple');

  expect(screen.getByText('Sign-in cancelled')).toBeOnTheScreen();
  expect(queryHeading('Sign in')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('reports a failure in the browser', async () => {
  const app = await openSignIn();
  app.device.authorizationBrowser.requestGrant.mockRejectedValue(
    new Error('browser_not_found'),
  );

  await app.press('Continue with Apple');

  expect(screen.getByText('Something went wrong, try again')).toBeOnTheScreen();
});

it.each([
  [501, 'provider_not_configured', /isn't available/],
  [502, 'provider_unavailable', /isn't answering/],
] as const)(
  'explains %i %s without opening the browser',
  async (status, errorCode, expectedMessage) => {
    const app = await openSignIn();
    app.device.accountServer.responseOverrides.set(
      'POST /auth/apple/nonce',
      buildErrorResponse(status, errorCode),
    );

    await app.press('Continue with Apple');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.device.authorizationBrowser.requestGrant).not.toHaveBeenCalled();
  },
);

it.each([
  ['provider_unavailable', /isn't answering/],
  ['rate_limited', /^Too many tries/],
  ['service_unavailable', /trouble on our side/],
])(
  'explains the error %s in the redirect',
  async (errorCode, expectedMessage) => {
    const app = await openSignIn();
    app.device.authorizationBrowser.requestGrant.mockRejectedValue(
      new Error(errorCode),
    );

    await app.press('Continue with Apple');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

it('stays signed out when the server rejects the ID token', async () => {
  const app = await openSignIn();
  app.device.accountServer.responseOverrides.set(
    'POST /auth/apple',
    buildErrorResponse(400, 'invalid_id_token'),
  );

  await app.press('Continue with Apple');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(app.device.keychain.secret).toBeNull();
});
