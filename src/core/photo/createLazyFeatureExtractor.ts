import type { FeatureExtractor } from '../platform/FeatureExtractor';
import {
  createFeatureExtractor,
  type RunModel,
} from './createFeatureExtractor';

/** Calls `loadModel` at the first extraction, and again at the next one if it rejected. */
export function createLazyFeatureExtractor(
  loadModel: () => Promise<RunModel>,
): FeatureExtractor {
  let runModel: RunModel | undefined;
  // createFeatureExtractor serializes its runs, so two loads cannot overlap.
  return createFeatureExtractor(async input => {
    runModel ??= await loadModel();
    return runModel(input);
  });
}
