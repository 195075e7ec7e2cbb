import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { entitlementAtom } from '../../../atoms/stateAtoms';
import { DarkThemeScope } from '../../../components/DarkThemeScope';
import { getProEnd } from '../../../core/entitlement/access';
import { AlreadyProView } from '../components/AlreadyProView';
import { UpgradeView } from '../components/UpgradeView';
import { useCheckout } from '../hooks/useCheckout';

export function PaywallScreen(): ReactElement {
  const entitlement = useAtomValue(entitlementAtom);
  // A purchase unmounts UpgradeView, so the checkout's state lives here.
  const checkout = useCheckout();
  // A trial or a cancelled subscription still has a plan to buy.
  const hasOpenEndedPro = entitlement.pro && getProEnd(entitlement) === null;

  return (
    <DarkThemeScope>
      {hasOpenEndedPro ? (
        <AlreadyProView />
      ) : (
        <UpgradeView checkout={checkout} />
      )}
    </DarkThemeScope>
  );
}
