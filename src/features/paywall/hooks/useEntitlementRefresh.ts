import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { refreshEntitlementAtom } from '../../../atoms/billingActions';
import { isStateLoadedAtom } from '../../../atoms/engine/storageAtoms';
import { useReportError } from '../../../hooks/useReportError';
import { useServices } from '../../../hooks/useServices';

/** Asks the store for the entitlement at launch and at each foreground. */
export function useEntitlementRefresh(): void {
  const { appLifecycle } = useServices();
  const isStateLoaded = useAtomValue(isStateLoadedAtom);
  const refreshEntitlement = useSetAtom(refreshEntitlementAtom);
  const reportError = useReportError();

  useEffect(() => {
    if (!isStateLoaded) {
      return;
    }
    refreshEntitlement().catch(reportError);
    return appLifecycle.subscribe(() => {
      if (appLifecycle.isInForeground()) {
        refreshEntitlement().catch(reportError);
      }
    });
  }, [appLifecycle, isStateLoaded, refreshEntitlement, reportError]);
}
