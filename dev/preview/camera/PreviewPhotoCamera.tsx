import { type ReactElement, useImperativeHandle, useRef } from 'react';

import type { PhotoCameraProps } from '../../../src/core/platform/Camera';
import { encodeJpeg, type FrameSource, readModelPixels } from './frames';
import { PreviewCameraView } from './PreviewCameraView';

export function PreviewPhotoCamera({
  ref,
  ...viewProps
}: PhotoCameraProps): ReactElement {
  const frameSourceRef = useRef<FrameSource>(null);

  function getFrameSource(): FrameSource {
    if (frameSourceRef.current === null) {
      throw new Error('Cannot capture while the camera is stopped');
    }
    return frameSourceRef.current;
  }

  useImperativeHandle(ref, () => ({
    capturePixels: async () => readModelPixels(getFrameSource()),
    capturePhoto: async () => ({
      pixels: readModelPixels(getFrameSource()),
      jpegBase64: encodeJpeg(getFrameSource()),
    }),
  }));

  return <PreviewCameraView {...viewProps} frameSourceRef={frameSourceRef} />;
}
