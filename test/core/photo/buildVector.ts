import { FEATURE_VECTOR_LENGTH } from '../../../src/models/PhotoRef';

/** A feature vector that starts with `leadingValues` and continues with zeros. */
export function buildVector(...leadingValues: number[]): number[] {
  return Array.from(
    { length: FEATURE_VECTOR_LENGTH },
    (_, index) => leadingValues[index] ?? 0,
  );
}
