/** Acceleration in g, gravity included. */
export interface AccelerometerSample {
  timestampMs: number;
  x: number;
  y: number;
  z: number;
}
