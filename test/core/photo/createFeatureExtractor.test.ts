import { createFeatureExtractor } from '../../../src/core/photo/createFeatureExtractor';
import { buildGrayPixels, buildStripedPixels } from './buildPixels';
import { buildVector } from './buildVector';

/** Echoes the first input value through one reused output buffer. */
function createBufferReusingModel() {
  const output = Float32Array.from(buildVector());
  return async (input: Float32Array) => {
    output[0] = input[0];
    return output;
  };
}

describe('createFeatureExtractor', () => {
  it('returns a vector that a later run does not overwrite', async () => {
    const extractor = createFeatureExtractor(createBufferReusingModel());

    const firstVector = await extractor.extractFeatures(
      buildGrayPixels(() => 10),
    );
    await extractor.extractFeatures(buildGrayPixels(() => 20));

    expect(firstVector).toEqual(buildVector(10));
  });

  it('gives concurrent calls their own results', async () => {
    const extractor = createFeatureExtractor(createBufferReusingModel());

    const vectors = await Promise.all([
      extractor.extractFeatures(buildGrayPixels(() => 10)),
      extractor.extractFeatures(buildGrayPixels(() => 20)),
    ]);

    expect(vectors).toEqual([buildVector(10), buildVector(20)]);
  });

  it('does not run the model on a frame of the wrong size', async () => {
    const runModel = jest.fn();
    const extractor = createFeatureExtractor(runModel);

    const result = extractor.extractFeatures({
      ...buildStripedPixels(),
      width: 100,
    });

    await expect(result).rejects.toThrow('got 100x224');
    expect(runModel).not.toHaveBeenCalled();
  });

  it.each([
    ['the wrong length', [1, 2, 3], 'Expected 256 output values, got 3'],
    ['NaN', buildVector(1, NaN), 'non-finite value'],
    ['Infinity', buildVector(1, Infinity), 'non-finite value'],
    ['only zeros', buildVector(), 'zero vector'],
  ])(
    'rejects an output with %s',
    async (_description, output, expectedMessage) => {
      const extractor = createFeatureExtractor(async () => output);

      const result = extractor.extractFeatures(buildStripedPixels());

      await expect(result).rejects.toThrow(expectedMessage);
    },
  );

  it('runs again after a failed run', async () => {
    const runModel = jest
      .fn()
      .mockRejectedValueOnce(new Error('Inference failed'))
      .mockResolvedValueOnce(buildVector(1));
    const extractor = createFeatureExtractor(runModel);
    await expect(
      extractor.extractFeatures(buildStripedPixels()),
    ).rejects.toThrow('Inference failed');

    const vector = await extractor.extractFeatures(buildStripedPixels());

    expect(vector).toEqual(buildVector(1));
  });
});
