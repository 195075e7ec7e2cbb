import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { PillButton } from '../../../components/PillButton';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import type { Checkout } from '../hooks/useCheckout';
import type { Offer } from '../services/offers';

interface CheckoutPanelProps {
  offer: Offer;
  checkout: Checkout;
}

export function CheckoutPanel({
  offer,
  checkout: { pendingOperation, choosePlan },
}: CheckoutPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const termsStyle = [styles.terms, { color: colors.onSurfaceVariant }];

  return (
    <View style={styles.panel}>
      <PillButton
        label={offer.actionLabel}
        variant="accent"
        loading={pendingOperation === 'purchase'}
        disabled={pendingOperation === 'restore'}
        onPress={() => choosePlan(offer.planId)}
      />
      <View>
        <Text variant="bodyMedium" style={termsStyle}>
          {offer.terms}
        </Text>
        <Text variant="bodyMedium" style={termsStyle}>
          {t('paywall.alwaysFree')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  terms: { textAlign: 'center' },
});
