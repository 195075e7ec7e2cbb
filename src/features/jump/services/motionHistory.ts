import { interpolateVector, type Vector } from './vector';

/** Long enough to hold the take-off push when a flight starts. */
const HISTORY_MS = 300;

export interface MotionFrame {
  timeMs: number;
  durationMs: number;
  acceleration: Vector;
  magnitudeG: number;
  /** Projection on gravity: 1 at rest, 0 in free fall, negative when pulled down. */
  verticalG: number;
}

/** The most recent frames, oldest first. */
export type MotionHistory = readonly MotionFrame[];

/** Receives every frame, as the newest entry of `history`, and returns true at a landing. */
export type LandingDetector = (
  frame: MotionFrame,
  history: MotionHistory,
) => boolean;

export function appendFrame(
  history: MotionHistory,
  frame: MotionFrame,
): MotionHistory {
  return history
    .filter(({ timeMs }) => frame.timeMs - timeMs <= HISTORY_MS)
    .concat(frame);
}

/**
 * Interpolates between frames, so that the result does not depend on the sample rate.
 * `timeMs` must not be later than the newest frame.
 */
export function getAccelerationAt(
  history: MotionHistory,
  timeMs: number,
): Vector {
  const nextIndex = history.findIndex(frame => frame.timeMs >= timeMs);
  const next = history[nextIndex];
  if (nextIndex === 0) {
    return next.acceleration;
  }
  const previous = history[nextIndex - 1];
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return interpolateVector(previous.acceleration, next.acceleration, fraction);
}
