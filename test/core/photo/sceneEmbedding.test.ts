import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { getFrameQuality } from '../../../src/core/photo/frameQuality';
import {
  getCosineSimilarity,
  isMatch,
} from '../../../src/core/photo/similarity';
import { readPixels } from '../../../tools/photo/readPixels';

describe('scene_embedding.tflite', () => {
  let vectors: Record<string, number[]>;

  // LiteRT.js is an ES module that needs worker globals, so it runs in a child process.
  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [
        '--import',
        'tsx',
        'tools/photo/evaluatePhoto.ts',
        'dev/scenes',
        '--json',
      ],
      { encoding: 'utf8' },
    );
    vectors = JSON.parse(output);
  });

  it.each(['armchair', 'desk', 'painting'])(
    'matches the %s to its retake and to no other photo',
    sceneName => {
      const referenceFile = `${sceneName}.jpg`;

      const matchingFiles = Object.keys(vectors).filter(
        file =>
          file !== referenceFile &&
          isMatch(getCosineSimilarity(vectors[file], vectors[referenceFile])),
      );

      expect(matchingFiles).toEqual([`${sceneName}-retake.jpg`]);
    },
  );

  it('is at most 5 MB', () => {
    const { size } = statSync('assets/models/scene_embedding.tflite');

    expect(size).toBeLessThanOrEqual(5_000_000);
  });
});

describe('sample scenes', () => {
  it.each([
    ['armchair.jpg', 'usable'],
    ['armchair-retake.jpg', 'usable'],
    ['desk.jpg', 'usable'],
    ['desk-retake.jpg', 'usable'],
    ['painting.jpg', 'usable'],
    ['painting-retake.jpg', 'usable'],
    ['blank-wall.jpg', 'featureless'],
    ['dark-room.jpg', 'tooDark'],
  ])('%s is %s', async (fileName, expectedQuality) => {
    const pixels = await readPixels(`dev/scenes/${fileName}`);

    expect(getFrameQuality(pixels, 'reference')).toBe(expectedQuality);
  });
});
