import { fireEvent, screen } from '@testing-library/react-native';

import { KEYS } from '../../src/core/storage/keys';
import type { Profile } from '../../src/models/Profile';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { APPLE_REFRESH_TOKEN, PROVIDER_USER } from '../fakes/FakeAccountServer';
import type { DeviceSetup } from './prepareDevice';
import { type RenderedApp, runAndSettle } from './renderApp';
import { renderSettings } from './settingsNavigation';

/** Creates a profile on the fake server and stores it, as an earlier sign-in would have. */
export function storeAccount(
  device: FakeDevice,
  overrides: Partial<Profile> = {},
) {
  const { token, profile } = device.accountServer.createProfile({
    ...PROVIDER_USER,
    provider: 'google',
    ...overrides,
  });
  const appleRefreshToken =
    profile.provider === 'apple' ? APPLE_REFRESH_TOKEN : undefined;
  device.keychain.secret = JSON.stringify({ token, appleRefreshToken });
  device.keyValueStore.entries.set(KEYS.profile, JSON.stringify(profile));
  return { token, profile };
}

export async function openSignIn(setup: DeviceSetup = {}) {
  const app = await renderSettings(setup);
  await app.press(/^Sign in/);
  return app;
}

export async function openAccount(setup: DeviceSetup = {}) {
  const app = await renderSettings({ configureDevice: storeAccount, ...setup });
  await app.press(/Signed in with/);
  return app;
}

export async function submitEmail(
  app: RenderedApp,
  email = PROVIDER_USER.email,
) {
  await app.user.paste(screen.getByLabelText('Email'), email);
  await app.press('Email me a code');
}

export async function pasteCode(code: string) {
  // user.paste would send further events to the field after the sign-in has unmounted it.
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await runAndSettle();
}

export async function confirmDeletion(app: RenderedApp) {
  await app.press('Delete account');
  await app.press('Delete');
  await finishDialogTransitions();
}

/** A dialog finishes opening before it starts to close. */
export async function finishDialogTransitions() {
  await runAndSettle();
  await runAndSettle();
}

export function sendSocketMessage({ device }: RenderedApp, message: string) {
  return runAndSettle(() =>
    device.network.openSockets.forEach(socket =>
      socket.receiveMessage(message),
    ),
  );
}

export function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

/** The first row of Settings. */
export function queryAccountRow(name: RegExp) {
  return screen.queryByRole('button', { name });
}
