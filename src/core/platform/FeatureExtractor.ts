import type { RawPixels } from '../photo/pixels';

/** Runs the scene embedding model. Build one with `createFeatureExtractor`. */
export interface FeatureExtractor {
  /** Resolves to `FEATURE_VECTOR_LENGTH` finite values that the caller owns. */
  extractFeatures(pixels: RawPixels): Promise<number[]>;
}
