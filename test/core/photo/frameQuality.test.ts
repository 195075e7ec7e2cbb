import { getFrameQuality } from '../../../src/core/photo/frameQuality';
import { buildGrayPixels, buildStripedPixels } from './buildPixels';

describe.each(['reference', 'capture'] as const)(
  'getFrameQuality of a %s',
  role => {
    it.each([
      ['a bright scene', 'usable', buildStripedPixels(60, 180)],
      ['a dim scene', 'usable', buildStripedPixels(5, 18)],
      ['a nearly black scene', 'tooDark', buildStripedPixels(5, 17)],
      ['a black frame', 'tooDark', buildGrayPixels(() => 0)],
      [
        'a dark room with one LED',
        'tooDark',
        buildGrayPixels((x, y) => (x < 14 && y < 14 ? 255 : 4)),
      ],
      ['an overexposed frame', 'featureless', buildGrayPixels(() => 255)],
      [
        'an unevenly lit wall',
        'featureless',
        buildGrayPixels((x, y) => 60 + (x + y) / 3),
      ],
      [
        'pixel-level noise',
        'featureless',
        buildGrayPixels((x, y) => 120 + 20 * ((x + y) % 2)),
      ],
    ])('classifies %s as %s', (_description, expectedQuality, pixels) => {
      expect(getFrameQuality(pixels, role)).toBe(expectedQuality);
    });
  },
);

describe('getFrameQuality', () => {
  it('requires more detail of a reference than of a capture', () => {
    const lowContrastPixels = buildStripedPixels(120, 128);

    expect(getFrameQuality(lowContrastPixels, 'reference')).toBe('featureless');
    expect(getFrameQuality(lowContrastPixels, 'capture')).toBe('usable');
  });

  it('does not count a leading alpha byte as brightness', () => {
    const blackPixels = buildGrayPixels(() => 0);
    const data = blackPixels.data.slice().reverse();

    const quality = getFrameQuality(
      { ...blackPixels, pixelFormat: 'ABGR', data },
      'capture',
    );

    expect(quality).toBe('tooDark');
  });

  it('rejects a frame that was not resized', () => {
    const pixels = { ...buildStripedPixels(), width: 480, height: 640 };

    expect(() => getFrameQuality(pixels, 'capture')).toThrow('got 480x640');
  });
});
