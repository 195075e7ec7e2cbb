import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  checkMotionSensorAtom,
  isMotionSensorWorkingAtom,
} from '../../../atoms/readinessAtoms';
import { snackbarAtom } from '../../../atoms/snackbarAtoms';
import { isProAtom } from '../../../atoms/stateAtoms';
import { getTaskError } from '../../../core/alarm/draftRules';
import type { AlarmDraft } from '../../../models/AlarmDraft';
import type { TaskType } from '../../../models/Task';

interface DraftValidation {
  /** Appears after a failed validation, and disappears with its cause. */
  taskErrorMessage: string | null;
  /** Resolves to whether this phone can complete the draft's task. */
  validateDraft: () => Promise<boolean>;
}

export function useDraftValidation(draft: AlarmDraft): DraftValidation {
  const { t } = useTranslation();
  const taskError = getTaskError(draft, useAtomValue(isProAtom));
  const isMotionSensorWorking = useAtomValue(isMotionSensorWorkingAtom);
  const checkMotionSensor = useSetAtom(checkMotionSensorAtom);
  const showSnackbar = useSetAtom(snackbarAtom);
  const [invalidTaskType, setInvalidTaskType] = useState<TaskType | null>(null);
  const isJumpTask = draft.taskType === 'jump';

  async function validateDraft(): Promise<boolean> {
    const isValid = isJumpTask ? await checkMotionSensor() : taskError === null;
    setInvalidTaskType(isValid ? null : draft.taskType);
    if (!isValid) {
      // The inline error can be outside the viewport.
      showSnackbar({ text: t('editor.errors.checkTask') });
    }
    return isValid;
  }

  function getErrorMessage(): string | null {
    if (invalidTaskType !== draft.taskType) {
      return null;
    }
    if (isJumpTask && !isMotionSensorWorking) {
      return t('editor.errors.motionSensorUnavailable');
    }
    return taskError && t(`errors.${taskError}`);
  }

  return { taskErrorMessage: getErrorMessage(), validateDraft };
}
