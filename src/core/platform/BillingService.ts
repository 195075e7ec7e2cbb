import type { Entitlement } from '../../models/Entitlement';

export type PlanId = 'monthly' | 'yearly' | 'lifetime';

export interface Plan {
  id: PlanId;
  /** Formatted for the user's storefront. */
  price: string;
  /** The store's free trial. 0 if there is none. */
  trialDays: number;
}

export type BillingErrorCode = 'cancelled' | 'offline' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The app store's view of Pro. It knows nothing of the local Lifetime trial. */
export interface BillingService {
  /** The store's page for changing or cancelling a subscription. */
  readonly subscriptionsUrl: string;
  /** In display order. The first plan is the default choice. */
  getPlans(): Promise<Plan[]>;
  /** Resolves without Pro while the payment awaits approval. */
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
