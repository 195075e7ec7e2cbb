import type { Unsubscribe } from '../../../src/core/platform/Unsubscribe';
import type { AccelerometerSample } from '../../../src/models/AccelerometerSample';
import { Emitter } from '../../../test/fakes/Emitter';
import {
  type FakeAccelerometer,
  type RelativeSample,
  REST_SAMPLE,
  toRelativeSamples,
} from '../../../test/fakes/FakeAccelerometer';
import { SAMPLE_INTERVAL_MS } from '../../motion/syntheticMotion';

interface QueuedSample {
  motionName: string;
  sample: RelativeSample;
}

/** Feeds queued motions to the accelerometer in real time, and rest samples while the queue is empty. */
export class MotionPlayer {
  private readonly accelerometer: FakeAccelerometer;
  private readonly changes = new Emitter();
  private queue: QueuedSample[] = [];
  private undeliveredMs = 0;

  subscribe = this.changes.subscribe;

  constructor(accelerometer: FakeAccelerometer) {
    this.accelerometer = accelerometer;
  }

  getMotionName = (): string | undefined => this.queue.at(0)?.motionName;

  enqueueMotion(motionName: string, samples: AccelerometerSample[]): void {
    this.queue = this.queue.concat(
      toRelativeSamples(samples).map(sample => ({ motionName, sample })),
    );
    this.changes.emit();
  }

  clearQueue(): void {
    this.queue = [];
    this.changes.emit();
  }

  /** `playbackRate` changes how soon samples are delivered, not their timestamps. */
  startPlayback(playbackRate: number): Unsubscribe {
    // Browsers delay timers, so each tick measures the time that has passed.
    let previousTickMs = performance.now();
    const intervalId = setInterval(() => {
      const tickMs = performance.now();
      this.deliverSamples((tickMs - previousTickMs) * playbackRate);
      previousTickMs = tickMs;
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }

  private deliverSamples(elapsedMs: number): void {
    if (this.queue.length === 0) {
      this.undeliveredMs = 0;
      this.accelerometer.emitSample(REST_SAMPLE);
      return;
    }

    this.undeliveredMs += elapsedMs;
    while (
      this.queue.length > 0 &&
      this.queue[0].sample.intervalMs <= this.undeliveredMs
    ) {
      const [{ sample }] = this.queue.splice(0, 1);
      this.undeliveredMs -= sample.intervalMs;
      this.accelerometer.emitSample(sample);
    }
    this.changes.emit();
  }
}
