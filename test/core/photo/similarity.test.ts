import {
  getCosineSimilarity,
  getMeterFraction,
  isMatch,
  METER_THRESHOLD_FRACTION,
} from '../../../src/core/photo/similarity';

describe('getCosineSimilarity', () => {
  it.each([
    ['parallel vectors of different norms', [3, 4], [6, 8], 1],
    ['vectors at an acute angle', [1, 0], [3, 4], 0.6],
    ['orthogonal vectors', [1, 0], [0, 1], 0],
    ['opposite vectors', [1, 2], [-1, -2], -1],
    ['zero vectors', [0, 0], [0, 0], 0],
  ])('scores %s', (_description, first, second, expectedSimilarity) => {
    expect(getCosineSimilarity(first, second)).toBeCloseTo(expectedSimilarity);
  });

  it('rejects vectors of different lengths', () => {
    expect(() => getCosineSimilarity([1, 0], [1, 0, 0])).toThrow(
      'lengths 2 and 3',
    );
  });
});

describe('isMatch', () => {
  it.each([
    [0.8499, false],
    [0.85, true],
    [1, true],
    [NaN, false],
  ])('for similarity %d returns %s', (similarity, expected) => {
    expect(isMatch(similarity)).toBe(expected);
  });
});

describe('getMeterFraction', () => {
  it.each([
    [-1, 0],
    [0.7, 0],
    [0.76, 0.2],
    [1, 1],
    [1.01, 1],
  ])('maps similarity %d to %d', (similarity, expectedFraction) => {
    expect(getMeterFraction(similarity)).toBeCloseTo(expectedFraction);
  });

  it('stays below the threshold mark for a near miss', () => {
    expect(getMeterFraction(0.849)).toBeLessThan(METER_THRESHOLD_FRACTION);
  });

  it('reaches the threshold mark at the threshold', () => {
    expect(getMeterFraction(0.85)).toBe(METER_THRESHOLD_FRACTION);
  });
});
