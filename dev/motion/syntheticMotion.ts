import type { AccelerometerSample } from '../../src/models/AccelerometerSample';

export const SAMPLE_INTERVAL_MS = 20;

type Acceleration = Omit<AccelerometerSample, 'timestampMs'>;

/** A stretch of motion of a phone that lies face up, so that gravity is +z. */
export interface MotionSegment {
  durationMs: number;
  getAcceleration(elapsedMs: number): Acceleration;
}

interface Oscillation {
  durationMs: number;
  frequencyHz: number;
  amplitudeG: number;
  /** Angle between the axis of motion and the vertical. */
  tiltDegrees: number;
}

export function createConstantSegment(
  verticalG: number,
  durationMs: number,
): MotionSegment {
  return { durationMs, getAcceleration: () => ({ x: 0, y: 0, z: verticalG }) };
}

/** Eases the vertical acceleration from `fromG` to `toG` along half a cosine. */
export function createRampSegment(
  fromG: number,
  toG: number,
  durationMs: number,
): MotionSegment {
  return {
    durationMs,
    getAcceleration(elapsedMs): Acceleration {
      const progress = (1 - Math.cos((Math.PI * elapsedMs) / durationMs)) / 2;
      return { x: 0, y: 0, z: fromG + (toG - fromG) * progress };
    },
  };
}

export function createOscillationSegment({
  durationMs,
  frequencyHz,
  amplitudeG,
  tiltDegrees,
}: Oscillation): MotionSegment {
  const tiltRadians = (tiltDegrees * Math.PI) / 180;
  return {
    durationMs,
    getAcceleration(elapsedMs): Acceleration {
      const phase = (2 * Math.PI * frequencyHz * elapsedMs) / 1000;
      const offsetG = amplitudeG * Math.sin(phase);
      return {
        x: offsetG * Math.sin(tiltRadians),
        y: 0,
        z: 1 + offsetG * Math.cos(tiltRadians),
      };
    },
  };
}

/** One second: stand, crouch, push off, fly, land and recover. */
export const JUMP_SEGMENTS: readonly MotionSegment[] = [
  createConstantSegment(1, 60),
  createRampSegment(1, 0.6, 100),
  createRampSegment(0.6, 2.5, 160),
  createRampSegment(2.5, 0.05, 100),
  createConstantSegment(0.05, 280),
  createRampSegment(0.05, 4, 80),
  createRampSegment(4, 0.8, 140),
  createRampSegment(0.8, 1, 80),
];

/**
 * Samples consecutive segments. Each sample covers the interval that precedes it, so the first
 * timestamp is `startMs + intervalMs` and the last one is the `startMs` of the next motion.
 */
export function sampleSegments(
  segments: readonly MotionSegment[],
  startMs = 0,
  intervalMs = SAMPLE_INTERVAL_MS,
): AccelerometerSample[] {
  const samples: AccelerometerSample[] = [];
  let segmentStartMs = startMs;
  let timestampMs = startMs + intervalMs;
  for (const segment of segments) {
    const segmentEndMs = segmentStartMs + segment.durationMs;
    for (; timestampMs <= segmentEndMs; timestampMs += intervalMs) {
      samples.push({
        timestampMs,
        ...segment.getAcceleration(timestampMs - segmentStartMs),
      });
    }
    segmentStartMs = segmentEndMs;
  }
  return samples;
}

export function createRestSamples(
  startMs = 0,
  durationMs = 1000,
): AccelerometerSample[] {
  return sampleSegments([createConstantSegment(1, durationMs)], startMs);
}

/** One jump, one second long, that counts at every difficulty. */
export function createJumpSamples(startMs = 0): AccelerometerSample[] {
  return sampleSegments(JUMP_SEGMENTS, startMs);
}

/** A vigorous two-second shake that is rejected at every difficulty. */
export function createShakeSamples(startMs = 0): AccelerometerSample[] {
  const shake = createOscillationSegment({
    durationMs: 2000,
    frequencyHz: 6,
    amplitudeG: 3,
    tiltDegrees: 60,
  });
  return sampleSegments([shake], startMs);
}
