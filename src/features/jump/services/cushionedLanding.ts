import { extendFlight, type Flight, measureEdgeG, startFlight } from './flight';
import {
  type DifficultyThresholds,
  REST_G,
  UNLOADED_G,
} from './jumpThresholds';
import type { LandingDetector, MotionFrame } from './motionHistory';

/** Longer than the downward half of a shake at 3 Hz or more. */
const MIN_FLIGHT_MS = 190;
/** 1.6 m/s: the velocity change of a hop 3 cm high. */
const MIN_VELOCITY_CHANGE_G_MS = 160;
const MAX_LANDING_DELAY_MS = 200;
/** Mean magnitude in flight over the vertical component at the landing. */
const MAX_FLIGHT_LOAD_RATIO = 0.35;
const MIN_LANDING_EDGE_G = 1.25;
/** Velocity change over the edge sum. */
const MAX_REVERSAL_MS = 100;
/** Peak above rest over mean depth below rest; just above the π/2 of a sine wave. */
const MIN_CREST_RATIO = 1.6;
/** A high jump lands on bent knees, which flattens its peak. */
const HIGH_JUMP_MS = 350;

function isSustained(flight: Flight, minAirborneMs: number): boolean {
  return (
    flight.durationMs >= MIN_FLIGHT_MS &&
    flight.airborneMs >= minAirborneMs &&
    flight.velocityChangeGMs >= MIN_VELOCITY_CHANGE_G_MS
  );
}

/** A shaken phone is driven hard in both directions; a jumping one is nearly weightless in flight. */
function isWeightless(flight: Flight, landing: MotionFrame): boolean {
  const meanMagnitudeG = flight.magnitudeIntegralGMs / flight.durationMs;
  return meanMagnitudeG <= MAX_FLIGHT_LOAD_RATIO * landing.verticalG;
}

/**
 * Legs on a floor are a stiff spring: the faster the body moves, the steeper the take-off and the
 * landing. A pumping arm reverses the same velocity gradually.
 */
function hasSteepEdges(
  flight: Flight,
  landingEdgeG: number,
  minEdgeSumG: number,
): boolean {
  const edgeSumG = flight.takeOffEdgeG + landingEdgeG;
  return (
    landingEdgeG >= MIN_LANDING_EDGE_G &&
    edgeSumG >= minEdgeSumG &&
    flight.velocityChangeGMs / edgeSumG <= MAX_REVERSAL_MS
  );
}

/** A fast pump swings equally far to both sides of rest; a hop has a flat trough and a tall peak. */
function isSinusoidal(flight: Flight, landing: MotionFrame): boolean {
  const crestG = Math.max(flight.takeOffPeakG, landing.verticalG) - REST_G;
  const meanDepthG = flight.velocityChangeGMs / flight.durationMs;
  return (
    flight.durationMs < HIGH_JUMP_MS && crestG < MIN_CREST_RATIO * meanDepthG
  );
}

/**
 * Detects the jump of a phone that an arm or clothing cushions. The phone is pulled down in flight,
 * so its magnitude leaves the free-fall range while the vertical component stays below it.
 */
export function createCushionedLandingDetector({
  landingPeakG,
  minAirborneMs,
  minEdgeSumG,
}: DifficultyThresholds): LandingDetector {
  let currentFlight: Flight | null = null;
  let lastFlight: Flight | null = null;

  return function detectLanding(frame, history): boolean {
    if (frame.verticalG < UNLOADED_G) {
      currentFlight ??= startFlight(history);
      extendFlight(currentFlight, frame, history);
      return false;
    }
    if (currentFlight && isSustained(currentFlight, minAirborneMs)) {
      lastFlight = currentFlight;
    }
    currentFlight = null;

    return (
      lastFlight !== null &&
      frame.magnitudeG > landingPeakG &&
      frame.timeMs - lastFlight.airborneEndMs <= MAX_LANDING_DELAY_MS &&
      isWeightless(lastFlight, frame) &&
      hasSteepEdges(lastFlight, measureEdgeG(frame, history), minEdgeSumG) &&
      !isSinusoidal(lastFlight, frame)
    );
  };
}
