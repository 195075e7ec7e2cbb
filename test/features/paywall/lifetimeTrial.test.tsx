import { screen } from '@testing-library/react-native';

import { createLifetimeTrial } from '../../../src/core/entitlement/lifetimeTrial';
import { readStoredState } from '../../support/alarms';
import { DEFAULT_NOW } from '../../support/builders';
import {
  openPaywall,
  renderPaywall,
  renderSettings,
  startLifetimeTrial,
} from '../../support/settingsNavigation';

const TRIAL = createLifetimeTrial(new Date(DEFAULT_NOW));
const TRIAL_END = '2027-01-21T22:42';

it('the first choice of Lifetime starts a local trial of 7 days', async () => {
  const app = await renderPaywall();

  await startLifetimeTrial(app);

  expect((await readStoredState(app)).entitlement).toMatchObject({
    pro: true,
    source: 'localTrial',
    expiresAt: new Date(TRIAL_END).toISOString(),
  });
});

it('the second choice of Lifetime offers no trial', async () => {
  const app = await renderPaywall();
  await startLifetimeTrial(app);
  await openPaywall(app);

  await app.press(/Lifetime/, 'radio');

  expect(screen.queryByText(/7-day trial/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Buy Lifetime' })).toBeVisible();
});

it('buying Lifetime during the trial removes the expiry', async () => {
  const app = await renderPaywall({ entitlement: TRIAL });
  await app.press(/Lifetime/, 'radio');

  await app.press('Buy Lifetime');

  expect((await readStoredState(app)).entitlement).toMatchObject({
    source: 'lifetime',
    expiresAt: null,
  });
});

it('the trial starts offline, without the plans', async () => {
  const app = await renderPaywall({
    configureDevice: ({ billing }) => {
      billing.isOffline = true;
      billing.canLoadPlans = false;
    },
  });

  await app.press('Start 7-day trial');

  expect((await readStoredState(app)).entitlement).toEqual(TRIAL);
});

it('a used trial is not offered when the plans fail to load', async () => {
  await renderPaywall({
    entitlement: TRIAL,
    now: TRIAL_END,
    configureDevice: ({ billing }) => (billing.canLoadPlans = false),
  });

  expect(screen.getByText("Couldn't load the plans")).toBeVisible();
  expect(screen.queryByText(/7-day trial/)).toBeNull();
});

it.each([
  ['2027-01-21T22:41', 'Pro trial'],
  [TRIAL_END, 'Free plan'],
])('at %s the plan is "%s"', async (now, expectedPlanName) => {
  const app = await renderSettings({ entitlement: TRIAL });

  await app.setClock(now);

  expect(screen.getByText(expectedPlanName)).toBeVisible();
});

it('the trial stays expired after the clock is moved back', async () => {
  const app = await renderSettings({ entitlement: TRIAL });
  await app.setClock(TRIAL_END);
  app.killApp();

  await app.setClock('2027-01-15T12:00');
  await app.launchApp();
  await app.press('Settings');
  await app.press(/Free plan/);

  expect(screen.getByText('Yours to keep')).toBeVisible();
  expect((await readStoredState(app)).entitlement.pro).toBe(false);
});

it.each([
  ['an empty', false],
  ['a failed', true],
])('%s restore keeps the trial', async (_name, isOffline) => {
  const app = await renderPaywall({ entitlement: TRIAL });
  app.device.billing.isOffline = isOffline;

  await app.press('Restore');

  expect((await readStoredState(app)).entitlement).toEqual(TRIAL);
});
