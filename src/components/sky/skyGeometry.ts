// This module has no React Native import, so that the icon generator can load it in Node.

export interface Size {
  width: number;
  height: number;
}

export interface Star {
  x: number;
  y: number;
  radius: number;
  opacity: number;
}

/** The scene width, in points, for which hill offsets are stated. */
const REFERENCE_WIDTH = 390;

/** Radii of the halos, in sun radii. */
export const OUTER_HALO_RADIUS = 2.1;
export const HALO_RADII = [OUTER_HALO_RADIUS, 1.7, 1.33] as const;

/** Vertical strokes under an airborne sun, in sun radii from its center. */
export const MOTION_LINES = [
  { x: -0.345, startY: 1.22, endY: 1.47 },
  { x: 0, startY: 1.22, endY: 1.69 },
  { x: 0.345, startY: 1.22, endY: 1.47 },
] as const;
export const MOTION_LINE_WIDTH = 0.095;

/** [fraction of the width, fraction of the horizon's y] of each star. */
const STAR_POSITIONS = [
  [0.22, 0.3],
  [0.81, 0.2],
  [0.37, 0.07],
  [0.63, 0.1],
  [0.1, 0.13],
  [0.87, 0.39],
  [0.13, 0.44],
  [0.73, 0.04],
  [0.28, 0.17],
  [0.95, 0.29],
  [0.46, 0.13],
  [0.05, 0.26],
  [0.89, 0.06],
  [0.18, 0.05],
  [0.68, 0.17],
  [0.52, 0.25],
  [0.34, 0.41],
  [0.81, 0.48],
  [0.58, 0.35],
  [0.25, 0.49],
  [0.42, 0.22],
  [0.72, 0.32],
  [0.54, 0.03],
  [0.92, 0.46],
] as const;
const POINTS_PER_STAR = 14;

export function createStars(width: number, horizonY: number): Star[] {
  const starCount = Math.ceil(width / POINTS_PER_STAR);
  return STAR_POSITIONS.slice(0, starCount).map(([xRatio, yRatio], index) => ({
    x: xRatio * width,
    y: yRatio * horizonY,
    radius: 1.3 - (index % 3) * 0.25,
    opacity: 0.6 - (index % 4) * 0.1,
  }));
}

/** Returns the SVG paths of both hills, each closed along the bottom edge. */
export function createHillPaths(
  { width, height }: Size,
  horizonY: number,
  hillScale = 1,
): { far: string; near: string } {
  const verticalScale = (width / REFERENCE_WIDTH) * hillScale;
  const formatPoint = (xRatio: number, offsetY: number): string =>
    `${xRatio * width},${horizonY + offsetY * verticalScale}`;
  const bottomEdge = `V${height} H0 Z`;

  return {
    far: [
      `M${formatPoint(0, -8)}`,
      `C${formatPoint(0.17, -26)} ${formatPoint(0.33, -12)} ${formatPoint(0.48, 6)}`,
      `S${formatPoint(0.8, 28)} ${formatPoint(1, -20)}`,
      bottomEdge,
    ].join(' '),
    near: [
      `M${formatPoint(0, 44)}`,
      `C${formatPoint(0.22, 24)} ${formatPoint(0.42, 18)} ${formatPoint(0.6, 31)}`,
      `S${formatPoint(0.92, 44)} ${formatPoint(1, 28)}`,
      bottomEdge,
    ].join(' '),
  };
}
