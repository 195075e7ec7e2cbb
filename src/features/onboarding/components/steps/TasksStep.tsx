import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StepProps } from '../../hooks/useOnboardingSteps';
import { CardLayout } from '../CardLayout';
import { TasksIllustration } from '../illustrations/TasksIllustration';

export function TasksStep({ controls }: StepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <CardLayout
      cardNumber={2}
      controls={controls}
      scene={{ sky: 'dawn', sunAltitudeRatio: 0, sunRadiusRatio: 0.144 }}
      illustration={<TasksIllustration />}
      title={t('onboarding.tasks.title')}
      body={t('onboarding.tasks.body')}
    />
  );
}
