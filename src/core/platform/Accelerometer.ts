import type { AccelerometerSample } from '../../models/AccelerometerSample';
import type { Unsubscribe } from './Unsubscribe';

export interface Accelerometer {
  /** Delivers samples at 50 Hz, or calls `onError` if the sensor is unavailable. */
  subscribe(
    onSample: (sample: AccelerometerSample) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
}
