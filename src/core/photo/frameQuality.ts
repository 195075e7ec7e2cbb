import { getValidatedLayout, MODEL_INPUT_SIZE, type RawPixels } from './pixels';

export type FrameDefect = 'tooDark' | 'featureless';
export type FrameQuality = 'usable' | FrameDefect;

/** A reference is taken during setup, and a capture during the task. */
export type FrameRole = 'reference' | 'capture';

const THUMBNAIL_SIZE = 32;
const CELL_SIZE = MODEL_INPUT_SIZE / THUMBNAIL_SIZE;

/** A quantile instead of the maximum, so that one LED does not count as light. */
const HIGHLIGHT_QUANTILE = 0.98;
const MIN_HIGHLIGHT_LEVEL = 18;

/** Added before the logarithm, so that noise in shadows does not count as detail. */
const NOISE_FLOOR = 16;

/**
 * A reference needs more detail than a capture. Otherwise a borderline scene
 * could pass setup and then be refused on every attempt while the alarm rings.
 */
const MIN_DETAIL: Record<FrameRole, number> = {
  reference: 0.07,
  capture: 0.045,
};

export function getFrameQuality(
  pixels: RawPixels,
  role: FrameRole,
): FrameQuality {
  const thumbnail = createGrayThumbnail(pixels);
  if (getHighlightLevel(thumbnail) < MIN_HIGHLIGHT_LEVEL) {
    return 'tooDark';
  }
  return measureDetail(thumbnail) < MIN_DETAIL[role] ? 'featureless' : 'usable';
}

function createGrayThumbnail(pixels: RawPixels): Float32Array {
  const { bytesPerPixel, red, green, blue } = getValidatedLayout(pixels);
  const { data } = pixels;
  const cellSums = new Float32Array(THUMBNAIL_SIZE * THUMBNAIL_SIZE);
  let offset = 0;
  for (let y = 0; y < MODEL_INPUT_SIZE; y++) {
    const rowStartIndex = Math.floor(y / CELL_SIZE) * THUMBNAIL_SIZE;
    for (let column = 0; column < THUMBNAIL_SIZE; column++) {
      let sum = 0;
      for (let x = 0; x < CELL_SIZE; x++) {
        sum += data[offset + red] + data[offset + green] + data[offset + blue];
        offset += bytesPerPixel;
      }
      cellSums[rowStartIndex + column] += sum;
    }
  }
  return cellSums.map(sum => sum / (3 * CELL_SIZE * CELL_SIZE));
}

function getHighlightLevel(thumbnail: Float32Array): number {
  const sortedLevels = thumbnail.slice().sort();
  return sortedLevels[Math.floor(HIGHLIGHT_QUANTILE * sortedLevels.length)];
}

/**
 * Mean absolute Laplacian of log brightness. The Laplacian ignores smooth
 * shading, and the logarithm reduces the influence of exposure.
 */
function measureDetail(thumbnail: Float32Array): number {
  const levels = thumbnail.map(level => Math.log(level + NOISE_FLOOR));
  let total = 0;
  for (let row = 1; row < THUMBNAIL_SIZE - 1; row++) {
    for (let column = 1; column < THUMBNAIL_SIZE - 1; column++) {
      const index = row * THUMBNAIL_SIZE + column;
      const neighborSum =
        levels[index - 1] +
        levels[index + 1] +
        levels[index - THUMBNAIL_SIZE] +
        levels[index + THUMBNAIL_SIZE];
      total += Math.abs(neighborSum - 4 * levels[index]);
    }
  }
  return total / (THUMBNAIL_SIZE - 2) ** 2;
}
