import { SAMPLE_INTERVAL_MS } from '../../dev/motion/syntheticMotion';
import type { Accelerometer } from '../../src/core/platform/Accelerometer';
import type { Unsubscribe } from '../../src/core/platform/Unsubscribe';
import type { AccelerometerSample } from '../../src/models/AccelerometerSample';
import { Emitter } from './Emitter';

/** A sample that is timed from the previous one, so that any motion can follow any other. */
export interface RelativeSample extends Omit<
  AccelerometerSample,
  'timestampMs'
> {
  intervalMs: number;
}

export const REST_SAMPLE: RelativeSample = {
  intervalMs: SAMPLE_INTERVAL_MS,
  x: 0,
  y: 0,
  z: 1,
};

export function toRelativeSamples(
  samples: AccelerometerSample[],
): RelativeSample[] {
  return samples.map(({ timestampMs, ...acceleration }, index) => ({
    ...acceleration,
    intervalMs:
      index === 0
        ? SAMPLE_INTERVAL_MS
        : timestampMs - samples[index - 1].timestampMs,
  }));
}

export class FakeAccelerometer implements Accelerometer {
  state: 'working' | 'silent' | 'missing' = 'working';
  private readonly samples = new Emitter<AccelerometerSample>();
  private timestampMs = 0;

  get subscriberCount(): number {
    return this.samples.listenerCount;
  }

  /** A working sensor answers with one sample of a phone at rest. */
  subscribe(
    onSample: (sample: AccelerometerSample) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe {
    queueMicrotask(() => {
      if (this.state === 'missing') {
        onError(new Error('The accelerometer is not available'));
      }
      this.emitSample(REST_SAMPLE);
    });
    return this.samples.subscribe(onSample);
  }

  emitSample({ intervalMs, ...acceleration }: RelativeSample): void {
    this.timestampMs += intervalMs;
    if (this.state === 'working') {
      this.samples.emit({ ...acceleration, timestampMs: this.timestampMs });
    }
  }

  /** Delivers a recording at once, with its timestamps shifted to follow the previous sample. */
  emitSamples(samples: AccelerometerSample[]): void {
    toRelativeSamples(samples).forEach(sample => this.emitSample(sample));
  }
}
