import type { ComponentType } from 'react';

import type { CodeScannerProps, PhotoCameraProps } from './Camera';
import type { FeatureExtractor } from './FeatureExtractor';
import type { PhotoFiles } from './PhotoFiles';

/** What it takes to match a photo and scan a code. */
export interface CameraServices {
  photoFiles: PhotoFiles;
  featureExtractor: FeatureExtractor;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
}
