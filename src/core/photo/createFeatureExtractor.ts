import { Mutex } from 'async-mutex';

import { FEATURE_VECTOR_LENGTH } from '../../models/PhotoRef';
import type { FeatureExtractor } from '../platform/FeatureExtractor';
import { convertToModelInput, type RawPixels } from './pixels';

/** One inference. The result may be a view of a buffer that the next run overwrites. */
export type RunModel = (
  input: Float32Array<ArrayBuffer>,
) => Promise<ArrayLike<number>>;

/**
 * react-native-fast-tflite ignores an input of the wrong size and reuses its
 * output buffer. Either would make every photo match, so inputs are validated,
 * runs are serialized, and each output is copied before the next run starts.
 */
export function createFeatureExtractor(runModel: RunModel): FeatureExtractor {
  const mutex = new Mutex();
  return {
    async extractFeatures(pixels: RawPixels): Promise<number[]> {
      const input = convertToModelInput(pixels);
      const featureVector = await mutex.runExclusive(async () =>
        Array.from(await runModel(input)),
      );
      validateFeatureVector(featureVector);
      return featureVector;
    },
  };
}

function validateFeatureVector(featureVector: readonly number[]): void {
  if (featureVector.length !== FEATURE_VECTOR_LENGTH) {
    throw new Error(
      `Expected ${FEATURE_VECTOR_LENGTH} output values, got ${featureVector.length}`,
    );
  }
  if (!featureVector.every(Number.isFinite)) {
    throw new Error('The model output contains a non-finite value');
  }
  if (featureVector.every(value => value === 0)) {
    throw new Error('The model output is a zero vector');
  }
}
