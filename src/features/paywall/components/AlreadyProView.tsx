import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { openSubscriptionsPageAtom } from '../../../atoms/billingActions';
import { entitlementAtom, nowAtom } from '../../../atoms/stateAtoms';
import { AppIcon } from '../../../components/AppIcon';
import { PillButton } from '../../../components/PillButton';
import { SectionCard } from '../../../components/SectionCard';
import { isSubscription } from '../../../core/entitlement/access';
import { describeEntitlement } from '../../../core/entitlement/describeEntitlement';
import { useReportError } from '../../../hooks/useReportError';
import { spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';
import { PaywallLayout } from './PaywallLayout';

export function AlreadyProView(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const reportError = useReportError();
  const openSubscriptionsPage = useSetAtom(openSubscriptionsPageAtom);
  const entitlement = useAtomValue(entitlementAtom);
  const description = describeEntitlement(entitlement, useAtomValue(nowAtom));

  return (
    <PaywallLayout
      footer={
        <PillButton
          label={t('common.done')}
          variant="accent"
          onPress={navigation.goBack}
        />
      }
    >
      <SectionCard contentStyle={styles.card}>
        <AppIcon name="check-decagram" size={44} color={colors.accent} />
        <Text
          variant="headlineSmall"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={styles.text}
        >
          {t('paywall.alreadyPro')}
        </Text>
        <Text
          variant="bodyLarge"
          style={[styles.text, { color: colors.onSurfaceVariant }]}
        >
          {t('paywall.currentPlan', { ...description })}
        </Text>
      </SectionCard>
      {isSubscription(entitlement) && (
        <PillButton
          label={t('paywall.manage')}
          variant="text"
          size="small"
          onPress={() => {
            openSubscriptionsPage().catch(reportError);
          }}
        />
      )}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  text: { textAlign: 'center' },
});
