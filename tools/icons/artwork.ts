import {
  createHillPaths,
  createStars,
  HALO_RADII,
  MOTION_LINE_WIDTH,
  MOTION_LINES,
  OUTER_HALO_RADIUS,
} from '../../src/components/sky/skyGeometry';
import { skyPresets } from '../../src/components/sky/skyPresets';
import {
  SKY_GRADIENT_OFFSETS,
  skyColors,
  skyPalettes,
} from '../../src/theme/sky';

/** Android's adaptive icon grid: 72 visible units, and 18 more on each side. */
const ICON_SIZE = 72;
const ADAPTIVE_MARGIN = 18;
export const ADAPTIVE_LAYER_SIZE = ICON_SIZE + 2 * ADAPTIVE_MARGIN;

/** Star radii are in screen points, which is too large for this grid. */
const STAR_SCALE = 0.45;

const { sky, horizonRatio, sunYRatio, sunRadiusRatio, hillScale } =
  skyPresets.appMark;
export const ICON_PALETTE = skyPalettes[sky];
const HORIZON_Y = horizonRatio * ICON_SIZE;

/** The mark in one color, where the disc needs rays to be recognized as a sun. */
export const GLYPH = {
  size: 24,
  // The sun, then the hills.
  fillPath: [
    'M7.75,8.5 a4.25,4.25 0 1,0 8.5,0 a4.25,4.25 0 1,0 -8.5,0 Z',
    'M2,19.5 C5,17.5 8,18.5 12,19.75 S19,20.5 22,18.5 V21 a2,2 0 0,1 -2,2 H4 a2,2 0 0,1 -2,-2 Z',
  ].join(' '),
  // The rays, then the motion lines.
  strokePath: [
    'M4.5,8.5 H6 M6.7,3.2 L7.75,4.25 M12,1.25 V2.5 M17.3,3.2 L16.25,4.25 M19.5,8.5 H18',
    'M9.25,14.5 V15.75 M12,14.75 V17.25 M14.75,14.5 V15.75',
  ].join(' '),
  strokeWidth: 1.5,
};

/** `origin` and `size` define the square view box. */
function drawDocument(
  origin: number,
  size: number,
  ...elements: string[]
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${size} ${size}">${elements.join('')}</svg>`;
}

function drawSky(): string {
  const stops = ICON_PALETTE.gradient.map(
    (color, index) =>
      `<stop offset="${SKY_GRADIENT_OFFSETS[index]}" stop-color="${color}"/>`,
  );
  const stars = createStars(ICON_SIZE, HORIZON_Y).map(
    ({ x, y, radius, opacity }) =>
      `<circle cx="${x}" cy="${y}" r="${radius * STAR_SCALE}" opacity="${opacity}"/>`,
  );
  return `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="${HORIZON_Y}">
      ${stops.join('')}
    </linearGradient>
    <rect x="${-ADAPTIVE_MARGIN}" y="${-ADAPTIVE_MARGIN}"
      width="${ADAPTIVE_LAYER_SIZE}" height="${ADAPTIVE_LAYER_SIZE}" fill="url(#sky)"/>
    <g fill="${skyColors.star}">${stars.join('')}</g>`;
}

function drawHills(margin: number): string {
  const size = ICON_SIZE + 2 * margin;
  const hills = createHillPaths(
    { width: size, height: size },
    HORIZON_Y,
    (hillScale * ICON_SIZE) / size,
  );
  return `
    <g transform="translate(${-margin})">
      <path d="${hills.far}" fill="${ICON_PALETTE.farHill}"/>
      <path d="${hills.near}" fill="${ICON_PALETTE.nearHill}"/>
    </g>`;
}

/** Draws a sun of radius 1 at the origin. */
function drawSun(): string {
  const halos = HALO_RADII.map(radius => `<circle r="${radius}"/>`);
  return `
    <linearGradient id="sun" x2="0" y2="1">
      <stop offset="0" stop-color="${skyColors.sunTop}"/>
      <stop offset="1" stop-color="${skyColors.sunBottom}"/>
    </linearGradient>
    <g fill="${ICON_PALETTE.halo}" fill-opacity="${ICON_PALETTE.haloOpacity}">${halos.join('')}</g>
    <circle r="1" fill="url(#sun)"/>`;
}

function drawJumpingSun(): string {
  const lines = MOTION_LINES.map(
    ({ x, startY, endY }) => `M${x},${startY} V${endY}`,
  );
  return `
    <g transform="translate(${ICON_SIZE / 2} ${sunYRatio * ICON_SIZE}) scale(${sunRadiusRatio * ICON_SIZE})">
      ${drawSun()}
      <path d="${lines.join(' ')}" stroke="${skyColors.motionLine}"
        stroke-width="${MOTION_LINE_WIDTH}" stroke-linecap="round"/>
    </g>`;
}

function drawGlyph(size: number): string {
  const offset = (ICON_SIZE - size) / 2;
  return `
    <g transform="translate(${offset} ${offset}) scale(${size / GLYPH.size})">
      <path d="${GLYPH.fillPath}"/>
      <path d="${GLYPH.strokePath}" fill="none" stroke="black"
        stroke-width="${GLYPH.strokeWidth}" stroke-linecap="round"/>
    </g>`;
}

function drawAdaptiveLayer(...elements: string[]): string {
  return drawDocument(-ADAPTIVE_MARGIN, ADAPTIVE_LAYER_SIZE, ...elements);
}

export const APP_ICON_SVG = drawDocument(
  0,
  ICON_SIZE,
  drawSky(),
  drawJumpingSun(),
  drawHills(0),
);

export const LAUNCH_SUN_SVG = drawDocument(
  -ICON_SIZE / 2,
  ICON_SIZE,
  `<g transform="scale(${ICON_SIZE / 2 / OUTER_HALO_RADIUS})">${drawSun()}</g>`,
);

export const ADAPTIVE_LAYER_SVGS = {
  background: drawAdaptiveLayer(drawSky()),
  foreground: drawAdaptiveLayer(drawJumpingSun(), drawHills(ADAPTIVE_MARGIN)),
  monochrome: drawAdaptiveLayer(drawGlyph(ICON_SIZE * 0.6)),
};
