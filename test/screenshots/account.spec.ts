import { addMinutes } from 'date-fns/addMinutes';
import { addYears } from 'date-fns/addYears';

import { PREVIEW_API_BASE_URL } from '../../dev/preview/account/createPreviewAccountServices';
import { PREVIEW_KEYS } from '../../dev/preview/storageKeys';
import { test } from '../e2e/support/accountFixtures';
import { createEmail } from '../e2e/support/AccountPage';

const API_URL_PATTERN = `${PREVIEW_API_BASE_URL}/**`;

test('sign-in methods', async ({ account, page, preview }) => {
  await account.openSignIn();
  await preview.captureScreen('sign-in');

  await account.submitEmail('sleeper@example');
  await preview.captureScreen('sign-in-invalid-email');

  await page.route(API_URL_PATTERN, () => {});
  await account.submitEmail('sleeper@example.com');
  await preview.captureScreen('sign-in-loading');
  await page
    .getByText('That took too long, try again')
    .scrollIntoViewIfNeeded();
  await preview.captureScreen('sign-in-timeout');

  await page.route(API_URL_PATTERN, route => route.abort());
  await preview.press('Continue with Google');
  await page.getByText('No connection, try again').waitFor();
  await preview.captureScreen('sign-in-offline');

  await page.unrouteAll();
  const popup = await account.openProviderPopup('Apple');
  await preview.captureScreen('sign-in-provider-loading');
  await popup.close();
  await page.getByText('Sign-in cancelled').waitFor();
  await preview.captureScreen('sign-in-cancelled');
});

test('code entry', async ({ account, page, preview }) => {
  const email = createEmail();
  await account.openSignIn();
  await account.submitEmail(email);
  await page.getByLabel('6-digit code').fill('042');
  await preview.captureScreen('sign-in-code');

  for (const offset of [1, 2, 3, 4]) {
    await account.submitWrongCode(email, offset);
    await page.getByText('That code is wrong').waitFor();
  }
  await preview.captureScreen('sign-in-code-wrong');

  await account.submitWrongCode(email, 5);
  await page.clock.setSystemTime(addMinutes(new Date(), 1));
  await page
    .getByRole('button', { name: 'Send a new code' })
    .scrollIntoViewIfNeeded();
  await preview.captureScreen('sign-in-code-too-many-attempts');
});

test('profile and deletion', async ({ account, page, preview }) => {
  await account.openSignIn();
  await account.signInWithProvider('Apple', createEmail());
  await preview.captureScreen('account-row');
  await account.profileRow.click();
  await preview.captureScreen('account');

  await preview.press('Delete account');
  await preview.captureScreen('account-delete');

  await page.route(API_URL_PATTERN, () => {});
  await preview.press('Delete');
  await preview.captureScreen('account-delete-loading');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await preview.captureScreen('account-delete-failed');

  await page.unrouteAll();
  await preview.press('Retry');
  await account.signInRow.waitFor();
  await preview.captureScreen('account-deleted');
});

test('long profile, offline', async ({ account, page, preview }) => {
  await account.openSignIn();
  await account.signInWithProvider(
    'Google',
    createEmail('a.test.sleeper.with.a.very.long.address'),
    'Test Sleeper With An Unusually Long Display Name',
  );

  await page.route(API_URL_PATTERN, route => route.abort());
  await account.profileRow.click();
  await page.getByText('Showing your saved profile').waitFor();
  await preview.captureScreen('account-offline');
});

test('email profile and expired token', async ({ account, page, preview }) => {
  await account.openSignIn();
  await account.signInByEmail(
    createEmail('a.test.sleeper.with.a.long.address'),
  );
  await preview.captureScreen('account-row-email');
  await account.profileRow.click();
  await preview.captureScreen('account-email');

  await page.clock.setSystemTime(addYears(new Date(), 1));
  await account.signInRow.waitFor();
  await preview.captureScreen('account-expired');
});

test('loading and unavailable', async ({ page, preview }) => {
  // The preview's keychain awaits this value, so its read never finishes.
  await page.addInitScript(keychainKey => {
    const { getItem } = Storage.prototype;
    Object.assign(Storage.prototype, {
      getItem(key: string) {
        return key === keychainKey
          ? new Promise(() => {})
          : getItem.call(this, key);
      },
    });
  }, PREVIEW_KEYS.keychain);
  await preview.open();
  await preview.press('Settings');
  await page.getByText('Loading').waitFor();
  await preview.captureScreen('account-row-loading');

  const url = new URL(page.url());
  url.searchParams.set('accounts', 'off');
  await page.goto(url.href);
  await preview.press('Settings');
  await page.getByText('Accounts are unavailable').waitFor();
  await preview.captureScreen('account-row-unavailable');
});
