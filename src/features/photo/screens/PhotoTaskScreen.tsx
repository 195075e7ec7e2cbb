import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskProps } from '../../../components/task/TaskDescriptor';
import { TaskView } from '../../../components/task/TaskView';
import { DEFAULT_JUMP_TASK } from '../../../models/Task';
import { ComparisonCamera } from '../components/ComparisonCamera';
import type { ComparisonResult } from '../services/comparisonResult';

/**
 * After this many failures of the model or the reference file, no capture is
 * likely to stop the alarm, so jumps may. Camera problems never count, because
 * the user can cause those.
 */
const MAX_COMPARISON_FAILURE_COUNT = 2;

export function PhotoTaskScreen(props: TaskProps<'photo'>): ReactElement {
  const { task, jumpsCounted, onCount, onComplete, exitAction } = props;
  const { t } = useTranslation();
  const [failureCount, setFailureCount] = useState(0);
  const [isJumpFallback, setIsJumpFallback] = useState(jumpsCounted > 0);
  // A practice run that ended with jumps would report that the photo works.
  const isPractice = exitAction !== undefined;
  const canFallBack =
    !isPractice && failureCount >= MAX_COMPARISON_FAILURE_COUNT;
  const fallbackAction = {
    label: t('photo.task.jumpInstead', {
      jumpGoal: DEFAULT_JUMP_TASK.jumpGoal,
    }),
    onPress: () => setIsJumpFallback(true),
  };

  function handleResult({ status }: ComparisonResult): void {
    onCount('attempts');
    if (status === 'match') {
      onComplete();
    } else if (status === 'mismatch') {
      setFailureCount(0);
    } else if (status === 'comparisonFailed') {
      setFailureCount(count => count + 1);
    }
  }

  if (isJumpFallback) {
    return <TaskView {...props} task={DEFAULT_JUMP_TASK} />;
  }
  return (
    <ComparisonCamera
      photo={task.photo}
      caption={t('photo.task.promptCaption')}
      prompt={task.photo.hint ?? t('photo.task.generalPrompt')}
      exitAction={exitAction}
      extraAction={canFallBack ? fallbackAction : undefined}
      onResult={handleResult}
    />
  );
}
