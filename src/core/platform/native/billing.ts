import { Platform } from 'react-native';

import { FREE_ENTITLEMENT } from '../../../models/Entitlement';
import { LIST_PRICE_PLANS } from '../../entitlement/plans';
import { BillingError, type BillingService } from '../BillingService';

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('unavailable', 'This build has no store integration');
}

/** Lists the plans and sells nothing. A store integration replaces this file. */
export const billing: BillingService = {
  subscriptionsUrl:
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  getPlans: async () => LIST_PRICE_PLANS,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => FREE_ENTITLEMENT,
};
