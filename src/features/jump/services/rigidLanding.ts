import {
  type DifficultyThresholds,
  FREE_FALL_G,
  LANDING_WINDOW_MS,
  REST_G,
  UNLOADED_G,
} from './jumpThresholds';
import {
  getAccelerationAt,
  type LandingDetector,
  type MotionFrame,
  type MotionHistory,
} from './motionHistory';
import { getMagnitude } from './vector';

/** Time between FREE_FALL_G and UNLOADED_G over time in free fall. A pump eases in and out. */
const MAX_TRANSITION_RATIO = 0.25;
/** A shake passes through zero twice a cycle, and sparse samples can catch only those two instants. */
const MIN_FREE_FALL_FRAME_COUNT = 3;
const IMPACT_RISE_MS = 40;

function isImpact(
  frame: MotionFrame,
  history: MotionHistory,
  landingPeakG: number,
): boolean {
  const earlier = getAccelerationAt(history, frame.timeMs - IMPACT_RISE_MS);
  const riseG = frame.magnitudeG - getMagnitude(earlier);
  return frame.magnitudeG > landingPeakG && riseG > landingPeakG - REST_G;
}

/** Detects the jump of a phone that moves with the body: sharply bounded free fall, then an impact. */
export function createRigidLandingDetector({
  minFreeFallMs,
  landingPeakG,
}: DifficultyThresholds): LandingDetector {
  let freeFallMs = 0;
  let freeFallFrameCount = 0;
  let transitionMs = 0;
  let sustainedFall: { durationMs: number; endMs: number } | null = null;
  let landingDeadlineMs = -Infinity;

  return function detectLanding(frame, history): boolean {
    if (frame.magnitudeG < FREE_FALL_G) {
      freeFallMs += frame.durationMs;
      freeFallFrameCount += 1;
      if (
        freeFallMs >= minFreeFallMs &&
        freeFallFrameCount >= MIN_FREE_FALL_FRAME_COUNT
      ) {
        sustainedFall = { durationMs: freeFallMs, endMs: frame.timeMs };
      }
      return false;
    }
    freeFallMs = 0;
    freeFallFrameCount = 0;

    if (frame.magnitudeG < UNLOADED_G) {
      transitionMs += frame.durationMs;
      return false;
    }
    if (
      sustainedFall &&
      transitionMs <= MAX_TRANSITION_RATIO * sustainedFall.durationMs
    ) {
      landingDeadlineMs = sustainedFall.endMs + LANDING_WINDOW_MS;
    }
    sustainedFall = null;
    transitionMs = 0;

    return (
      frame.timeMs <= landingDeadlineMs &&
      isImpact(frame, history, landingPeakG)
    );
  };
}
