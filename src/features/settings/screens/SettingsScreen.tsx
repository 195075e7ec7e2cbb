import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../../components/BackHeader';
import { Screen } from '../../../components/Screen';
import { AccountSection } from '../components/AccountSection';
import { AlarmsSection } from '../components/AlarmsSection';
import { AppSection } from '../components/AppSection';
import { SubscriptionSection } from '../components/SubscriptionSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<BackHeader title={t('common.settings')} />}>
      <AccountSection />
      <SubscriptionSection />
      <AlarmsSection />
      <AppSection />
    </Screen>
  );
}
