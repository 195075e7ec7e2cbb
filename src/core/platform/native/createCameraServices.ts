import { Platform } from 'react-native';

import { createLazyFeatureExtractor } from '../../photo/createLazyFeatureExtractor';
import type { CameraServices } from '../CameraServices';
import type * as AndroidScannerModule from './camera/AndroidCodeScanner';
import { IosCodeScanner } from './camera/IosCodeScanner';
import { loadPhotoModel } from './camera/loadPhotoModel';
import { PhotoCamera } from './camera/PhotoCamera';
import { photoFiles } from './camera/photoFiles';

/** The ML Kit scanner is not linked on iOS, where importing its package throws. */
function loadAndroidScanner(): typeof AndroidScannerModule {
  return require('./camera/AndroidCodeScanner');
}

export function createCameraServices(): CameraServices {
  return {
    photoFiles,
    featureExtractor: createLazyFeatureExtractor(loadPhotoModel),
    PhotoCamera,
    CodeScanner:
      Platform.OS === 'android'
        ? loadAndroidScanner().AndroidCodeScanner
        : IosCodeScanner,
  };
}
