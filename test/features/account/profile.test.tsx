import { screen } from '@testing-library/react-native';

import { KEYS } from '../../../src/core/storage/keys';
import type { FakeDevice } from '../../fakes/createFakeDevice';
import { EMAIL_CODE } from '../../fakes/FakeAccountServer';
import {
  openAccount,
  openSignIn,
  pasteCode,
  queryAccountRow,
  storeAccount,
  submitEmail,
} from '../../support/account';

function storeAccountOffline(device: FakeDevice) {
  storeAccount(device);
  device.network.state = 'offline';
}

it('shows the name, address and provider', async () => {
  await openAccount();

  expect(screen.getByText('Test Sleeper')).toBeOnTheScreen();
  expect(screen.getByText('sleeper@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Signed in with Google')).toBeOnTheScreen();
});

it('shows a profile that has neither name nor address', async () => {
  await openAccount({
    configureDevice: device =>
      storeAccount(device, { displayName: undefined, email: undefined }),
  });

  expect(screen.getByText('Your profile')).toBeOnTheScreen();
});

it('shows the cached profile when offline', async () => {
  await openAccount({ configureDevice: storeAccountOffline });

  expect(screen.getByText('Test Sleeper')).toBeOnTheScreen();
  expect(screen.getByText('Showing your saved profile')).toBeOnTheScreen();
});

it('removes the offline notice after a successful refresh', async () => {
  const app = await openAccount({ configureDevice: storeAccountOffline });
  app.device.network.state = 'online';

  await app.press('Refresh');

  expect(
    screen.queryByText('Showing your saved profile'),
  ).not.toBeOnTheScreen();
});

it('shows and caches a profile that changed on the server', async () => {
  const app = await openAccount({
    configureDevice(device) {
      const { token, profile } = storeAccount(device);
      device.accountServer.profilesByToken.set(token, {
        ...profile,
        displayName: 'Test Jumper',
      });
    },
  });

  expect(screen.getByText('Test Jumper')).toBeOnTheScreen();
  expect(app.device.keyValueStore.entries.get(KEYS.profile)).toContain(
    'Test Jumper',
  );
});

it('signs out without a connection', async () => {
  const app = await openAccount({ configureDevice: storeAccountOffline });

  await app.press('Sign out');

  expect(queryAccountRow(/^Sign in/)).toBeOnTheScreen();
  expect(app.device.keychain.secret).toBeNull();
  expect(app.device.keyValueStore.entries.has(KEYS.profile)).toBe(false);
});

it('stays signed in and says so when the token cannot be removed', async () => {
  const app = await openAccount();
  jest
    .spyOn(app.device.keychain, 'removeSecret')
    .mockRejectedValue(new Error('keychain unavailable'));

  await app.press('Sign out');

  expect(screen.getByText('Test Sleeper')).toBeOnTheScreen();
  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});

it('starts the next sign-in with an empty form', async () => {
  const app = await openSignIn();
  await submitEmail(app);
  await pasteCode(EMAIL_CODE);
  await app.press(/Signed in with/);

  await app.press('Sign out');
  await app.press(/^Sign in/);

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});
