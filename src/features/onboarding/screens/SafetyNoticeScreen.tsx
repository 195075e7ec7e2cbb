import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import { ExplanationRow } from '../components/ExplanationRow';
import { SAFETY_WARNINGS } from '../services/safetyWarnings';

export function SafetyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('onboarding.safety.screenTitle')}
          leadingAction={{
            icon: 'arrow-left',
            label: t('common.back'),
            onPress: goBack,
          }}
        />
      }
    >
      <SectionCard>
        {SAFETY_WARNINGS.map(({ id, icon }) => (
          <ExplanationRow
            key={id}
            icon={icon}
            title={t(`onboarding.safety.warnings.${id}.title`)}
            body={t(`onboarding.safety.warnings.${id}.body`)}
          />
        ))}
      </SectionCard>
    </Screen>
  );
}
