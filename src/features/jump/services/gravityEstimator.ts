import { REST_G } from './jumpThresholds';
import { getMagnitude, interpolateVector, type Vector } from './vector';

/** Spans about two jumps, over which the acceleration averages to gravity. */
const MOTION_TIME_CONSTANT_MS = 1000;
/** A resting phone measures gravity directly, so a turn between jumps is followed at once. */
const REST_TIME_CONSTANT_MS = 100;
const REST_TOLERANCE_G = 0.2;
const MIN_REST_MS = 200;

interface GravityEstimator {
  /** Returns a vector along gravity in the phone's axes; only its direction is meaningful. */
  updateGravity(acceleration: Vector, durationMs: number): Vector;
}

export function createGravityEstimator(): GravityEstimator {
  let gravity: Vector = { x: 0, y: 0, z: 0 };
  let restMs = 0;

  function updateGravity(acceleration: Vector, durationMs: number): Vector {
    const deviationG = Math.abs(getMagnitude(acceleration) - REST_G);
    restMs = deviationG < REST_TOLERANCE_G ? restMs + durationMs : 0;
    const timeConstantMs =
      restMs >= MIN_REST_MS ? REST_TIME_CONSTANT_MS : MOTION_TIME_CONSTANT_MS;
    gravity = interpolateVector(
      gravity,
      acceleration,
      durationMs / timeConstantMs,
    );
    return gravity;
  }

  return { updateGravity };
}
