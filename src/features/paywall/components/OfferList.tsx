import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { NoticeBanner } from '../../../components/NoticeBanner';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import type { OfferSelection } from '../hooks/useOffers';
import { OfferCard } from './OfferCard';

interface OfferListProps {
  selection: OfferSelection;
  disabled: boolean;
}

export function OfferList({
  selection,
  disabled,
}: OfferListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { status, offers, selectedOffer, selectPlan, reloadPlans } = selection;

  if (status === 'loading') {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
          {t('paywall.loadingPlans')}
        </Text>
      </View>
    );
  }
  if (status === 'failed') {
    return (
      <NoticeBanner
        icon="cloud-off-outline"
        title={t('paywall.loadFailedTitle')}
        body={t('paywall.loadFailedBody')}
        action={{ label: t('common.retry'), onPress: reloadPlans }}
      />
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.plansLabel')}
      style={styles.list}
    >
      {offers.map(offer => (
        <OfferCard
          key={offer.planId}
          offer={offer}
          isSelected={offer.planId === selectedOffer?.planId}
          disabled={disabled}
          onPress={() => selectPlan(offer.planId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  list: { gap: spacing.sm },
});
