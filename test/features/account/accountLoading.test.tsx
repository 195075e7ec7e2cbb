import { screen } from '@testing-library/react-native';

import { KEYS } from '../../../src/core/storage/keys';
import type { FakeDevice } from '../../fakes/createFakeDevice';
import { queryAccountRow, storeAccount } from '../../support/account';
import { buildAlarm, FIRST_OCCURRENCE } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { renderSettings } from '../../support/settingsNavigation';

function blockKeychain(device: FakeDevice) {
  jest
    .spyOn(device.keychain, 'readSecret')
    .mockReturnValue(new Promise(() => {}));
}

function blockServer(device: FakeDevice) {
  storeAccount(device);
  device.network.state = 'unresponsive';
}

it.each([
  ['keychain', blockKeychain],
  ['server', blockServer],
])(
  'rings an alarm while the %s does not respond',
  async (_name, configureDevice) => {
    await renderApp({
      alarms: [buildAlarm()],
      now: FIRST_OCCURRENCE,
      configureDevice,
    });

    expect(screen.getByText('Jump 10 times to stop it')).toBeOnTheScreen();
  },
);

it('offers no sign-in until the keychain is read', async () => {
  await renderSettings({ configureDevice: blockKeychain });

  expect(screen.getByText('Loading')).toBeOnTheScreen();
  expect(queryAccountRow(/^Sign in/)).not.toBeOnTheScreen();
});

it('clears a token that an earlier install left in the keychain', async () => {
  const app = await renderSettings({
    configureDevice(device) {
      storeAccount(device);
      device.keyValueStore.entries.delete(KEYS.profile);
    },
  });

  expect(app.device.keychain.secret).toBeNull();
  expect(app.device.network.requests).toEqual([]);
  expect(queryAccountRow(/^Sign in/)).toBeOnTheScreen();
});

it('removes a cached profile that has no token', async () => {
  const app = await renderApp({
    configureDevice(device) {
      storeAccount(device);
      device.keychain.secret = null;
    },
  });

  expect(app.device.keyValueStore.entries.has(KEYS.profile)).toBe(false);
});

it('reads the keychain again at the next foreground after a failure', async () => {
  const app = await renderSettings({
    configureDevice(device) {
      storeAccount(device);
      jest
        .spyOn(device.keychain, 'readSecret')
        .mockRejectedValueOnce(new Error('keychain locked'));
    },
  });

  await app.setAppState('background');
  await app.setAppState('foreground');

  expect(queryAccountRow(/Test Sleeper/)).toBeOnTheScreen();
});

it('says that accounts are unavailable in a build without a server address', async () => {
  await renderSettings({
    configureDevice(device) {
      storeAccount(device);
      device.apiBaseUrl = null;
    },
  });

  expect(screen.getByText('Accounts are unavailable')).toBeOnTheScreen();
  expect(queryAccountRow(/^Sign in/)).not.toBeOnTheScreen();
});
