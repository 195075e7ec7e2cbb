import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { isInForegroundAtom } from '../atoms/deviceStatusAtoms';
import {
  checkMotionSensorAtom,
  needsMotionSensorAtom,
} from '../atoms/readinessAtoms';
import { useReportError } from './useReportError';

/** Probes the motion sensor on mount and on each foreground, if an enabled alarm needs it. */
export function useMotionSensorCheck(): void {
  const needsMotionSensor = useAtomValue(needsMotionSensorAtom);
  const isInForeground = useAtomValue(isInForegroundAtom);
  const checkMotionSensor = useSetAtom(checkMotionSensorAtom);
  const reportError = useReportError();

  useEffect(() => {
    if (needsMotionSensor && isInForeground) {
      checkMotionSensor().catch(reportError);
    }
  }, [checkMotionSensor, isInForeground, needsMotionSensor, reportError]);
}
