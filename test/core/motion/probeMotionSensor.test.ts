import { probeMotionSensor } from '../../../src/core/motion/probeMotionSensor';
import { SENSOR_TIMEOUT_MS } from '../../../src/core/motion/watchMotionSensor';
import { FakeAccelerometer, REST_SAMPLE } from '../../fakes/FakeAccelerometer';
import { FakeClock } from '../../fakes/FakeClock';
import { flushPromises } from '../../support/flushPromises';

function startProbe(state: FakeAccelerometer['state']) {
  const accelerometer = new FakeAccelerometer();
  const clock = new FakeClock(new Date(0));
  accelerometer.state = state;
  return {
    accelerometer,
    clock,
    result: probeMotionSensor(accelerometer, clock),
  };
}

describe('probeMotionSensor', () => {
  it('resolves to true at the first sample', async () => {
    await expect(startProbe('working').result).resolves.toBe(true);
  });

  it('resolves to false at once for a missing sensor', async () => {
    await expect(startProbe('missing').result).resolves.toBe(false);
  });

  it('resolves to false when a silent sensor times out', async () => {
    const { clock, result } = startProbe('silent');

    clock.setNow(new Date(SENSOR_TIMEOUT_MS));

    await expect(result).resolves.toBe(false);
  });

  it('accepts a sample just before the timeout', async () => {
    const { accelerometer, clock, result } = startProbe('silent');
    clock.setNow(new Date(SENSOR_TIMEOUT_MS - 1));

    accelerometer.state = 'working';
    accelerometer.emitSample(REST_SAMPLE);

    await expect(result).resolves.toBe(true);
  });

  it.each(['working', 'silent', 'missing'] as const)(
    'unsubscribes from a %s sensor',
    async state => {
      const { accelerometer, clock, result } = startProbe(state);
      await flushPromises();

      clock.setNow(new Date(SENSOR_TIMEOUT_MS));
      await result;

      expect(accelerometer.subscriberCount).toBe(0);
    },
  );
});
