/** Width and height of the model input, in pixels. */
export const MODEL_INPUT_SIZE = 224;
export const MODEL_CHANNEL_COUNT = 3;

const PIXEL_COUNT = MODEL_INPUT_SIZE * MODEL_INPUT_SIZE;

/** `red`, `green` and `blue` are byte offsets within a pixel. */
interface PixelLayout {
  bytesPerPixel: number;
  red: number;
  green: number;
  blue: number;
}

const PIXEL_LAYOUTS = {
  RGB: { bytesPerPixel: 3, red: 0, green: 1, blue: 2 },
  BGR: { bytesPerPixel: 3, red: 2, green: 1, blue: 0 },
  RGBA: { bytesPerPixel: 4, red: 0, green: 1, blue: 2 },
  RGBX: { bytesPerPixel: 4, red: 0, green: 1, blue: 2 },
  BGRA: { bytesPerPixel: 4, red: 2, green: 1, blue: 0 },
  BGRX: { bytesPerPixel: 4, red: 2, green: 1, blue: 0 },
  ARGB: { bytesPerPixel: 4, red: 1, green: 2, blue: 3 },
  XRGB: { bytesPerPixel: 4, red: 1, green: 2, blue: 3 },
  ABGR: { bytesPerPixel: 4, red: 3, green: 2, blue: 1 },
  XBGR: { bytesPerPixel: 4, red: 3, green: 2, blue: 1 },
} satisfies Record<string, PixelLayout>;

/** Byte order in memory, as react-native-nitro-image names it. */
export type PixelFormat = keyof typeof PIXEL_LAYOUTS | 'unknown';

/** A whole upright frame, resized without cropping to `MODEL_INPUT_SIZE` squared. */
export interface RawPixels {
  width: number;
  height: number;
  pixelFormat: PixelFormat;
  /** Rows from top to bottom, without padding. */
  data: Uint8Array | Uint8ClampedArray;
}

/** Throws unless `pixels` has a known format and the model's dimensions. */
export function getValidatedLayout(pixels: RawPixels): PixelLayout {
  const { width, height, pixelFormat, data } = pixels;
  if (pixelFormat === 'unknown') {
    throw new Error('Cannot convert pixels whose pixelFormat is "unknown"');
  }
  if (width !== MODEL_INPUT_SIZE || height !== MODEL_INPUT_SIZE) {
    throw new Error(
      `Expected ${MODEL_INPUT_SIZE}x${MODEL_INPUT_SIZE} pixels, got ${width}x${height}`,
    );
  }
  const layout = PIXEL_LAYOUTS[pixelFormat];
  const expectedByteCount = PIXEL_COUNT * layout.bytesPerPixel;
  if (data.length !== expectedByteCount) {
    throw new Error(
      `Expected ${expectedByteCount} bytes of ${pixelFormat} data, got ${data.length}`,
    );
  }
  return layout;
}

/** Returns interleaved RGB values from 0 to 255. */
export function convertToModelInput(
  pixels: RawPixels,
): Float32Array<ArrayBuffer> {
  const { bytesPerPixel, red, green, blue } = getValidatedLayout(pixels);
  const { data } = pixels;
  const byteCount = data.length;
  const input = new Float32Array(PIXEL_COUNT * MODEL_CHANNEL_COUNT);
  let inputIndex = 0;
  for (let offset = 0; offset < byteCount; offset += bytesPerPixel) {
    input[inputIndex++] = data[offset + red];
    input[inputIndex++] = data[offset + green];
    input[inputIndex++] = data[offset + blue];
  }
  return input;
}
