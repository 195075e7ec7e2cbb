import { convertToModelInput } from '../../../src/core/photo/pixels';
import {
  buildGrayPixels,
  buildStripedPixels,
  PIXEL_COUNT,
} from './buildPixels';

describe('convertToModelInput', () => {
  it.each([
    ['RGB', [10, 20, 30]],
    ['BGR', [30, 20, 10]],
    ['RGBA', [10, 20, 30, 255]],
    ['RGBX', [10, 20, 30, 0]],
    ['BGRA', [30, 20, 10, 255]],
    ['BGRX', [30, 20, 10, 0]],
    ['ARGB', [255, 10, 20, 30]],
    ['XRGB', [0, 10, 20, 30]],
    ['ABGR', [255, 30, 20, 10]],
    ['XBGR', [0, 30, 20, 10]],
  ] as const)('converts %s to RGB', (pixelFormat, pixelBytes) => {
    const data = Buffer.alloc(
      PIXEL_COUNT * pixelBytes.length,
      Buffer.from(pixelBytes),
    );

    const input = convertToModelInput({
      width: 224,
      height: 224,
      pixelFormat,
      data,
    });

    expect([...input.slice(-3)]).toEqual([10, 20, 30]);
  });

  it('keeps pixels in row-major order', () => {
    const pixels = buildGrayPixels((x, y) => (x === 5 && y === 2 ? 200 : 0));

    const input = convertToModelInput(pixels);

    expect(input.indexOf(200)).toBe((2 * 224 + 5) * 3);
  });

  it('rejects other dimensions with the same pixel count', () => {
    const pixels = { ...buildStripedPixels(), width: 448, height: 112 };

    expect(() => convertToModelInput(pixels)).toThrow(
      'Expected 224x224 pixels, got 448x112',
    );
  });

  it('rejects a byte count that does not fit the pixel format', () => {
    const pixels = {
      ...buildStripedPixels(),
      data: new Uint8Array(PIXEL_COUNT * 3),
    };

    expect(() => convertToModelInput(pixels)).toThrow(
      'Expected 200704 bytes of RGBA data, got 150528',
    );
  });

  it('rejects an unknown pixel format', () => {
    const pixels = { ...buildStripedPixels(), pixelFormat: 'unknown' as const };

    expect(() => convertToModelInput(pixels)).toThrow(
      'pixelFormat is "unknown"',
    );
  });
});
