import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StepProps } from '../../hooks/useOnboardingSteps';
import { CardLayout } from '../CardLayout';

export function NoSnoozeStep({ controls }: StepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <CardLayout
      cardNumber={1}
      controls={controls}
      scene={{
        sky: 'dawn',
        sunAltitudeRatio: 0.44,
        sunRadiusRatio: 0.164,
        hasMotionLines: true,
      }}
      title={t('onboarding.noSnooze.title')}
      body={t('onboarding.noSnooze.body')}
    />
  );
}
