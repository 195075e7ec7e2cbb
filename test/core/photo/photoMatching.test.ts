import { createFeatureExtractor } from '../../../src/core/photo/createFeatureExtractor';
import {
  analyzeReference,
  compareCapture,
} from '../../../src/core/photo/photoMatching';
import { buildGrayPixels, buildStripedPixels } from './buildPixels';
import { buildVector } from './buildVector';

const extractor = createFeatureExtractor(async () => buildVector(1));

const DEFECTIVE_FRAMES = [
  ['tooDark', buildGrayPixels(() => 3)],
  ['featureless', buildGrayPixels(() => 180)],
] as const;

describe('analyzeReference', () => {
  it('returns the feature vector of a usable frame', async () => {
    const analysis = await analyzeReference(extractor, buildStripedPixels());

    expect(analysis).toEqual({
      status: 'usable',
      featureVector: buildVector(1),
    });
  });

  it.each(DEFECTIVE_FRAMES)('refuses a %s frame', async (status, pixels) => {
    expect(await analyzeReference(extractor, pixels)).toEqual({ status });
  });
});

describe('compareCapture', () => {
  it.each([
    ['match', 0.96, buildVector(24, 7)],
    ['mismatch', 0.8, buildVector(4, 3)],
  ])(
    'reports a %s at similarity %d',
    async (status, similarity, referenceVector) => {
      const verdict = await compareCapture(
        extractor,
        buildStripedPixels(),
        referenceVector,
      );

      expect(verdict).toEqual({
        status,
        similarity: expect.closeTo(similarity),
      });
    },
  );

  it.each(DEFECTIVE_FRAMES)(
    'refuses a %s frame even if its vector equals the reference',
    async (status, pixels) => {
      const verdict = await compareCapture(extractor, pixels, buildVector(1));

      expect(verdict).toEqual({ status });
    },
  );
});
