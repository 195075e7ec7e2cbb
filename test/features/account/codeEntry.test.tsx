import { screen } from '@testing-library/react-native';

import { buildErrorResponse, EMAIL_CODE } from '../../fakes/FakeAccountServer';
import {
  openSignIn,
  pasteCode,
  queryHeading,
  submitEmail,
} from '../../support/account';

const REQUEST_ROUTE = 'POST /auth/email/request';
const VERIFY_ROUTE = 'POST /auth/email/verify';

async function openCodeStep() {
  const app = await openSignIn();
  await submitEmail(app);
  return app;
}

it('offers the code field to the system for autofill', async () => {
  await openCodeStep();

  expect(screen.getByLabelText('6-digit code')).toHaveProp(
    'autoComplete',
    'one-time-code',
  );
});

it('accepts a pasted code that contains spaces', async () => {
  await openCodeStep();

  await pasteCode(' 042 917 ');

  expect(queryHeading('Settings')).toBeOnTheScreen();
});

it('does not verify an incomplete code', async () => {
  const app = await openCodeStep();

  await pasteCode('04291');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(app.device.network.getRequestBodies(VERIFY_ROUTE)).toEqual([]);
});

it('ignores input while a code is being verified', async () => {
  const app = await openCodeStep();
  app.device.network.state = 'unresponsive';
  await pasteCode(EMAIL_CODE);

  await pasteCode('111111');

  expect(app.device.network.getRequestBodies(VERIFY_ROUTE)).toHaveLength(1);
});

it('reports a wrong or expired code', async () => {
  await openCodeStep();

  await pasteCode('111111');

  expect(
    screen.getByText('That code is wrong or has expired'),
  ).toBeOnTheScreen();
});

it('does not spend another attempt on a rejected code', async () => {
  await openCodeStep();

  await pasteCode('111111');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('asks for a new code after too many attempts', async () => {
  const app = await openCodeStep();
  app.device.accountServer.responseOverrides.set(
    VERIFY_ROUTE,
    buildErrorResponse(429, 'too_many_attempts'),
  );

  await pasteCode('111111');

  expect(
    screen.getByText('Too many wrong tries, send a new code'),
  ).toBeOnTheScreen();
});

it('verifies the same code again after a network error', async () => {
  const app = await openCodeStep();
  app.device.network.state = 'offline';
  await pasteCode(EMAIL_CODE);
  app.device.network.state = 'online';

  await app.press('Continue');

  expect(queryHeading('Settings')).toBeOnTheScreen();
});

it('reports and logs a failure to store the token', async () => {
  const app = await openCodeStep();
  const error = new Error('keychain unavailable');
  jest.spyOn(app.device.keychain, 'writeSecret').mockRejectedValue(error);

  await pasteCode(EMAIL_CODE);

  expect(screen.getByText('Something went wrong, try again')).toBeOnTheScreen();
  expect(app.device.logger.logError).toHaveBeenCalledWith(
    expect.any(String),
    error,
  );
});

it('counts down until a new code can be sent', async () => {
  const app = await openCodeStep();

  await app.advanceClock(59_000);

  expect(screen.getByText('Send a new code in 1 s')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Send a new code/ }),
  ).not.toBeOnTheScreen();
});

it('sends a new code and clears the wrong one', async () => {
  const app = await openCodeStep();
  await pasteCode('111111');
  await app.advanceClock(60_000);

  await app.press('Send a new code');

  expect(app.device.network.getRequestBodies(REQUEST_ROUTE)).toHaveLength(2);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  expect(screen.getByText('Send a new code in 60 s')).toBeOnTheScreen();
});

it('reports a failed resend', async () => {
  const app = await openCodeStep();
  await app.advanceClock(60_000);
  app.device.network.state = 'offline';

  await app.press('Send a new code');

  expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
});

it('clears the error of a failed resend when the code changes', async () => {
  const app = await openCodeStep();
  await app.advanceClock(60_000);
  app.device.network.state = 'offline';
  await app.press('Send a new code');

  await pasteCode('0');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it.each(['Back', 'Use a different email'])(
  'returns to the typed address with "%s"',
  async buttonName => {
    const app = await openCodeStep();

    await app.press(buttonName);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'sleeper@example.com',
    );
  },
);

it('reuses the code that was just sent to the same address', async () => {
  const app = await openCodeStep();
  await app.press('Back');

  await submitEmail(app, 'SLEEPER@example.com');

  expect(queryHeading('Check your email')).toBeOnTheScreen();
  expect(app.device.network.getRequestBodies(REQUEST_ROUTE)).toHaveLength(1);
});

it('sends a code at once to a different address', async () => {
  const app = await openCodeStep();
  await app.press('Back');

  await submitEmail(app, 'jumper@example.com');

  expect(app.device.network.getRequestBodies(REQUEST_ROUTE)).toContainEqual({
    email: 'jumper@example.com',
  });
});
