import type { ReactElement } from 'react';

import { NoSnoozeStep } from '../components/steps/NoSnoozeStep';
import { PermissionsStep } from '../components/steps/PermissionsStep';
import { PracticeIntroStep } from '../components/steps/PracticeIntroStep';
import { PracticeStep } from '../components/steps/PracticeStep';
import { SafetyStep } from '../components/steps/SafetyStep';
import { TasksStep } from '../components/steps/TasksStep';
import { useOnboardingSteps } from '../hooks/useOnboardingSteps';
import { useRequestablePermissions } from '../hooks/useRequestablePermissions';

export function OnboardingScreen(): ReactElement {
  const permissions = useRequestablePermissions();
  const { step, controls } = useOnboardingSteps(permissions.length > 0);

  switch (step) {
    case 'noSnooze':
      return <NoSnoozeStep controls={controls} />;
    case 'tasks':
      return <TasksStep controls={controls} />;
    case 'safety':
      return <SafetyStep controls={controls} />;
    case 'permissions':
      return <PermissionsStep controls={controls} permissions={permissions} />;
    case 'practiceIntro':
      return <PracticeIntroStep controls={controls} />;
    case 'practice':
      return <PracticeStep controls={controls} />;
  }
}
