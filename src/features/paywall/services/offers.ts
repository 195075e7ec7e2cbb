import {
  canStartLifetimeTrial,
  LIFETIME_TRIAL_DAYS,
} from '../../../core/entitlement/lifetimeTrial';
import { i18n } from '../../../core/i18n/i18n';
import type { Plan, PlanId } from '../../../core/platform/BillingService';
import type { Entitlement } from '../../../models/Entitlement';

/** A plan in words, with the trial that this user can still take. */
export interface Offer {
  planId: PlanId;
  name: string;
  price: string;
  caption: string;
  actionLabel: string;
  terms: string;
}

export function createOffer(plan: Plan, entitlement: Entitlement): Offer {
  const { id, price } = plan;
  const trialDays =
    id === 'lifetime' && canStartLifetimeTrial(entitlement)
      ? LIFETIME_TRIAL_DAYS
      : plan.trialDays;
  const hasTrial = trialDays > 0;
  const text = i18n.t(`paywall.plans.${id}`, {
    returnObjects: true,
    price,
    trialDays,
  });

  return {
    planId: id,
    name: text.name,
    price: text.price,
    caption: hasTrial ? text.trial : text.billing,
    actionLabel: hasTrial ? text.startTrial : text.buy,
    terms: hasTrial ? text.trialTerms : text.terms,
  };
}

/** The Lifetime trial needs no store, so it stays on offer when the plans fail to load. */
export function createOfflineOffer(entitlement: Entitlement): Offer | null {
  return canStartLifetimeTrial(entitlement)
    ? createOffer({ id: 'lifetime', price: '', trialDays: 0 }, entitlement)
    : null;
}
