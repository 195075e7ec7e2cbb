import type { AccelerometerSample } from '../../../models/AccelerometerSample';
import type { Difficulty } from '../../../models/Task';

export type JumpEvent = 'jump' | 'rejected';

export interface JumpDetector {
  /** Takes x, y and z in g, gravity included. */
  processSample(sample: AccelerometerSample): JumpEvent | null;
}

const THRESHOLDS = {
  forgiving: { minFreeFallMs: 60, landingPeakG: 1.6, minRiseG: 0.7 },
  balanced: { minFreeFallMs: 90, landingPeakG: 2.0, minRiseG: 0.9 },
  strict: { minFreeFallMs: 120, landingPeakG: 2.4, minRiseG: 1.1 },
};
const FREE_FALL_G = 0.35;
const VIGOROUS_G = 1.6;
const ARM_MOTION_MARGIN_MS = 80;
const LANDING_WINDOW_MS = 600;
const COOLDOWN_MS = 250;
const REJECTION_DELAY_MS = 1000;
const GRAVITY_TIME_CONSTANT_MS = 1000;
const MAX_INTERVAL_MS = 40;

export function createJumpDetector(difficulty: Difficulty): JumpDetector {
  const { minFreeFallMs, landingPeakG, minRiseG } = THRESHOLDS[difficulty];
  const gravity = { x: 0, y: 0, z: 0 };
  let previousTimestampMs = -Infinity;
  let recentVerticalG = [1, 1];
  let nowMs = 0;
  let freeFallMs = 0;
  let flightMs = 0;
  let flightEndMs = -Infinity;
  let landingMs = -Infinity;
  let rejectionDueMs = Infinity;

  function processSample(sample: AccelerometerSample): JumpEvent | null {
    const { timestampMs, x, y, z } = sample;
    const intervalMs = Math.min(
      Math.abs(timestampMs - previousTimestampMs),
      MAX_INTERVAL_MS,
    );
    previousTimestampMs = timestampMs;
    nowMs += intervalMs;

    const weight = intervalMs / GRAVITY_TIME_CONSTANT_MS;
    gravity.x += weight * (x - gravity.x);
    gravity.y += weight * (y - gravity.y);
    gravity.z += weight * (z - gravity.z);
    const magnitudeG = Math.hypot(x, y, z);
    const verticalG =
      (x * gravity.x + y * gravity.y + z * gravity.z) /
      Math.hypot(gravity.x, gravity.y, gravity.z);
    const riseG = verticalG - Math.min(...recentVerticalG);
    recentVerticalG = [...recentVerticalG.slice(1), verticalG];

    freeFallMs = magnitudeG < FREE_FALL_G ? freeFallMs + intervalMs : 0;
    flightMs = verticalG < FREE_FALL_G ? flightMs + intervalMs : 0;
    if (
      freeFallMs >= minFreeFallMs ||
      flightMs >= minFreeFallMs + ARM_MOTION_MARGIN_MS
    ) {
      flightEndMs = nowMs;
    }

    if (nowMs - landingMs < COOLDOWN_MS) {
      return null;
    }
    if (
      magnitudeG > landingPeakG &&
      riseG >= minRiseG &&
      nowMs - flightEndMs <= LANDING_WINDOW_MS
    ) {
      flightEndMs = -Infinity;
      landingMs = nowMs;
      rejectionDueMs = Infinity;
      return 'jump';
    }
    if (nowMs >= rejectionDueMs) {
      rejectionDueMs = Infinity;
      return 'rejected';
    }
    if (magnitudeG > VIGOROUS_G) {
      rejectionDueMs = Math.min(rejectionDueMs, nowMs + REJECTION_DELAY_MS);
    }
    return null;
  }

  return { processSample };
}
