import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { entitlementAtom, nowAtom } from '../../../atoms/stateAtoms';
import { PillButton } from '../../../components/PillButton';
import { StatusPill } from '../../../components/StatusPill';
import { describeEntitlement } from '../../../core/entitlement/describeEntitlement';
import { skyColors } from '../../../theme/sky';
import { spacing } from '../../../theme/spacing';
import type { Checkout } from '../hooks/useCheckout';
import { useOffers } from '../hooks/useOffers';
import { CheckoutPanel } from './CheckoutPanel';
import { OfferList } from './OfferList';
import { OutcomeMessage } from './OutcomeMessage';
import { PaywallLayout } from './PaywallLayout';

/** With large text the checkout exceeds this fraction of the window, and scrolls with the plans. */
const MAX_FIXED_CHECKOUT_RATIO = 0.25;

interface UpgradeViewProps {
  checkout: Checkout;
}

export function UpgradeView({ checkout }: UpgradeViewProps): ReactElement {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const [checkoutHeight, setCheckoutHeight] = useState(0);
  const entitlement = useAtomValue(entitlementAtom);
  const description = describeEntitlement(entitlement, useAtomValue(nowAtom));
  const selection = useOffers();
  const { pendingOperation, unsuccessfulOutcome, restorePurchases } = checkout;

  const isCheckoutFixed =
    checkoutHeight <= windowHeight * MAX_FIXED_CHECKOUT_RATIO;
  const checkoutPanel = selection.selectedOffer && (
    <View
      onLayout={event => setCheckoutHeight(event.nativeEvent.layout.height)}
    >
      <CheckoutPanel offer={selection.selectedOffer} checkout={checkout} />
    </View>
  );

  return (
    <PaywallLayout
      headerAction={
        <PillButton
          label={t('paywall.restore')}
          variant="plain"
          size="small"
          loading={pendingOperation === 'restore'}
          disabled={pendingOperation === 'purchase'}
          onPress={restorePurchases}
          style={styles.restoreButton}
        />
      }
      footer={
        <>
          {unsuccessfulOutcome && (
            <OutcomeMessage outcome={unsuccessfulOutcome} />
          )}
          {isCheckoutFixed && checkoutPanel}
        </>
      }
    >
      {entitlement.pro && (
        <StatusPill
          icon="timer-sand"
          label={t('paywall.currentPlan', { ...description })}
        />
      )}
      <OfferList selection={selection} disabled={pendingOperation !== null} />
      {!isCheckoutFixed && checkoutPanel}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  restoreButton: {
    paddingHorizontal: spacing.lg,
    backgroundColor: skyColors.darkOverlay,
  },
});
