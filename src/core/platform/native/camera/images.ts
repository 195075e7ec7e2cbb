import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';

import { MODEL_INPUT_SIZE, type RawPixels } from '../../../photo/pixels';

const MAX_JPEG_SIZE = 1024;
const JPEG_QUALITY = 85;

/** Frees the native memory of `resource` once `read` has settled. */
export async function readAndDispose<
  Resource extends { dispose(): void },
  Result,
>(
  resource: Resource,
  read: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  try {
    return await read(resource);
  } finally {
    resource.dispose();
  }
}

/**
 * Always resizes, because on iOS only resizing applies the orientation. Each
 * step at most halves the image, because Android's bilinear filter aliases
 * beyond that.
 */
export async function readModelPixels(image: Image): Promise<RawPixels> {
  const width = Math.max(MODEL_INPUT_SIZE, Math.ceil(image.width / 2));
  const height = Math.max(MODEL_INPUT_SIZE, Math.ceil(image.height / 2));
  const isLastStep = width === MODEL_INPUT_SIZE && height === MODEL_INPUT_SIZE;
  return readAndDispose(
    await image.resizeAsync(width, height),
    isLastStep ? exportPixels : readModelPixels,
  );
}

async function exportPixels(image: Image): Promise<RawPixels> {
  const { buffer, width, height, pixelFormat } =
    await image.toRawPixelDataAsync();
  return { width, height, pixelFormat, data: new Uint8Array(buffer) };
}

/** Returns a base64 JPEG of at most `MAX_JPEG_SIZE` pixels a side. */
export async function encodeJpeg(image: Image): Promise<string> {
  const scale = MAX_JPEG_SIZE / Math.max(image.width, image.height);
  if (scale >= 1) {
    return exportJpeg(image);
  }
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return readAndDispose(resizedImage, exportJpeg);
}

async function exportJpeg(image: Image): Promise<string> {
  const { buffer } = await image.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
  return fromByteArray(new Uint8Array(buffer));
}
