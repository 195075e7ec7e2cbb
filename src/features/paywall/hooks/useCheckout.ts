import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type BillingOutcome,
  choosePlanAtom,
  restorePurchasesAtom,
} from '../../../atoms/billingActions';
import { snackbarAtom } from '../../../atoms/snackbarAtoms';
import type { PlanId } from '../../../core/platform/BillingService';
import { useReportError } from '../../../hooks/useReportError';

type Operation = 'purchase' | 'restore';

export interface Checkout {
  pendingOperation: Operation | null;
  /** The outcome of the last operation, if it did not grant Pro. */
  unsuccessfulOutcome: BillingOutcome | null;
  choosePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
}

const UPGRADE_OUTCOMES: BillingOutcome[] = [
  'trialStarted',
  'purchased',
  'restored',
];

/** Runs a purchase or a restore, and closes the screen once one grants Pro. */
export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportError = useReportError();
  const showSnackbar = useSetAtom(snackbarAtom);
  const choosePlan = useSetAtom(choosePlanAtom);
  const restorePurchases = useSetAtom(restorePurchasesAtom);
  const [pendingOperation, setPendingOperation] = useState<Operation | null>(
    null,
  );
  const [unsuccessfulOutcome, setUnsuccessfulOutcome] =
    useState<BillingOutcome | null>(null);
  const [hasUpgraded, setHasUpgraded] = useState(false);

  // As an effect, it cannot close another screen if the user left before the store answered.
  useEffect(() => {
    if (hasUpgraded) {
      navigation.goBack();
    }
  }, [hasUpgraded, navigation]);

  function handleOutcome(outcome: BillingOutcome): void {
    if (UPGRADE_OUTCOMES.includes(outcome)) {
      showSnackbar({ text: t(`paywall.outcomes.${outcome}`) });
      setHasUpgraded(true);
    } else {
      setUnsuccessfulOutcome(outcome);
    }
  }

  function trackOperation(
    operation: Operation,
    result: Promise<BillingOutcome>,
  ): void {
    setPendingOperation(operation);
    setUnsuccessfulOutcome(null);
    result
      .then(handleOutcome)
      .finally(() => setPendingOperation(null))
      .catch(reportError);
  }

  return {
    pendingOperation,
    unsuccessfulOutcome,
    choosePlan: planId => trackOperation('purchase', choosePlan(planId)),
    restorePurchases: () => trackOperation('restore', restorePurchases()),
  };
}
