import type { Difficulty } from '../../../models/Task';

export interface DifficultyThresholds {
  /** Every landing exceeds this magnitude. */
  landingPeakG: number;
  /** Rigid jump: uninterrupted time with the magnitude below FREE_FALL_G. */
  minFreeFallMs: number;
  /** Cushioned jump: total time with the vertical component below FREE_FALL_G. */
  minAirborneMs: number;
  /** Cushioned jump: change of acceleration at take-off plus the change at landing. */
  minEdgeSumG: number;
}

export const DIFFICULTY_THRESHOLDS: Record<Difficulty, DifficultyThresholds> = {
  forgiving: {
    landingPeakG: 1.6,
    minFreeFallMs: 60,
    minAirborneMs: 130,
    minEdgeSumG: 3,
  },
  balanced: {
    landingPeakG: 2.0,
    minFreeFallMs: 90,
    minAirborneMs: 150,
    minEdgeSumG: 3.5,
  },
  strict: {
    landingPeakG: 2.4,
    minFreeFallMs: 120,
    minAirborneMs: 170,
    minEdgeSumG: 4,
  },
};

export const REST_G = 1;

/** Acceleration below this value is clearly less than at rest. */
export const UNLOADED_G = 0.8;

/** Acceleration below this value is free fall. */
export const FREE_FALL_G = 0.35;

/** Maximum time from the end of free fall to the landing. */
export const LANDING_WINDOW_MS = 600;

/** Minimum time from a counted landing to the next one. */
export const COOLDOWN_MS = 250;
