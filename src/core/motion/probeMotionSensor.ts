import type { Accelerometer } from '../platform/Accelerometer';
import type { Clock } from '../platform/Clock';
import type { Unsubscribe } from '../platform/Unsubscribe';
import { watchMotionSensor } from './watchMotionSensor';

/** Resolves to whether the sensor delivers a sample within SENSOR_TIMEOUT_MS. */
export function probeMotionSensor(
  accelerometer: Accelerometer,
  clock: Clock,
): Promise<boolean> {
  let unsubscribe: Unsubscribe | undefined;
  return new Promise<boolean>(resolve => {
    unsubscribe = watchMotionSensor(accelerometer, clock, {
      onSample: () => resolve(true),
      onFailure: () => resolve(false),
    });
  }).finally(() => unsubscribe?.());
}
