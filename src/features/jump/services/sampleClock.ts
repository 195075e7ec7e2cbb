const NOMINAL_INTERVAL_MS = 20;
/** Allows for one dropped sample, and is shorter than every free-fall minimum. */
const MAX_SAMPLE_DURATION_MS = 50;
const MAX_CONTINUOUS_INTERVAL_MS = 100;

export interface SampleTiming {
  /** Monotonic time, unaffected by changes to the device clock. */
  timeMs: number;
  /** The time that this sample covers. */
  durationMs: number;
  /** False for the first sample, and after a long gap or a clock step. */
  isContinuous: boolean;
}

interface SampleClock {
  /** Returns null for a duplicate, out-of-order or non-finite timestamp. */
  advanceTime(timestampMs: number): SampleTiming | null;
}

export function createSampleClock(): SampleClock {
  let previousTimestampMs = -Infinity;
  let timeMs = 0;

  function advanceTime(timestampMs: number): SampleTiming | null {
    const intervalMs = timestampMs - previousTimestampMs;
    const isContinuous = Math.abs(intervalMs) <= MAX_CONTINUOUS_INTERVAL_MS;
    if (!Number.isFinite(timestampMs) || (isContinuous && intervalMs <= 0)) {
      return null;
    }

    const elapsedMs = isContinuous ? intervalMs : NOMINAL_INTERVAL_MS;
    previousTimestampMs = timestampMs;
    timeMs += elapsedMs;
    const durationMs =
      elapsedMs <= MAX_SAMPLE_DURATION_MS ? elapsedMs : NOMINAL_INTERVAL_MS;
    return { timeMs, durationMs, isContinuous };
  }

  return { advanceTime };
}
