import { buildAlarm } from '../support/builders';
import { test } from './support/accountFixtures';
import { AccountPage, createEmail } from './support/AccountPage';
import { expect } from './support/fixtures';
import { PreviewPage } from './support/PreviewPage';

test('signs in by email and stays signed in after a restart', async ({
  account,
  page,
  preview,
}) => {
  const email = createEmail();
  await account.openSignIn();

  await account.submitEmail(` ${email.toUpperCase()} `);
  const code = await account.fetchEmailCode(email);
  await account.submitCode(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(account.profileRow).toContainText(email);

  await page.reload();
  await preview.press('Settings');
  await expect(account.profileRow).toContainText(email);
});

test('asks for a new code after five wrong ones', async ({ account, page }) => {
  const email = createEmail();
  await account.openSignIn();
  await account.submitEmail(email);

  for (const offset of [1, 2, 3, 4]) {
    await account.submitWrongCode(email, offset);
    await expect(
      page.getByText('That code is wrong or has expired'),
    ).toBeVisible();
  }
  await account.submitWrongCode(email, 5);

  await expect(
    page.getByText('Too many wrong tries, send a new code'),
  ).toBeVisible();
});

for (const providerName of ['Apple', 'Google']) {
  test(`signs in with ${providerName}`, async ({ account }) => {
    await account.openSignIn();

    await account.signInWithProvider(providerName, createEmail());

    await expect(account.profileRow).toContainText('Test Sleeper');
    await expect(account.profileRow).toContainText(
      `Signed in with ${providerName}`,
    );
  });
}

test('stays on Sign in when the user cancels at the provider', async ({
  account,
  page,
}) => {
  await account.openSignIn();
  const popup = await account.openProviderPopup('Apple');

  await popup
    .getByRole('button', { name: 'Cancel' })
    .click({ noWaitAfter: true });

  await expect(page.getByText('Sign-in cancelled')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('explains a provider failure that the relay reports in its redirect', async ({
  account,
  page,
}) => {
  await account.openSignIn();
  const popup = await account.openProviderPopup('Google');

  await account.returnProviderError(popup, 'google');

  await expect(page.getByText(/sign-in service isn't answering/)).toBeVisible();
});

test('deleting the account removes the profile, signs out and keeps the alarms', async ({
  account,
  page,
  preview,
}) => {
  await account.openSignIn({
    alarms: [buildAlarm({ label: 'Early train', enabled: false })],
  });
  await account.signInByEmail(createEmail());
  const token = await account.readToken();
  expect(await account.fetchProfileStatus(token)).toBe(200);

  await account.deleteAccount();

  await expect(account.signInRow).toContainText('Account deleted');
  expect(await account.fetchProfileStatus(token)).toBe(401);
  await preview.press('Back');
  await expect(page.getByText('Early train')).toBeVisible();
});

test('deleting an Apple account revokes its refresh token', async ({
  account,
  page,
}) => {
  await account.openSignIn();
  await account.signInWithProvider('Apple', createEmail());
  const revocation = page.waitForResponse('**/auth/apple/revoke');

  await account.deleteAccount();

  expect((await revocation).status()).toBe(204);
  await expect(account.signInRow).toContainText('Account deleted');
});

test('deleting the account signs out a second device', async ({
  account,
  browser,
}) => {
  const email = createEmail();
  await account.openSignIn();
  await account.signInWithProvider('Google', email);
  const secondPage = await browser.newPage();
  const secondAccount = new AccountPage(
    secondPage,
    new PreviewPage(secondPage, 1),
  );
  await secondAccount.openSignIn();
  const socketReady = secondPage
    .waitForEvent('websocket', socket => socket.url().endsWith('/me/events'))
    .then(socket => socket.waitForEvent('framereceived'));
  await secondAccount.signInWithProvider('Google', email);
  await socketReady;

  await account.deleteAccount();

  await expect(secondAccount.signInRow).toContainText('Account deleted');
  await secondPage.close();
});
