import {
  canStartLifetimeTrial,
  createLifetimeTrial,
} from '../../../src/core/entitlement/lifetimeTrial';
import { FREE_ENTITLEMENT } from '../../../src/models/Entitlement';
import { buildEntitlement } from '../../support/builders';

it.each([
  ['2027-01-14T21:42:00.000Z', '2027-01-21T21:42:00.000Z'],
  ['2027-03-25T21:00:00.000Z', '2027-04-01T21:00:00.000Z'],
  ['2027-10-28T21:00:00.000Z', '2027-11-04T21:00:00.000Z'],
])('a trial from %s lasts 168 hours', (start, expectedEnd) => {
  expect(createLifetimeTrial(new Date(start)).expiresAt).toBe(expectedEnd);
});

it.each([
  ['a new install', FREE_ENTITLEMENT, true],
  ['a paid entitlement', buildEntitlement({ source: 'monthly' }), false],
  [
    'a used trial',
    { ...FREE_ENTITLEMENT, lifetimeTrialStartedAt: '2026-12-01T00:00:00.000Z' },
    false,
  ],
])('trial availability for %s', (_name, entitlement, expected) => {
  expect(canStartLifetimeTrial(entitlement)).toBe(expected);
});
