import type { AccelerometerSample } from '../../../models/AccelerometerSample';
import type { Difficulty } from '../../../models/Task';
import { createCushionedLandingDetector } from './cushionedLanding';
import { createGravityEstimator } from './gravityEstimator';
import { COOLDOWN_MS, DIFFICULTY_THRESHOLDS } from './jumpThresholds';
import {
  appendFrame,
  type LandingDetector,
  type MotionFrame,
  type MotionHistory,
} from './motionHistory';
import { createRigidLandingDetector } from './rigidLanding';
import { createSampleClock } from './sampleClock';
import { getMagnitude, getProjection } from './vector';

/** Beyond the range of a phone's accelerometer. */
const MAX_VALID_G = 100;
const VIGOROUS_MOTION_G = 1.6;
/** Longer than a jump from the start of its take-off push to its landing. */
const REJECTION_DELAY_MS = 1200;
/** Vigorous motion this soon after a counted landing is part of that landing. */
const LANDING_RECOVERY_MS = 600;

export type JumpEvent = 'jump' | 'rejected';

export interface JumpDetector {
  /**
   * Takes x, y and z in g, gravity included. Returns 'jump' at a landing, and 'rejected' once
   * vigorous motion has brought no jump for REJECTION_DELAY_MS.
   */
  processSample(sample: AccelerometerSample): JumpEvent | null;
}

function createLandingDetectors(difficulty: Difficulty): LandingDetector[] {
  const thresholds = DIFFICULTY_THRESHOLDS[difficulty];
  return [
    createRigidLandingDetector(thresholds),
    createCushionedLandingDetector(thresholds),
  ];
}

/** docs/jump-detection.md explains the method and gives its measured accuracy. */
export function createJumpDetector(difficulty: Difficulty): JumpDetector {
  const clock = createSampleClock();
  const gravityEstimator = createGravityEstimator();
  let landingDetectors = createLandingDetectors(difficulty);
  let history: MotionHistory = [];
  let lastJumpMs = -Infinity;
  let rejectionDueMs: number | null = null;

  function detectJump(frame: MotionFrame): boolean {
    history = appendFrame(history, frame);
    if (
      !landingDetectors.some(detectLanding => detectLanding(frame, history))
    ) {
      return false;
    }
    // A flight lands once, whichever detector reported it and even during the cooldown.
    landingDetectors = createLandingDetectors(difficulty);
    return frame.timeMs - lastJumpMs >= COOLDOWN_MS;
  }

  function classifyFrame(frame: MotionFrame): JumpEvent | null {
    if (detectJump(frame)) {
      lastJumpMs = frame.timeMs;
      rejectionDueMs = null;
      return 'jump';
    }
    if (rejectionDueMs !== null && frame.timeMs >= rejectionDueMs) {
      rejectionDueMs = null;
      return 'rejected';
    }
    const isRecovering = frame.timeMs - lastJumpMs < LANDING_RECOVERY_MS;
    if (frame.magnitudeG > VIGOROUS_MOTION_G && !isRecovering) {
      rejectionDueMs ??= frame.timeMs + REJECTION_DELAY_MS;
    }
    return null;
  }

  function processSample({
    timestampMs,
    x,
    y,
    z,
  }: AccelerometerSample): JumpEvent | null {
    const acceleration = { x, y, z };
    const magnitudeG = getMagnitude(acceleration);
    if (Number.isNaN(magnitudeG) || magnitudeG > MAX_VALID_G) {
      return null;
    }
    const timing = clock.advanceTime(timestampMs);
    if (timing === null) {
      return null;
    }

    const { timeMs, durationMs, isContinuous } = timing;
    if (!isContinuous) {
      history = [];
      landingDetectors = createLandingDetectors(difficulty);
    }
    const gravity = gravityEstimator.updateGravity(acceleration, durationMs);
    const verticalG = getProjection(acceleration, gravity);
    return classifyFrame({
      timeMs,
      durationMs,
      acceleration,
      magnitudeG,
      verticalG,
    });
  }

  return { processSample };
}
