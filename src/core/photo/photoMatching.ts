import type { FeatureExtractor } from '../platform/FeatureExtractor';
import { type FrameDefect, getFrameQuality } from './frameQuality';
import type { RawPixels } from './pixels';
import { getCosineSimilarity, isMatch } from './similarity';

export type ReferenceAnalysis =
  { status: 'usable'; featureVector: number[] } | { status: FrameDefect };

export type CaptureVerdict =
  | { status: 'match' | 'mismatch'; similarity: number }
  | { status: FrameDefect };

export async function analyzeReference(
  extractor: FeatureExtractor,
  pixels: RawPixels,
): Promise<ReferenceAnalysis> {
  const quality = getFrameQuality(pixels, 'reference');
  if (quality !== 'usable') {
    return { status: quality };
  }
  const featureVector = await extractor.extractFeatures(pixels);
  return { status: 'usable', featureVector };
}

/** A dark or featureless frame is never compared, because such frames resemble each other. */
export async function compareCapture(
  extractor: FeatureExtractor,
  pixels: RawPixels,
  referenceVector: readonly number[],
): Promise<CaptureVerdict> {
  const quality = getFrameQuality(pixels, 'capture');
  if (quality !== 'usable') {
    return { status: quality };
  }
  const featureVector = await extractor.extractFeatures(pixels);
  const similarity = getCosineSimilarity(featureVector, referenceVector);
  return { status: isMatch(similarity) ? 'match' : 'mismatch', similarity };
}
