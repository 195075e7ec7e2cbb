import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../../components/PillButton';
import type { StepProps } from '../../hooks/useOnboardingSteps';
import { JumperIllustration } from '../illustrations/JumperIllustration';
import { StepLayout } from '../StepLayout';
import { PRACTICE_TASK } from './PracticeStep';

export function PracticeIntroStep({ controls }: StepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <StepLayout
      controls={controls}
      scene={{ sky: 'dawn', sunAltitudeRatio: -0.05, sunRadiusRatio: 0.144 }}
      illustration={<JumperIllustration />}
      title={t('onboarding.practice.title', {
        jumpGoal: PRACTICE_TASK.jumpGoal,
      })}
      body={t('onboarding.practice.body')}
      footer={
        <>
          <PillButton
            variant="accent"
            label={t('onboarding.practice.start')}
            onPress={controls.showNextStep}
          />
          <PillButton
            variant="plain"
            size="small"
            label={t('onboarding.skip')}
            onPress={controls.finishOnboarding}
          />
        </>
      }
    />
  );
}
