import sharp from 'sharp';

import { MODEL_INPUT_SIZE, type RawPixels } from '../../src/core/photo/pixels';

/** Decodes an image file, applies its EXIF orientation and resizes it for the model. */
export async function readPixels(imagePath: string): Promise<RawPixels> {
  try {
    const { data, info } = await sharp(imagePath, { autoOrient: true })
      .resize(MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, { fit: 'fill' })
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return {
      width: info.width,
      height: info.height,
      pixelFormat: 'RGBA',
      data,
    };
  } catch (error) {
    throw new Error(`Cannot decode the image ${imagePath}`, { cause: error });
  }
}
