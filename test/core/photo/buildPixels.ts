import {
  MODEL_INPUT_SIZE,
  type RawPixels,
} from '../../../src/core/photo/pixels';

export const PIXEL_COUNT = MODEL_INPUT_SIZE * MODEL_INPUT_SIZE;

export function buildGrayPixels(
  getLevel: (x: number, y: number) => number,
): RawPixels {
  const data = new Uint8Array(PIXEL_COUNT * 4).fill(255);
  for (let index = 0; index < PIXEL_COUNT; index++) {
    const level = getLevel(
      index % MODEL_INPUT_SIZE,
      Math.floor(index / MODEL_INPUT_SIZE),
    );
    data.fill(level, index * 4, index * 4 + 3);
  }
  return {
    width: MODEL_INPUT_SIZE,
    height: MODEL_INPUT_SIZE,
    pixelFormat: 'RGBA',
    data,
  };
}

/** Vertical stripes, 14 pixels wide. With the default levels the frame is usable. */
export function buildStripedPixels(
  darkLevel = 60,
  lightLevel = 180,
): RawPixels {
  return buildGrayPixels(x => (x % 28 < 14 ? darkLevel : lightLevel));
}
