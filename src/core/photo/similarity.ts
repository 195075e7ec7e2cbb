export const MATCH_THRESHOLD = 0.85;

/** Unrelated scenes score about 0.76, so a meter that started at 0 would always look nearly full. */
const METER_MIN_SIMILARITY = 0.7;

export function getCosineSimilarity(
  first: readonly number[],
  second: readonly number[],
): number {
  if (first.length !== second.length) {
    throw new Error(
      `Cannot compare vectors of lengths ${first.length} and ${second.length}`,
    );
  }
  const normProduct = Math.hypot(...first) * Math.hypot(...second);
  const dotProduct = first.reduce(
    (sum, value, index) => sum + value * second[index],
    0,
  );
  return normProduct === 0 ? 0 : dotProduct / normProduct;
}

export function isMatch(similarity: number): boolean {
  return similarity >= MATCH_THRESHOLD;
}

/** Maps `similarity` to the filled fraction of the meter, from 0 to 1. */
export function getMeterFraction(similarity: number): number {
  const fraction =
    (similarity - METER_MIN_SIMILARITY) / (1 - METER_MIN_SIMILARITY);
  return Math.min(Math.max(fraction, 0), 1);
}

/** Position of the threshold mark on the meter, from 0 to 1. */
export const METER_THRESHOLD_FRACTION = getMeterFraction(MATCH_THRESHOLD);
