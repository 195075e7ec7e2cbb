import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../../components/BackHeader';
import { Screen } from '../../../components/Screen';
import { SectionCard } from '../../../components/SectionCard';
import { ExplanationRow } from '../components/ExplanationRow';
import { SAFETY_WARNINGS } from '../services/safetyWarnings';

export function SafetyNoticeScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<BackHeader title={t('onboarding.safety.screenTitle')} />}>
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
