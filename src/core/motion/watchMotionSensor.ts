import type { AccelerometerSample } from '../../models/AccelerometerSample';
import type { Accelerometer } from '../platform/Accelerometer';
import type { Clock } from '../platform/Clock';
import type { Unsubscribe } from '../platform/Unsubscribe';

export const SENSOR_TIMEOUT_MS = 2000;

interface MotionListener {
  onSample: (sample: AccelerometerSample) => void;
  /** Called on a sensor error, and after each period of SENSOR_TIMEOUT_MS with no sample. */
  onFailure: () => void;
}

/** Stays subscribed after a failure, because a silent sensor can resume. */
export function watchMotionSensor(
  accelerometer: Accelerometer,
  clock: Clock,
  { onSample, onFailure }: MotionListener,
): Unsubscribe {
  let hasNewSample = false;
  let cancelTimer = clock.startTimer(checkForSamples, SENSOR_TIMEOUT_MS);

  function checkForSamples(): void {
    cancelTimer = clock.startTimer(checkForSamples, SENSOR_TIMEOUT_MS);
    if (!hasNewSample) {
      onFailure();
    }
    hasNewSample = false;
  }

  const unsubscribe = accelerometer.subscribe(sample => {
    hasNewSample = true;
    onSample(sample);
  }, onFailure);

  return () => {
    cancelTimer();
    unsubscribe();
  };
}
