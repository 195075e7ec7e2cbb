import {
  MODEL_INPUT_SIZE,
  type RawPixels,
} from '../../../src/core/photo/pixels';

/** Keeps a photo small enough for localStorage. */
const MAX_FRAME_SIZE = 1024;
const JPEG_QUALITY = 0.85;

export type FrameSource = HTMLImageElement | HTMLVideoElement;

function drawFrame(
  source: FrameSource,
  width: number,
  height: number,
): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('Cannot create a 2D canvas context');
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context;
}

function drawFullFrame(source: FrameSource): CanvasRenderingContext2D {
  const [width, height] =
    source instanceof HTMLVideoElement
      ? [source.videoWidth, source.videoHeight]
      : [source.naturalWidth, source.naturalHeight];
  const scale = Math.min(1, MAX_FRAME_SIZE / Math.max(width, height));
  return drawFrame(source, Math.ceil(width * scale), Math.ceil(height * scale));
}

export function readModelPixels(source: FrameSource): RawPixels {
  const size = MODEL_INPUT_SIZE;
  const { data } = drawFrame(source, size, size).getImageData(0, 0, size, size);
  return { width: size, height: size, pixelFormat: 'RGBA', data };
}

export function readImageData(source: FrameSource): ImageData {
  const context = drawFullFrame(source);
  return context.getImageData(
    0,
    0,
    context.canvas.width,
    context.canvas.height,
  );
}

export function encodeJpeg(source: FrameSource): string {
  const { canvas } = drawFullFrame(source);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
}
