import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  openSubscriptionsPageAtom,
  restorePurchasesAtom,
} from '../../../atoms/billingActions';
import { snackbarAtom } from '../../../atoms/snackbarAtoms';
import { entitlementAtom, nowAtom } from '../../../atoms/stateAtoms';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { describeEntitlement } from '../../../core/entitlement/describeEntitlement';
import { useReportError } from '../../../hooks/useReportError';
import { useAppTheme } from '../../../theme/useAppTheme';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const reportError = useReportError();
  const showSnackbar = useSetAtom(snackbarAtom);
  const openSubscriptionsPage = useSetAtom(openSubscriptionsPageAtom);
  const restorePurchases = useSetAtom(restorePurchasesAtom);
  const [isRestoring, setIsRestoring] = useState(false);
  const entitlement = useAtomValue(entitlementAtom);
  const { planName, status } = describeEntitlement(
    entitlement,
    useAtomValue(nowAtom),
  );

  function handleRestore(): void {
    setIsRestoring(true);
    restorePurchases()
      .then(outcome => showSnackbar({ text: t(`paywall.outcomes.${outcome}`) }))
      .finally(() => setIsRestoring(false))
      .catch(reportError);
  }

  return (
    <SectionCard title={t('settings.subscription.title')} variant="rows">
      <ListRow
        icon="star-four-points-outline"
        title={planName}
        description={status}
        showChevron
        onPress={() => navigation.navigate('Paywall')}
      />

      <ListRow
        icon="credit-card-outline"
        title={t('paywall.manage')}
        onPress={() => {
          openSubscriptionsPage().catch(reportError);
        }}
      />
      <ListRow
        icon="restore"
        title={t('settings.subscription.restore')}
        disabled={isRestoring}
        trailing={
          isRestoring && (
            <ActivityIndicator
              aria-label={t('settings.subscription.restoring')}
              color={colors.primary}
            />
          )
        }
        onPress={handleRestore}
      />
    </SectionCard>
  );
}
