import { billing } from '../../../../src/core/platform/native/billing';

it('lists the three plans with the trials of the subscriptions', async () => {
  expect(await billing.getPlans()).toMatchObject([
    { id: 'yearly', trialDays: 7 },
    { id: 'monthly', trialDays: 7 },
    { id: 'lifetime', trialDays: 0 },
  ]);
});

it('rejects a purchase as unavailable', async () => {
  await expect(billing.purchase('yearly')).rejects.toMatchObject({
    code: 'unavailable',
  });
});

it('rejects a restore as unavailable', async () => {
  await expect(billing.restore()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

it('reports no Pro', async () => {
  expect((await billing.getEntitlement()).pro).toBe(false);
});

it.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('links to the subscriptions page on %s', (platform, expectedUrl) => {
  jest.resetModules();
  require('react-native').Platform.OS = platform;

  const adapter = require('../../../../src/core/platform/native/billing');

  expect(adapter.billing.subscriptionsUrl).toBe(expectedUrl);
});
