import { FakeBillingService } from '../../../dev/billing/FakeBillingService';
import type { PlanId } from '../../../src/core/platform/BillingService';
import { FakeClock } from '../../fakes/FakeClock';

const TRIAL_END = new Date('2027-01-21T12:00Z');

async function createSubscription(planId: PlanId) {
  const clock = new FakeClock(new Date('2027-01-14T12:00Z'));
  const billing = new FakeBillingService(clock);
  await billing.purchase(planId);
  return { billing, clock };
}

it.each([
  ['monthly', '2027-02-21T12:00:00.000Z'],
  ['yearly', '2028-01-21T12:00:00.000Z'],
] as const)('%s renews until %s after its trial', async (planId, expiresAt) => {
  const { billing, clock } = await createSubscription(planId);

  clock.setNow(TRIAL_END);

  expect(await billing.getEntitlement()).toMatchObject({
    pro: true,
    expiresAt,
  });
});

it('a cancelled subscription ends with its period', async () => {
  const { billing, clock } = await createSubscription('monthly');
  billing.cancelRenewal();

  clock.setNow(TRIAL_END);

  expect((await billing.getEntitlement()).pro).toBe(false);
});

it('a former subscriber gets no second store trial', async () => {
  const { billing } = await createSubscription('monthly');
  billing.endPro();

  const plans = await billing.getPlans();

  expect(plans.map(({ trialDays }) => trialDays)).toEqual([0, 0, 0]);
});
