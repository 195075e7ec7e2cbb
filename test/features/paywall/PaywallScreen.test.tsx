import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { FREE_ENTITLEMENT } from '../../../src/models/Entitlement';
import { readStoredState } from '../../support/alarms';
import { buildEntitlement } from '../../support/builders';
import { renderPaywall } from '../../support/settingsNavigation';

const LATENCY_MS = 5000;
const START_TRIAL = 'Start 7-day free trial';
const YEARLY = buildEntitlement({
  source: 'yearly',
  expiresAt: '2027-06-01T12:00:00.000Z',
  willRenew: true,
});

describe('plans', () => {
  it.each([
    ['Yearly', '7-day free trial', '$19.99 / year'],
    ['Monthly', '7-day free trial', '$3.99 / month'],
    ['Lifetime', '7-day trial', '$39.99 once'],
  ])('%s shows "%s" and "%s"', async (name, trialLabel, price) => {
    await renderPaywall();

    const plan = within(screen.getByRole('radio', { name: new RegExp(name) }));

    expect(plan.getByText(trialLabel)).toBeVisible();
    expect(plan.getByText(price)).toBeVisible();
  });

  it('the terms follow the selected plan', async () => {
    const app = await renderPaywall();

    await app.press(/Monthly/, 'radio');

    expect(
      screen.getByText('Then $3.99 a month until you cancel.'),
    ).toBeVisible();
  });

  it('a slow store shows the loading state', async () => {
    await renderPaywall({
      configureDevice: ({ billing }) => (billing.latencyMs = LATENCY_MS),
    });

    expect(screen.getByText('Loading plans')).toBeVisible();
    expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
  });

  it('an empty catalog shows the load failure', async () => {
    await renderPaywall({
      configureDevice: ({ billing }) =>
        jest.spyOn(billing, 'getPlans').mockResolvedValue([]),
    });

    expect(screen.getByText("Couldn't load the plans")).toBeVisible();
  });

  it('Retry loads the plans after a failure', async () => {
    const app = await renderPaywall({
      configureDevice: ({ billing }) => (billing.canLoadPlans = false),
    });
    app.device.billing.canLoadPlans = true;

    await app.press('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('a checkout that large text enlarges scrolls with the plans', async () => {
    await renderPaywall();

    fireEvent(screen.getByText('Jump alarms are always free.'), 'layout', {
      nativeEvent: { layout: { height: 600 } },
    });

    const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1)!;
    expect(within(scrollView).getByText(START_TRIAL)).toBeVisible();
  });
});

describe('purchase', () => {
  it.each([
    [/Yearly/, 'yearly'],
    [/Monthly/, 'monthly'],
  ])('buying %s stores source %s', async (planName, source) => {
    const app = await renderPaywall();
    await app.press(planName, 'radio');

    await app.press(START_TRIAL);

    const { entitlement } = await readStoredState(app);
    expect(entitlement).toMatchObject({ pro: true, source, willRenew: true });
  });

  it('success returns to the previous screen with a confirmation', async () => {
    const app = await renderPaywall();

    await app.press(START_TRIAL);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
  });

  it('a purchase in progress disables the other store actions', async () => {
    const app = await renderPaywall();
    app.device.billing.latencyMs = LATENCY_MS;

    await app.press(START_TRIAL);

    expect(screen.getByRole('button', { name: START_TRIAL })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /Monthly/ })).toBeDisabled();
  });

  it('a purchase that completes after Close leaves the current screen open', async () => {
    const app = await renderPaywall();
    app.device.billing.latencyMs = LATENCY_MS;
    await app.press(START_TRIAL);
    await app.press('Close');

    await app.advanceClock(LATENCY_MS);

    expect(screen.getByRole('button', { name: /Pro Yearly/ })).toBeVisible();
  });

  it.each([
    ['cancelled', "Cancelled. You weren't charged."],
    ['pending', 'Pro starts as soon as your payment is approved'],
    ['unavailable', 'Purchases are not available yet'],
    ['failed', 'The store had a problem, try again'],
  ] as const)('a %s purchase changes nothing', async (outcome, message) => {
    const app = await renderPaywall();
    app.device.billing.purchaseOutcome = outcome;

    await app.press(START_TRIAL);

    expect(screen.getByText(message)).toBeVisible();
    expect((await readStoredState(app)).entitlement).toEqual(FREE_ENTITLEMENT);
  });

  it('an offline purchase asks for a connection', async () => {
    const app = await renderPaywall();
    app.device.billing.isOffline = true;

    await app.press(START_TRIAL);

    expect(screen.getByText('No connection, try again')).toBeVisible();
    expect(screen.getByRole('button', { name: START_TRIAL })).toBeEnabled();
  });

  it('a purchase that cannot be saved is reported', async () => {
    const app = await renderPaywall();
    jest
      .spyOn(app.device.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('Disk full'));

    await app.press(START_TRIAL);

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('a restored purchase closes the paywall with Pro', async () => {
    const app = await renderPaywall();
    app.device.billing.entitlement = YEARLY;

    await app.press('Restore');

    expect(screen.getByText('Pro is restored')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Pro Yearly/ })).toBeVisible();
  });

  it('an account without purchases has nothing to restore', async () => {
    const app = await renderPaywall();

    await app.press('Restore');

    expect(screen.getByText('No purchases to restore')).toBeVisible();
  });
});

describe('with Pro', () => {
  it('a renewing subscriber sees the status and no plans', async () => {
    await renderPaywall({ entitlement: YEARLY });

    expect(screen.getByText('Pro Yearly · Renews June 1')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('Manage opens the subscriptions page', async () => {
    const app = await renderPaywall({ entitlement: YEARLY });

    await app.press('Manage subscription');

    const { billing, linking } = app.device;
    expect(linking.openURL).toHaveBeenCalledWith(billing.subscriptionsUrl);
  });

  it('Lifetime is a purchase during a cancelled subscription', async () => {
    const app = await renderPaywall({
      entitlement: { ...YEARLY, willRenew: false },
    });
    await app.press(/Lifetime/, 'radio');

    await app.press('Buy Lifetime');

    expect((await readStoredState(app)).entitlement.source).toBe('lifetime');
  });
});
