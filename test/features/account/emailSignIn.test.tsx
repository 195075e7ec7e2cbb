import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildErrorResponse, EMAIL_CODE } from '../../fakes/FakeAccountServer';
import {
  openSignIn,
  pasteCode,
  queryAccountRow,
  queryHeading,
  submitEmail,
} from '../../support/account';
import { runAndSettle } from '../../support/renderApp';

const REQUEST_ROUTE = 'POST /auth/email/request';

it('returns to Settings with the profile after the right code', async () => {
  const app = await openSignIn();

  await submitEmail(app);
  await pasteCode(EMAIL_CODE);

  expect(queryHeading('Settings')).toBeOnTheScreen();
  expect(queryAccountRow(/sleeper@example\.com/)).toBeOnTheScreen();
});

it('stays signed in after a restart', async () => {
  const app = await openSignIn();
  await submitEmail(app);
  await pasteCode(EMAIL_CODE);

  app.killApp();
  await app.launchApp();
  await app.press('Settings');

  expect(queryAccountRow(/Signed in with email/)).toBeOnTheScreen();
});

it('stores the token in the keychain only', async () => {
  const app = await openSignIn();

  await submitEmail(app);
  await pasteCode(EMAIL_CODE);

  const { accountServer, keychain, keyValueStore } = app.device;
  const [token] = accountServer.profilesByToken.keys();
  expect(keychain.secret).toContain(token);
  expect([...keyValueStore.entries.values()].join()).not.toContain(token);
});

it('ignores the case and surrounding spaces of the address', async () => {
  const app = await openSignIn();

  await submitEmail(app, '  Sleeper@Example.COM ');

  expect(app.device.network.getRequestBodies(REQUEST_ROUTE)).toEqual([
    { email: 'sleeper@example.com' },
  ]);
});

it('submits the address with the return key', async () => {
  const app = await openSignIn();

  await app.user.type(screen.getByLabelText('Email'), 'a@example.com', {
    submitEditing: true,
  });
  await runAndSettle();

  expect(queryHeading('Check your email')).toBeOnTheScreen();
});

it('rejects an invalid address without a request', async () => {
  const app = await openSignIn();

  await submitEmail(app, 'sleeper@example');

  expect(
    screen.getByText('Enter an email like you@example.com'),
  ).toBeOnTheScreen();
  expect(app.device.network.requests).toEqual([]);
});

it('clears the error when the address changes', async () => {
  const app = await openSignIn();
  await submitEmail(app, 'sleeper@example');

  await app.user.type(screen.getByLabelText('Email'), '.');
  await runAndSettle();

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('keeps the address and shows an error when offline', async () => {
  const app = await openSignIn();
  app.device.network.state = 'offline';

  await submitEmail(app);

  expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'sleeper@example.com',
  );
});

it('does not mark the address as invalid when offline', async () => {
  const app = await openSignIn();
  const label = screen.getByText('Email', { includeHiddenElements: true });
  const initialStyle = label.props.style;
  app.device.network.state = 'offline';

  await submitEmail(app);

  expect(label).toHaveStyle(initialStyle);
});

it('is busy until just before the timeout', async () => {
  const app = await openSignIn();
  app.device.network.state = 'unresponsive';

  await submitEmail(app);
  await app.advanceClock(9_999);

  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeBusy();
  expect(
    screen.getByRole('button', { name: 'Continue with Apple' }),
  ).toBeDisabled();
});

it('times out after 10 seconds', async () => {
  const app = await openSignIn();
  app.device.network.state = 'unresponsive';

  await submitEmail(app);
  await app.advanceClock(10_000);

  expect(screen.getByText('That took too long, try again')).toBeOnTheScreen();
});

it.each([
  [buildErrorResponse(400, 'invalid_email'), /^Enter an email/],
  [buildErrorResponse(400, 'invalid_request'), /^Something went wrong/],
  [buildErrorResponse(429, 'rate_limited', 60), /try again in 1 min$/],
  [buildErrorResponse(429, 'rate_limited', 61), /try again in 2 min$/],
  [buildErrorResponse(503, 'service_unavailable'), /trouble on our side/],
  [{ status: 502, data: '<h1>Bad Gateway</h1>' }, /trouble on our side/],
  [{ status: 200, data: '<h1>Hotel Wi-Fi</h1>' }, /trouble on our side/],
])('explains the response %j', async (response, expectedMessage) => {
  const app = await openSignIn();
  app.device.accountServer.responseOverrides.set(REQUEST_ROUTE, response);

  await submitEmail(app);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe('with the keyboard open', () => {
  afterEach(() =>
    runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide', {})),
  );

  it('shows the email form alone', async () => {
    await openSignIn();

    await runAndSettle(() =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: { height: 300 },
      }),
    );

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    expect(screen.queryByText('Continue with Apple')).not.toBeOnTheScreen();
  });
});
