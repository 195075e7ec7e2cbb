import {
  createConstantSegment,
  createOscillationSegment,
  createRampSegment,
  type MotionSegment,
  sampleSegments,
} from '../../../../dev/motion/syntheticMotion';
import {
  createJumpDetector,
  type JumpEvent,
} from '../../../../src/features/jump/services/jumpDetector';
import type { AccelerometerSample } from '../../../../src/models/AccelerometerSample';
import type { Difficulty } from '../../../../src/models/Task';

export const REST = createConstantSegment(1, 2000);

export function buildCleanJump({
  freeFallG = 0.1,
  freeFallMs = 200,
  landingDelayMs = 0,
  landingG = 3,
} = {}) {
  return [
    createConstantSegment(freeFallG, freeFallMs),
    createConstantSegment(1, landingDelayMs),
    createConstantSegment(landingG, 60),
  ];
}

/** The arm pulls the phone down in flight, so the magnitude never stays below 0.35 g. */
export function buildHandHeldJump({
  pushG = 3.5,
  flightG = -0.5,
  flightMs = 200,
  landingG = 4,
  edgeMs = 120,
} = {}) {
  return [
    createRampSegment(1, pushG, 160),
    createRampSegment(pushG, flightG, edgeMs),
    createConstantSegment(flightG, flightMs),
    createRampSegment(flightG, landingG, edgeMs),
    createRampSegment(landingG, 1, 160),
  ];
}

export function buildOscillation({
  frequencyHz = 6,
  amplitudeG = 3,
  tiltDegrees = 0,
  durationMs = 4000,
} = {}) {
  return [
    createOscillationSegment({
      frequencyHz,
      amplitudeG,
      tiltDegrees,
      durationMs,
    }),
  ];
}

/** Samples `segments` with REST before and after them. */
export function sampleMotion(
  segments: readonly MotionSegment[],
  intervalMs = 20,
) {
  return sampleSegments([REST, ...segments, REST], 0, intervalMs);
}

export function findEventTimesMs(
  samples: AccelerometerSample[],
  event: JumpEvent,
  difficulty: Difficulty = 'balanced',
) {
  const detector = createJumpDetector(difficulty);
  return samples
    .filter(sample => detector.processSample(sample) === event)
    .map(sample => sample.timestampMs);
}

export function countJumps(
  samples: AccelerometerSample[],
  difficulty: Difficulty = 'balanced',
) {
  return findEventTimesMs(samples, 'jump', difficulty).length;
}
