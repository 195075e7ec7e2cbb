import { Platform } from 'react-native';
import {
  accelerometer as sensor,
  type SensorData,
  SensorTypes,
  setUpdateIntervalForType,
} from 'react-native-sensors';

import type { AccelerometerSample } from '../../../models/AccelerometerSample';
import type { Accelerometer } from '../Accelerometer';

const SAMPLE_INTERVAL_MS = 20;
/** In m/s². */
const STANDARD_GRAVITY = 9.80665;

function convertReading({
  timestamp,
  x,
  y,
  z,
}: SensorData): AccelerometerSample {
  // Android reports m/s² and iOS reports g.
  const unitsPerG = Platform.OS === 'android' ? STANDARD_GRAVITY : 1;
  return {
    timestampMs: timestamp,
    x: x / unitsPerG,
    y: y / unitsPerG,
    z: z / unitsPerG,
  };
}

export const accelerometer: Accelerometer = {
  subscribe(onSample, onError) {
    // Android reads the interval only when the sensor starts.
    setUpdateIntervalForType(SensorTypes.accelerometer, SAMPLE_INTERVAL_MS);
    const subscription = sensor.subscribe({
      next: reading => onSample(convertReading(reading)),
      error: onError,
    });
    return () => subscription.unsubscribe();
  },
};
