import { screen } from '@testing-library/react-native';

import { KEYS } from '../../../src/core/storage/keys';
import {
  APPLE_REFRESH_TOKEN,
  buildErrorResponse,
} from '../../fakes/FakeAccountServer';
import {
  confirmDeletion,
  finishDialogTransitions,
  openAccount,
  queryAccountRow,
  sendSocketMessage,
  storeAccount,
} from '../../support/account';
import { buildAlarm, FIRST_OCCURRENCE } from '../../support/builders';

const REVOKE_ROUTE = 'POST /auth/apple/revoke';

function openAppleAccount() {
  return openAccount({
    configureDevice: device => storeAccount(device, { provider: 'apple' }),
  });
}

it('removes the profile and signs the user out', async () => {
  const app = await openAccount();

  await confirmDeletion(app);

  expect(app.device.accountServer.profilesByToken.size).toBe(0);
  expect(app.device.keychain.secret).toBeNull();
  expect(app.device.keyValueStore.entries.has(KEYS.profile)).toBe(false);
  expect(queryAccountRow(/Account deleted/)).toBeOnTheScreen();
});

it('keeps local alarms, which still ring', async () => {
  const app = await openAccount({ alarms: [buildAlarm()] });

  await confirmDeletion(app);
  app.killApp();
  await app.launchApp();
  await app.setClock(FIRST_OCCURRENCE);

  expect(screen.getByText('Jump 10 times to stop it')).toBeOnTheScreen();
});

it('deletes nothing when the user cancels', async () => {
  const app = await openAccount();

  await app.press('Delete account');
  await app.press('Cancel');
  await finishDialogTransitions();

  expect(screen.queryByText('Delete your account?')).not.toBeOnTheScreen();
  expect(app.device.accountServer.profilesByToken.size).toBe(1);
});

it('stays signed in and offers Retry after a failure', async () => {
  const app = await openAccount();
  app.device.network.state = 'offline';

  await confirmDeletion(app);

  expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(app.device.keychain.secret).not.toBeNull();
});

it('deletes the account on Retry', async () => {
  const app = await openAccount();
  app.device.network.state = 'offline';
  await confirmDeletion(app);
  app.device.network.state = 'online';

  await app.press('Retry');
  await finishDialogTransitions();

  expect(app.device.accountServer.profilesByToken.size).toBe(0);
  expect(queryAccountRow(/Account deleted/)).toBeOnTheScreen();
});

it('cannot be cancelled once the request is sent', async () => {
  const app = await openAccount();
  app.device.network.state = 'unresponsive';

  await confirmDeletion(app);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeBusy();
  expect(
    screen.queryByRole('button', { name: 'Cancel' }),
  ).not.toBeOnTheScreen();
});

it('reports success on Retry when only the first response was lost', async () => {
  const app = await openAccount();
  app.device.network.state = 'unresponsive';
  await confirmDeletion(app);
  await app.advanceClock(10_000);
  app.device.network.state = 'online';

  await app.press('Retry');
  await finishDialogTransitions();

  expect(queryAccountRow(/Account deleted/)).toBeOnTheScreen();
});

it('finishes when the deletion event arrives before the response', async () => {
  const app = await openAccount();
  app.device.network.state = 'unresponsive';
  await confirmDeletion(app);

  await sendSocketMessage(app, '{"type":"account_deleted"}');
  await app.advanceClock(10_000);

  expect(queryAccountRow(/Account deleted/)).toBeOnTheScreen();
});

it('does not claim a deletion when the server rejects the token', async () => {
  const app = await openAccount();
  app.device.accountServer.responseOverrides.set(
    'DELETE /me',
    buildErrorResponse(401, 'unauthorized'),
  );

  await confirmDeletion(app);

  expect(
    queryAccountRow(/Sign in again to delete your account/),
  ).toBeOnTheScreen();
});

it('does not claim a deletion when a proxy responds with a web page', async () => {
  const app = await openAccount();
  app.device.accountServer.responseOverrides.set('DELETE /me', {
    status: 200,
    data: '<h1>Down for maintenance</h1>',
  });

  await confirmDeletion(app);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(app.device.keychain.secret).not.toBeNull();
});

it("revokes Apple's refresh token", async () => {
  const app = await openAppleAccount();

  await confirmDeletion(app);

  expect(app.device.network.getRequestBodies(REVOKE_ROUTE)).toEqual([
    { token: APPLE_REFRESH_TOKEN },
  ]);
});

it('keeps the profile for a retry when Apple is unreachable', async () => {
  const app = await openAppleAccount();
  app.device.accountServer.responseOverrides.set(
    REVOKE_ROUTE,
    buildErrorResponse(502, 'provider_unavailable'),
  );

  await confirmDeletion(app);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(app.device.accountServer.profilesByToken.size).toBe(1);
});

it('deletes an Apple profile on a server that no longer offers Apple', async () => {
  const app = await openAppleAccount();
  app.device.accountServer.responseOverrides.set(
    REVOKE_ROUTE,
    buildErrorResponse(501, 'provider_not_configured'),
  );

  await confirmDeletion(app);

  expect(app.device.accountServer.profilesByToken.size).toBe(0);
});
