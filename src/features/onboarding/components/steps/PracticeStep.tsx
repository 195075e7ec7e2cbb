import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskPractice } from '../../../../components/task/TaskPractice';
import { DEFAULT_JUMP_TASK, type Task } from '../../../../models/Task';
import type { StepProps } from '../../hooks/useOnboardingSteps';

export const PRACTICE_TASK: Task<'jump'> = {
  ...DEFAULT_JUMP_TASK,
  jumpGoal: 3,
};

export function PracticeStep({
  controls: { isReplay, finishOnboarding },
}: StepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TaskPractice
      task={PRACTICE_TASK}
      exitAction={{ label: t('onboarding.skip'), onPress: finishOnboarding }}
      success={{
        title: t('onboarding.practice.successTitle'),
        body: t('onboarding.practice.successBody'),
        action: {
          label: t(isReplay ? 'common.done' : 'onboarding.practice.finish'),
          onPress: finishOnboarding,
        },
      }}
    />
  );
}
