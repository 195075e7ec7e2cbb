import type { CaptureVerdict } from '../../../core/photo/photoMatching';
import { MATCH_THRESHOLD } from '../../../core/photo/similarity';

const NEAR_MISS_SIMILARITY = MATCH_THRESHOLD - 0.03;

export type ComparisonResult = CaptureVerdict | { status: 'comparisonFailed' };

export type ComparisonFeedbackKey =
  ComparisonResult['status'] | 'comparisonIdle' | 'nearMiss';

export function getFeedbackKey(
  result: ComparisonResult | null,
): ComparisonFeedbackKey {
  if (result === null) {
    return 'comparisonIdle';
  }
  const isNearMiss =
    result.status === 'mismatch' && result.similarity >= NEAR_MISS_SIMILARITY;
  return isNearMiss ? 'nearMiss' : result.status;
}
