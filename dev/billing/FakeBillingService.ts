import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { expireEntitlement } from '../../src/core/entitlement/access';
import { LIST_PRICE_PLANS } from '../../src/core/entitlement/plans';
import {
  BillingError,
  type BillingService,
  type Plan,
  type PlanId,
} from '../../src/core/platform/BillingService';
import type { Clock } from '../../src/core/platform/Clock';
import {
  type Entitlement,
  FREE_ENTITLEMENT,
} from '../../src/models/Entitlement';

export type PurchaseOutcome =
  'success' | 'cancelled' | 'pending' | 'unavailable' | 'failed';

function addBillingPeriod(start: Date, source: Entitlement['source']): Date {
  return addMonths(start, source === 'yearly' ? 12 : 1);
}

/** Renews or ends a subscription whose period has elapsed. */
function advanceSubscription(entitlement: Entitlement, now: Date): Entitlement {
  const { expiresAt, source, willRenew } = entitlement;
  if (!willRenew || expiresAt === null) {
    return expireEntitlement(entitlement, now);
  }
  let periodEnd = new Date(expiresAt);
  while (periodEnd <= now) {
    periodEnd = addBillingPeriod(periodEnd, source);
  }
  return { ...entitlement, expiresAt: periodEnd.toISOString() };
}

/** An app store that charges nothing, for tests, the preview and debug builds. */
export class FakeBillingService implements BillingService {
  readonly subscriptionsUrl = 'https://apps.apple.com/account/subscriptions';
  /** What the store reports. */
  entitlement = FREE_ENTITLEMENT;
  purchaseOutcome: PurchaseOutcome = 'success';
  /** Plans still load offline, as they do from a store's cache. */
  isOffline = false;
  canLoadPlans = true;
  /** The delay of every answer, on `clock`. */
  latencyMs = 0;
  /** Called after a purchase, a cancelled renewal or `endPro`. */
  onEntitlementChange: (entitlement: Entitlement) => void = () => {};

  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getPlans(): Promise<Plan[]> {
    await this.waitForLatency();
    if (!this.canLoadPlans) {
      throw new BillingError('unavailable', 'canLoadPlans is false');
    }
    return this.getOfferedPlans();
  }

  async purchase(planId: PlanId): Promise<Entitlement> {
    const entitlement = await this.getEntitlement();
    const message = `purchaseOutcome is ${this.purchaseOutcome}`;
    switch (this.purchaseOutcome) {
      case 'success':
        this.setEntitlement(this.createPurchase(planId));
        return this.entitlement;
      case 'pending':
        return { ...entitlement, pro: false };
      case 'failed':
        throw new Error(message);
      default:
        throw new BillingError(this.purchaseOutcome, message);
    }
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.waitForLatency();
    if (this.isOffline) {
      throw new BillingError('offline', 'No connection, try again');
    }
    return advanceSubscription(this.entitlement, this.clock.getNow());
  }

  /** Pro lasts until the end of the current period. */
  cancelRenewal(): void {
    this.setEntitlement({
      ...advanceSubscription(this.entitlement, this.clock.getNow()),
      willRenew: false,
    });
  }

  /** Ends Pro at once, as a refund does. */
  endPro(): void {
    this.setEntitlement({
      ...FREE_ENTITLEMENT,
      expiresAt: this.clock.getNow().toISOString(),
    });
  }

  /** A store grants its free trial to first-time subscribers only. */
  private getOfferedPlans(): Plan[] {
    return this.entitlement.expiresAt === null
      ? LIST_PRICE_PLANS
      : LIST_PRICE_PLANS.map(plan => ({ ...plan, trialDays: 0 }));
  }

  private createPurchase(planId: PlanId): Entitlement {
    const purchase = { ...FREE_ENTITLEMENT, pro: true, source: planId };
    if (planId === 'lifetime') {
      return purchase;
    }
    const now = this.clock.getNow();
    const plan = this.getOfferedPlans().find(({ id }) => id === planId);
    const periodEnd = plan?.trialDays
      ? addDays(now, plan.trialDays)
      : addBillingPeriod(now, planId);
    return { ...purchase, expiresAt: periodEnd.toISOString(), willRenew: true };
  }

  private setEntitlement(entitlement: Entitlement): void {
    this.entitlement = entitlement;
    this.onEntitlementChange(entitlement);
  }

  private async waitForLatency(): Promise<void> {
    if (this.latencyMs > 0) {
      await new Promise<void>(resolve =>
        this.clock.startTimer(resolve, this.latencyMs),
      );
    }
  }
}
