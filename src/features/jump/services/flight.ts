import { FREE_FALL_G, REST_G } from './jumpThresholds';
import {
  getAccelerationAt,
  type MotionFrame,
  type MotionHistory,
} from './motionHistory';
import { getDistance } from './vector';

/** About the time that the legs take to load or unload. */
const EDGE_MS = 100;

/** Measurements of one run of frames whose vertical component is below UNLOADED_G. */
export interface Flight {
  durationMs: number;
  /** Total time with the vertical component below FREE_FALL_G, and the end of that time. */
  airborneMs: number;
  airborneEndMs: number;
  /** Downward velocity gained, in g·ms: 100 ms of free fall adds 100. */
  velocityChangeGMs: number;
  magnitudeIntegralGMs: number;
  takeOffPeakG: number;
  takeOffEdgeG: number;
}

/** Returns how far the acceleration vector moved in the EDGE_MS that end at `frame`. */
export function measureEdgeG(
  frame: MotionFrame,
  history: MotionHistory,
): number {
  const earlier = getAccelerationAt(history, frame.timeMs - EDGE_MS);
  return getDistance(earlier, frame.acceleration);
}

export function startFlight(history: MotionHistory): Flight {
  return {
    durationMs: 0,
    airborneMs: 0,
    airborneEndMs: -Infinity,
    velocityChangeGMs: 0,
    magnitudeIntegralGMs: 0,
    takeOffPeakG: Math.max(...history.map(frame => frame.verticalG)),
    takeOffEdgeG: 0,
  };
}

export function extendFlight(
  flight: Flight,
  frame: MotionFrame,
  history: MotionHistory,
): void {
  flight.durationMs += frame.durationMs;
  flight.velocityChangeGMs += (REST_G - frame.verticalG) * frame.durationMs;
  flight.magnitudeIntegralGMs += frame.magnitudeG * frame.durationMs;
  if (flight.durationMs <= EDGE_MS) {
    const edgeG = measureEdgeG(frame, history);
    flight.takeOffEdgeG = Math.max(flight.takeOffEdgeG, edgeG);
  }
  if (frame.verticalG < FREE_FALL_G) {
    flight.airborneMs += frame.durationMs;
    flight.airborneEndMs = frame.timeMs;
  }
}
