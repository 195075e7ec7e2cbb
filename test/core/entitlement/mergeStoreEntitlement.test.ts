import { createLifetimeTrial } from '../../../src/core/entitlement/lifetimeTrial';
import { mergeStoreEntitlement } from '../../../src/core/entitlement/mergeStoreEntitlement';
import { FREE_ENTITLEMENT } from '../../../src/models/Entitlement';
import { buildEntitlement } from '../../support/builders';

const NOW = new Date('2027-01-14T12:00Z');
const TRIAL = createLifetimeTrial(new Date('2027-01-13T12:00Z'));

function buildCancelledSubscription(expiresAt: string) {
  return buildEntitlement({ source: 'monthly', expiresAt });
}

it('a paid entitlement replaces the trial and keeps its start date', () => {
  const merged = mergeStoreEntitlement(TRIAL, buildEntitlement(), NOW);

  expect(merged).toEqual(
    buildEntitlement({ lifetimeTrialStartedAt: TRIAL.lifetimeTrialStartedAt }),
  );
});

it('a store without Pro leaves the trial running', () => {
  expect(mergeStoreEntitlement(TRIAL, FREE_ENTITLEMENT, NOW)).toBe(TRIAL);
});

it.each([
  ['2027-01-20T12:00:00.000Z', 'localTrial'],
  ['2027-01-20T12:00:00.001Z', 'monthly'],
])(
  'during the trial, a subscription that ends at %s gives source %s',
  (expiresAt, expectedSource) => {
    const reported = buildCancelledSubscription(expiresAt);

    expect(mergeStoreEntitlement(TRIAL, reported, NOW).source).toBe(
      expectedSource,
    );
  },
);

it.each([
  ['no Pro', FREE_ENTITLEMENT],
  ['an elapsed period', buildCancelledSubscription('2027-01-10T00:00:00.000Z')],
])('a store that reports %s ends paid Pro at `now`', (_name, reported) => {
  const merged = mergeStoreEntitlement(buildEntitlement(), reported, NOW);

  expect(merged).toEqual({ ...FREE_ENTITLEMENT, expiresAt: NOW.toISOString() });
});

it('the end of paid Pro keeps the start date of a used trial', () => {
  const { lifetimeTrialStartedAt } = TRIAL;
  const current = buildEntitlement({ lifetimeTrialStartedAt });

  const merged = mergeStoreEntitlement(current, FREE_ENTITLEMENT, NOW);

  expect(merged.lifetimeTrialStartedAt).toBe(lifetimeTrialStartedAt);
});

it('a later answer without Pro keeps the recorded end', () => {
  const ended = { ...FREE_ENTITLEMENT, expiresAt: '2027-01-10T00:00:00.000Z' };

  expect(mergeStoreEntitlement(ended, FREE_ENTITLEMENT, NOW)).toBe(ended);
});
