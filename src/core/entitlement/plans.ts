import type { Plan } from '../platform/BillingService';

/** The plans at their US list prices. */
export const LIST_PRICE_PLANS: Plan[] = [
  { id: 'yearly', price: '$19.99', trialDays: 7 },
  { id: 'monthly', price: '$3.99', trialDays: 7 },
  { id: 'lifetime', price: '$39.99', trialDays: 0 },
];
