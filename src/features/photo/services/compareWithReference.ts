import { PHOTO_MODEL_VERSION } from '../../../core/photo/modelVersion';
import {
  type CaptureVerdict,
  compareCapture,
} from '../../../core/photo/photoMatching';
import type { RawPixels } from '../../../core/photo/pixels';
import type { CameraServices } from '../../../core/platform/CameraServices';
import type { PhotoRef } from '../../../models/PhotoRef';

/** Rejects if the model fails, or if `photo` is of another model version and its file is unreadable. */
export async function compareWithReference(
  { featureExtractor, photoFiles }: CameraServices,
  pixels: RawPixels,
  photo: PhotoRef,
): Promise<CaptureVerdict> {
  const referenceVector =
    photo.modelVersion === PHOTO_MODEL_VERSION
      ? photo.featureVector
      : await featureExtractor.extractFeatures(
          await photoFiles.readPixels(photo.fileUri),
        );
  return compareCapture(featureExtractor, pixels, referenceVector);
}
