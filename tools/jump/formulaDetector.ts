import type {
  JumpDetector,
  JumpEvent,
} from '../../src/features/jump/services/jumpDetector';
import {
  COOLDOWN_MS,
  DIFFICULTY_THRESHOLDS,
  FREE_FALL_G,
  LANDING_WINDOW_MS,
} from '../../src/features/jump/services/jumpThresholds';
import { getMagnitude } from '../../src/features/jump/services/vector';
import type { AccelerometerSample } from '../../src/models/AccelerometerSample';
import type { Difficulty } from '../../src/models/Task';

/** The evaluation's baseline: free fall, then a peak, both judged by magnitude alone. */
export function createFormulaDetector(difficulty: Difficulty): JumpDetector {
  const { minFreeFallMs, landingPeakG } = DIFFICULTY_THRESHOLDS[difficulty];
  let freeFallStartMs: number | null = null;
  let landingDeadlineMs = -Infinity;
  let cooldownEndMs = -Infinity;

  function processSample(sample: AccelerometerSample): JumpEvent | null {
    const { timestampMs } = sample;
    const magnitudeG = getMagnitude(sample);
    if (
      freeFallStartMs === null ||
      magnitudeG >= FREE_FALL_G ||
      timestampMs < cooldownEndMs
    ) {
      freeFallStartMs = timestampMs;
    }
    if (timestampMs - freeFallStartMs >= minFreeFallMs) {
      landingDeadlineMs = timestampMs + LANDING_WINDOW_MS;
    }
    if (magnitudeG > landingPeakG && timestampMs <= landingDeadlineMs) {
      landingDeadlineMs = -Infinity;
      cooldownEndMs = timestampMs + COOLDOWN_MS;
      return 'jump';
    }
    return null;
  }

  return { processSample };
}
