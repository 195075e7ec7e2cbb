import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from '../../models/Entitlement';

export const LIFETIME_TRIAL_DAYS = 7;

export function canStartLifetimeTrial(entitlement: Entitlement): boolean {
  return entitlement.lifetimeTrialStartedAt === null && !entitlement.pro;
}

export function createLifetimeTrial(now: Date): Entitlement {
  // Elapsed time, because calendar days are shorter or longer at a daylight-saving change.
  const end = addMilliseconds(now, LIFETIME_TRIAL_DAYS * millisecondsInDay);
  return {
    pro: true,
    source: 'localTrial',
    expiresAt: end.toISOString(),
    willRenew: false,
    lifetimeTrialStartedAt: now.toISOString(),
  };
}
