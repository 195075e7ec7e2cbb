import { createFeatureExtractor } from '../../src/core/photo/createFeatureExtractor';
import { createFakeCameraViews, FakeCamera } from './FakeCamera';
import { FakePhotoFiles } from './FakePhotoFiles';
import { runFakeModel } from './fakeScenes';

export function createFakeCameraServices() {
  const camera = new FakeCamera();
  return {
    camera,
    photoFiles: new FakePhotoFiles(),
    featureExtractor: createFeatureExtractor(runFakeModel),
    ...createFakeCameraViews(camera),
  };
}
