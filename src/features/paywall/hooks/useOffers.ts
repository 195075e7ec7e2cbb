import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { entitlementAtom } from '../../../atoms/stateAtoms';
import type { Plan, PlanId } from '../../../core/platform/BillingService';
import { useServices } from '../../../hooks/useServices';
import {
  createOffer,
  createOfflineOffer,
  type Offer,
} from '../services/offers';

export interface OfferSelection {
  status: 'loading' | 'loaded' | 'failed';
  offers: Offer[];
  selectedOffer: Offer | null;
  selectPlan: (planId: PlanId) => void;
  reloadPlans: () => void;
}

export function useOffers(): OfferSelection {
  const { billing } = useServices();
  const entitlement = useAtomValue(entitlementAtom);
  const [status, setStatus] = useState<OfferSelection['status']>('loading');
  const [plans, setPlans] = useState<Plan[]>([]);
  const [selectedPlanId, selectPlan] = useState<PlanId>();

  useEffect(() => {
    if (status !== 'loading') {
      return;
    }
    billing
      .getPlans()
      .then(loadedPlans => {
        setPlans(loadedPlans);
        selectPlan(loadedPlans.at(0)?.id);
        setStatus(loadedPlans.length > 0 ? 'loaded' : 'failed');
      })
      .catch(() => setStatus('failed'));
  }, [billing, status]);

  const offers = plans.map(plan => createOffer(plan, entitlement));
  const selectedOffer =
    status === 'failed'
      ? createOfflineOffer(entitlement)
      : (offers.find(({ planId }) => planId === selectedPlanId) ?? null);

  return {
    status,
    offers,
    selectedOffer,
    selectPlan,
    reloadPlans: () => setStatus('loading'),
  };
}
