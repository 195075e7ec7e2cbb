import { createLazyFeatureExtractor } from '../../../src/core/photo/createLazyFeatureExtractor';
import type { CameraServices } from '../../../src/core/platform/CameraServices';
import { loadPreviewModel } from './loadPreviewModel';
import { PreviewCodeScanner } from './PreviewCodeScanner';
import { PreviewPhotoCamera } from './PreviewPhotoCamera';
import { previewPhotoFiles } from './previewPhotoFiles';

export function createPreviewCameraServices(): CameraServices {
  return {
    photoFiles: previewPhotoFiles,
    featureExtractor: createLazyFeatureExtractor(loadPreviewModel),
    PhotoCamera: PreviewPhotoCamera,
    CodeScanner: PreviewCodeScanner,
  };
}
