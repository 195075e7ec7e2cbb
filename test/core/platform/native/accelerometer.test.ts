import type { SensorData } from 'react-native-sensors';

import type * as AccelerometerModule from '../../../../src/core/platform/native/accelerometer';
import {
  createEmitterMethods,
  flushPromises,
  type PlatformName,
  PLATFORMS,
  resetNativeRuntime,
} from './resetNativeRuntime';

function setUpAccelerometer(platform: PlatformName) {
  const sensor = { intervalMs: 0, runningIntervalMs: null as number | null };
  const nativeModule = {
    ...createEmitterMethods(),
    isAvailable: jest.fn().mockResolvedValue(true),
    setUpdateInterval: (intervalMs: number) => {
      sensor.intervalMs = intervalMs;
    },
    startUpdates: () => {
      sensor.runningIntervalMs = sensor.intervalMs;
    },
    stopUpdates: () => {
      sensor.runningIntervalMs = null;
    },
  };
  const { DeviceEventEmitter } = resetNativeRuntime(platform, {
    RNSensorsAccelerometer: nativeModule,
  });
  const {
    accelerometer,
  }: typeof AccelerometerModule = require('../../../../src/core/platform/native/accelerometer');

  function addSubscriber() {
    const onSample = jest.fn();
    const onError = jest.fn();
    return {
      onSample,
      onError,
      unsubscribe: accelerometer.subscribe(onSample, onError),
    };
  }

  async function emitReading(overrides: Partial<SensorData> = {}) {
    await flushPromises();
    if (sensor.runningIntervalMs !== null) {
      DeviceEventEmitter.emit('RNSensorsAccelerometer', {
        x: 0,
        y: 0,
        z: 1,
        timestamp: 1000,
        ...overrides,
      });
    }
  }

  return { sensor, nativeModule, addSubscriber, emitReading };
}

it.each([
  ['ios', { x: 0.5, y: -1, z: 2 }],
  ['android', { x: 4.903325, y: -9.80665, z: 19.6133 }],
] as const)('delivers a reading of %s in g', async (platform, reading) => {
  const { addSubscriber, emitReading } = setUpAccelerometer(platform);
  const { onSample } = addSubscriber();

  await emitReading({ ...reading, timestamp: 1234 });

  expect(onSample).toHaveBeenCalledWith({
    timestampMs: 1234,
    x: 0.5,
    y: -1,
    z: 2,
  });
});

describe.each(PLATFORMS)('the accelerometer on %s', platform => {
  it('starts the sensor at 50 Hz', async () => {
    const { sensor, addSubscriber } = setUpAccelerometer(platform);

    addSubscriber();
    await flushPromises();

    expect(sensor.runningIntervalMs).toBe(20);
  });

  it('stops the sensor when the last subscriber leaves', async () => {
    const { sensor, addSubscriber, emitReading } = setUpAccelerometer(platform);
    const subscribers = [addSubscriber(), addSubscriber()];
    await emitReading();

    subscribers.forEach(({ unsubscribe }) => unsubscribe());

    expect(sensor.runningIntervalMs).toBeNull();
  });

  it('keeps delivering to one subscriber after another leaves', async () => {
    const { addSubscriber, emitReading } = setUpAccelerometer(platform);
    const first = addSubscriber();
    const second = addSubscriber();
    await emitReading();

    first.unsubscribe();
    await emitReading();

    expect(first.onSample).toHaveBeenCalledTimes(1);
    expect(second.onSample).toHaveBeenCalledTimes(2);
  });

  // Depends on the react-native-sensors patch in patches/.
  it('leaves the sensor off after an immediate unsubscribe', async () => {
    const { sensor, addSubscriber, emitReading } = setUpAccelerometer(platform);
    const { onSample, unsubscribe } = addSubscriber();

    unsubscribe();
    await emitReading();

    expect(sensor.runningIntervalMs).toBeNull();
    expect(onSample).not.toHaveBeenCalled();
  });

  it('delivers each reading once after an immediate resubscription', async () => {
    const { addSubscriber, emitReading } = setUpAccelerometer(platform);
    addSubscriber().unsubscribe();
    const { onSample } = addSubscriber();

    await emitReading();
    await emitReading();

    expect(onSample).toHaveBeenCalledTimes(2);
  });

  it('restarts the sensor for a later subscriber', async () => {
    const { addSubscriber, emitReading } = setUpAccelerometer(platform);
    const first = addSubscriber();
    await emitReading();
    first.unsubscribe();

    const { onSample } = addSubscriber();
    await emitReading();

    expect(onSample).toHaveBeenCalledTimes(1);
  });

  it('reports a missing sensor to current and later subscribers', async () => {
    const { nativeModule, addSubscriber } = setUpAccelerometer(platform);
    nativeModule.isAvailable.mockRejectedValue(new Error('no sensor'));

    const first = addSubscriber();
    await flushPromises();
    const second = addSubscriber();

    expect(first.onError).toHaveBeenCalledTimes(1);
    expect(second.onError).toHaveBeenCalledTimes(1);
  });

  it('reports no error after unsubscribing', async () => {
    const { nativeModule, addSubscriber } = setUpAccelerometer(platform);
    nativeModule.isAvailable.mockRejectedValue(new Error('no sensor'));
    const { onError, unsubscribe } = addSubscriber();

    unsubscribe();
    await flushPromises();

    expect(onError).not.toHaveBeenCalled();
  });
});
