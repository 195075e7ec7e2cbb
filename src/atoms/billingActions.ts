import isEqual from 'fast-deep-equal';
import { atom } from 'jotai';

import { isProAt } from '../core/entitlement/access';
import {
  canStartLifetimeTrial,
  createLifetimeTrial,
} from '../core/entitlement/lifetimeTrial';
import { mergeStoreEntitlement } from '../core/entitlement/mergeStoreEntitlement';
import {
  BillingError,
  type BillingErrorCode,
  type PlanId,
} from '../core/platform/BillingService';
import type { Entitlement } from '../models/Entitlement';
import { changeStateAtom } from './engine/changeStateAtom';
import { servicesAtom } from './servicesAtom';
import { entitlementAtom } from './stateAtoms';

/** The user sees the translation `paywall.outcomes.<outcome>`. */
export type BillingOutcome =
  | 'trialStarted'
  | 'purchased'
  | 'pending'
  | 'restored'
  | 'nothingToRestore'
  | 'failed'
  | BillingErrorCode;

interface StoreTransaction {
  sendRequest: () => Promise<Entitlement>;
  outcomeWithPro: BillingOutcome;
  outcomeWithoutPro: BillingOutcome;
}

/** Increases with each refresh and purchase, so that a slow refresh cannot overwrite a newer answer. */
const storeSequenceAtom = atom(0);

const saveStoreEntitlementAtom = atom(
  null,
  (_get, set, reported: Entitlement): Promise<void> =>
    set(changeStateAtom, ({ entitlement }, now) => ({
      entitlement: mergeStoreEntitlement(entitlement, reported, now),
    })),
);

/** Can only add Pro. Rejects only if the entitlement cannot be saved. */
const runStoreTransactionAtom = atom(
  null,
  async (get, set, transaction: StoreTransaction): Promise<BillingOutcome> => {
    const { clock, logger } = get(servicesAtom);
    let reported: Entitlement;
    try {
      reported = await transaction.sendRequest();
    } catch (error) {
      if (error instanceof BillingError) {
        return error.code;
      }
      logger.logError('Failed to complete a store transaction', error);
      return 'failed';
    }
    if (!isProAt(reported, clock.getNow())) {
      return transaction.outcomeWithoutPro;
    }
    set(storeSequenceAtom, sequence => sequence + 1);
    await set(saveStoreEntitlementAtom, reported);
    return transaction.outcomeWithPro;
  },
);

/** Starts the local trial on the first choice of Lifetime, and buys the plan otherwise. */
export const choosePlanAtom = atom(
  null,
  async (get, set, planId: PlanId): Promise<BillingOutcome> => {
    if (planId === 'lifetime' && canStartLifetimeTrial(get(entitlementAtom))) {
      // A refresh can store a paid entitlement before this change runs.
      await set(changeStateAtom, ({ entitlement }, now) =>
        canStartLifetimeTrial(entitlement)
          ? { entitlement: createLifetimeTrial(now) }
          : {},
      );
      return 'trialStarted';
    }
    return set(runStoreTransactionAtom, {
      sendRequest: () => get(servicesAtom).billing.purchase(planId),
      outcomeWithPro: 'purchased',
      outcomeWithoutPro: 'pending',
    });
  },
);

export const restorePurchasesAtom = atom(
  null,
  (get, set): Promise<BillingOutcome> =>
    set(runStoreTransactionAtom, {
      sendRequest: () => get(servicesAtom).billing.restore(),
      outcomeWithPro: 'restored',
      outcomeWithoutPro: 'nothingToRestore',
    }),
);

/** Merges the store's answer. It never rejects: a failure keeps the stored entitlement. */
export const refreshEntitlementAtom = atom(
  null,
  async (get, set): Promise<void> => {
    const { billing, clock, logger } = get(servicesAtom);
    const sequence = get(storeSequenceAtom) + 1;
    set(storeSequenceAtom, sequence);
    try {
      const reported = await billing.getEntitlement();
      const current = get(entitlementAtom);
      const merged = mergeStoreEntitlement(current, reported, clock.getNow());
      if (sequence === get(storeSequenceAtom) && !isEqual(merged, current)) {
        await set(saveStoreEntitlementAtom, reported);
      }
    } catch (error) {
      if (!(error instanceof BillingError)) {
        logger.logError('Failed to refresh the entitlement', error);
      }
    }
  },
);

export const openSubscriptionsPageAtom = atom(
  null,
  async (get): Promise<void> => {
    const { billing, linking } = get(servicesAtom);
    await linking.openURL(billing.subscriptionsUrl);
  },
);
