import { screen, within } from '@testing-library/react-native';

import { FREE_ENTITLEMENT } from '../../../src/models/Entitlement';
import { buildEntitlement } from '../../support/builders';
import { renderSettings } from '../../support/settingsNavigation';

const expiresAt = '2027-01-19T12:00:00.000Z';

it.each([
  ['Free plan', 'Get Pro for photo and code alarms', FREE_ENTITLEMENT],
  [
    'Free plan',
    'Pro ended December 24, 2026',
    { ...FREE_ENTITLEMENT, expiresAt: '2026-12-24T12:00:00.000Z' },
  ],
  [
    'Pro trial',
    'Ends January 19',
    buildEntitlement({ source: 'localTrial', expiresAt }),
  ],
  [
    'Pro Monthly',
    'Renews January 19',
    buildEntitlement({ source: 'monthly', expiresAt, willRenew: true }),
  ],
  ['Pro Lifetime', 'Yours to keep', buildEntitlement()],
])('the status row shows "%s" and "%s"', async (name, status, entitlement) => {
  await renderSettings({ entitlement });

  const row = screen.getByRole('button', { name });

  expect(within(row).getByText(status)).toBeVisible();
});

it("Manage opens the store's subscriptions page", async () => {
  const app = await renderSettings();

  await app.press('Manage subscription');

  const { billing, linking } = app.device;
  expect(linking.openURL).toHaveBeenCalledWith(billing.subscriptionsUrl);
});

it('Restore brings a purchase back', async () => {
  const app = await renderSettings();
  app.device.billing.entitlement = buildEntitlement();

  await app.press('Restore purchases');

  expect(screen.getByText('Pro Lifetime')).toBeVisible();
});

it('Restore shows progress until the store answers', async () => {
  const app = await renderSettings();
  app.device.billing.latencyMs = 5000;

  await app.press('Restore purchases');

  expect(screen.getByLabelText('Restoring')).toBeVisible();
});

it.each([
  ['No purchases to restore', false],
  ['No connection, try again', true],
])('Restore keeps Pro after "%s"', async (expectedMessage, isOffline) => {
  const app = await renderSettings({ entitlement: buildEntitlement() });
  app.device.billing.entitlement = FREE_ENTITLEMENT;
  app.device.billing.isOffline = isOffline;

  await app.press('Restore purchases');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('Pro Lifetime')).toBeVisible();
});
