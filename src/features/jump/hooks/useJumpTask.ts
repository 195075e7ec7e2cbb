import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { TaskProps } from '../../../components/task/TaskDescriptor';
import type { AccelerometerSample } from '../../../models/AccelerometerSample';
import { createJumpDetector } from '../services/jumpDetector';
import { useJumpFeedback } from './useJumpFeedback';
import { useMotionSensor } from './useMotionSensor';

interface JumpTaskState {
  isRejectionVisible: boolean;
  hasSensorFailed: boolean;
  restartSensor: () => void;
}

export function useJumpTask({
  task: { difficulty, jumpGoal },
  jumpsCounted,
  onCount,
  onComplete,
}: TaskProps<'jump'>): JumpTaskState {
  const [detector] = useState(() => createJumpDetector(difficulty));
  const { isRejectionVisible, signalJump, signalRejection } =
    useJumpFeedback(jumpGoal);
  // Buffered samples can hold several jumps, which arrive before `jumpsCounted` updates.
  const jumpCountRef = useRef(jumpsCounted);

  function handleSample(sample: AccelerometerSample): void {
    if (jumpCountRef.current >= jumpGoal) {
      return;
    }
    const event = detector.processSample(sample);
    if (event === 'jump') {
      jumpCountRef.current += 1;
      onCount('jumpsCounted');
      signalJump(jumpCountRef.current);
    } else if (event === 'rejected') {
      onCount('rejectedMotions');
      signalRejection();
    }
  }

  const { hasSensorFailed, restartSensor } = useMotionSensor(handleSample);

  // An effect also completes a task whose app was killed just after the last jump.
  const isGoalReached = jumpsCounted >= jumpGoal;
  const completeTask = useEffectEvent(onComplete);
  useEffect(() => {
    if (isGoalReached) {
      completeTask();
    }
  }, [isGoalReached]);

  return { isRejectionVisible, hasSensorFailed, restartSensor };
}
