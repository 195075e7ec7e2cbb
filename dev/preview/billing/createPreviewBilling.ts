import type { Clock } from '../../../src/core/platform/Clock';
import { entitlementSchema } from '../../../src/models/Entitlement';
import { FakeBillingService } from '../../billing/FakeBillingService';
import { PREVIEW_KEYS } from '../storageKeys';

/** A fake store that keeps its entitlement over a reload. */
export function createPreviewBilling(clock: Clock): FakeBillingService {
  const billing = new FakeBillingService(clock);
  const storedJson = localStorage.getItem(PREVIEW_KEYS.storeEntitlement);
  if (storedJson !== null) {
    billing.entitlement = entitlementSchema.parse(JSON.parse(storedJson));
  }
  billing.onEntitlementChange = entitlement =>
    localStorage.setItem(
      PREVIEW_KEYS.storeEntitlement,
      JSON.stringify(entitlement),
    );
  return billing;
}
