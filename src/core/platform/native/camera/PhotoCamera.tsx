import { type ReactElement, useImperativeHandle } from 'react';
import type { Image } from 'react-native-nitro-image';
import {
  type CameraPhotoOutput,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CapturedPhoto, PhotoCameraProps } from '../../Camera';
import { CameraView } from './CameraView';
import { encodeJpeg, readAndDispose, readModelPixels } from './images';

async function captureImage<Result>(
  output: CameraPhotoOutput,
  readImage: (image: Image) => Promise<Result>,
): Promise<Result> {
  const photo = await output.capturePhoto(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
  return readAndDispose(photo, async () =>
    readAndDispose(await photo.toImageAsync(), readImage),
  );
}

async function readPhoto(image: Image): Promise<CapturedPhoto> {
  return {
    pixels: await readModelPixels(image),
    jpegBase64: await encodeJpeg(image),
  };
}

export function PhotoCamera({
  ref,
  ...viewProps
}: PhotoCameraProps): ReactElement {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.HD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      capturePixels: () => captureImage(output, readModelPixels),
      capturePhoto: () => captureImage(output, readPhoto),
    }),
    [output],
  );

  return <CameraView {...viewProps} output={output} />;
}
