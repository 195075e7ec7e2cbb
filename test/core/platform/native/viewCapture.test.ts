import type { View } from 'react-native';

import type * as ViewCaptureModule from '../../../../src/core/platform/native/viewCapture';
import { type PlatformName, resetNativeRuntime } from './resetNativeRuntime';

/** The library accepts a native tag wherever it accepts a view. */
const VIEW_TAG = 42 as unknown as View;
const IMAGE_SIZE = { width: 1080, height: 1350 };

function setUpViewCapture(platform: PlatformName, pixelRatio = 3) {
  const captureRef = jest.fn().mockResolvedValue('cG5n');
  const { PixelRatio } = resetNativeRuntime(platform, {
    RNViewShot: { captureRef },
  });
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  const {
    viewCapture,
  }: typeof ViewCaptureModule = require('../../../../src/core/platform/native/viewCapture');
  return { viewCapture, captureRef };
}

it('returns the view as a base64 PNG', async () => {
  const { viewCapture, captureRef } = setUpViewCapture('ios');

  const pngBase64 = await viewCapture.capturePng(VIEW_TAG, IMAGE_SIZE);

  expect(captureRef.mock.lastCall).toMatchObject([
    VIEW_TAG,
    { format: 'png', result: 'base64' },
  ]);
  expect(pngBase64).toBe('cG5n');
});

it.each([
  ['ios', 3, { width: 360, height: 450 }],
  ['ios', 2, { width: 540, height: 675 }],
  ['android', 2.625, IMAGE_SIZE],
] as const)(
  'on %s at a pixel ratio of %d, requests the size %j',
  async (platform, pixelRatio, expectedSize) => {
    const { viewCapture, captureRef } = setUpViewCapture(platform, pixelRatio);

    await viewCapture.capturePng(VIEW_TAG, IMAGE_SIZE);

    expect(captureRef.mock.lastCall).toMatchObject([VIEW_TAG, expectedSize]);
  },
);
