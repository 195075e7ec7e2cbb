import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useState } from 'react';

import {
  deviceStatusAtom,
  isInForegroundAtom,
} from '../../atoms/deviceStatusAtoms';
import type { CameraViewProps } from '../../core/platform/Camera';
import { useServices } from '../../hooks/useServices';
import { useIsScreenFocused } from './useIsScreenFocused';

/** A camera that another app holds reports no error. It only fails to start. */
const START_TIMEOUT_MS = 10_000;

export type CameraProblem = 'requestable' | 'denied' | 'unavailable' | 'failed';

export interface CameraState {
  /** While set, render `CameraProblemScreen` instead of the camera view. */
  problem: CameraProblem | null;
  isRunning: boolean;
  hasTorch: boolean;
  viewProps: CameraViewProps;
  toggleTorch: () => void;
  clearFailure: () => void;
}

export function useCameraState(): CameraState {
  const { clock, logger } = useServices();
  const permission = useAtomValue(deviceStatusAtom).permissions.camera;
  const isInForeground = useAtomValue(isInForegroundAtom);
  const isActive = useIsScreenFocused() && isInForeground;
  const [failure, setFailure] = useState<CameraProblem | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const problem = permission === 'granted' ? failure : permission;

  const onStart = useCallback<CameraViewProps['onStart']>(capabilities => {
    setHasTorch(capabilities.hasTorch);
    setIsRunning(true);
  }, []);
  const onStop = useCallback(() => setIsRunning(false), []);
  const onUnavailable = useCallback(() => setFailure('unavailable'), []);
  const onError = useCallback(
    (error: unknown) => {
      logger.logError('The camera failed', error);
      setIsRunning(false);
      setFailure('failed');
    },
    [logger],
  );

  // Each return to the screen retries, because the user may have closed another camera app.
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive !== wasActive) {
    setWasActive(isActive);
    setFailure(null);
  }

  const isStarting = isActive && problem === null && !isRunning;
  useEffect(() => {
    if (isStarting) {
      return clock.startTimer(
        () => onError(new Error(`No start event in ${START_TIMEOUT_MS} ms`)),
        START_TIMEOUT_MS,
      );
    }
  }, [clock, isStarting, onError]);

  return {
    problem,
    isRunning,
    hasTorch,
    viewProps: { isActive, isTorchOn, onStart, onStop, onUnavailable, onError },
    toggleTorch: () => setIsTorchOn(isOn => !isOn),
    clearFailure: () => setFailure(null),
  };
}
