import { useEffect, useEffectEvent, useState } from 'react';

import { watchMotionSensor } from '../../../core/motion/watchMotionSensor';
import { useServices } from '../../../hooks/useServices';
import type { AccelerometerSample } from '../../../models/AccelerometerSample';

interface MotionSensor {
  hasSensorFailed: boolean;
  restartSensor: () => void;
}

/** Passes each sample to `onSample` without rendering. */
export function useMotionSensor(
  onSample: (sample: AccelerometerSample) => void,
): MotionSensor {
  const { accelerometer, clock } = useServices();
  const [hasSensorFailed, setHasSensorFailed] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  const handleSample = useEffectEvent((sample: AccelerometerSample): void => {
    if (hasSensorFailed) {
      setHasSensorFailed(false);
    }
    onSample(sample);
  });

  useEffect(
    () =>
      watchMotionSensor(accelerometer, clock, {
        onSample: sample => handleSample(sample),
        onFailure: () => setHasSensorFailed(true),
      }),
    [accelerometer, clock, restartCount],
  );

  function restartSensor(): void {
    setHasSensorFailed(false);
    setRestartCount(count => count + 1);
  }

  return { hasSensorFailed, restartSensor };
}
