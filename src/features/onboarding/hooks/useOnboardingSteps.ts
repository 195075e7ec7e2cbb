import { useNavigation, useRoute } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { updateSettingsAtom } from '../../../atoms/settingsActions';
import { useBackButton } from '../../../hooks/useBackButton';
import { useReportError } from '../../../hooks/useReportError';

const STEPS = [
  'noSnooze',
  'tasks',
  'safety',
  'permissions',
  'practiceIntro',
  'practice',
] as const;

export interface StepControls {
  /** True when Settings opened the tutorial again. */
  isReplay: boolean;
  showNextStep: () => void;
  /** Null on the first step. */
  showPreviousStep: (() => void) | null;
  finishOnboarding: () => void;
}

export interface StepProps {
  controls: StepControls;
}

interface OnboardingSteps extends StepProps {
  step: (typeof STEPS)[number];
}

export function useOnboardingSteps(
  hasPermissionsStep: boolean,
): OnboardingSteps {
  const navigation = useNavigation();
  const isReplay = useRoute().name === 'Tutorial';
  const updateSettings = useSetAtom(updateSettingsAtom);
  const reportError = useReportError();
  const [stepIndex, setStepIndex] = useState(0);
  const steps = STEPS.filter(
    step => step !== 'permissions' || hasPermissionsStep,
  );

  function finishOnboarding(): void {
    if (isReplay) {
      navigation.goBack();
    } else {
      updateSettings({ tutorialDone: true }).catch(reportError);
    }
  }

  const controls: StepControls = {
    isReplay,
    showNextStep: () => setStepIndex(stepIndex + 1),
    showPreviousStep: stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null,
    finishOnboarding,
  };
  useBackButton(controls.showPreviousStep);

  return { step: steps[stepIndex], controls };
}
