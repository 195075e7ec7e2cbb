export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function getDistance(from: Vector, to: Vector): number {
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
}

/** Returns the signed length of `vector` along `axis`, or 0 when `axis` has no direction. */
export function getProjection(vector: Vector, axis: Vector): number {
  const axisLength = getMagnitude(axis);
  const dotProduct = vector.x * axis.x + vector.y * axis.y + vector.z * axis.z;
  return axisLength === 0 ? 0 : dotProduct / axisLength;
}

export function interpolateVector(
  from: Vector,
  to: Vector,
  fraction: number,
): Vector {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}
