import { getDefaultStore, useAtomValue } from 'jotai';
import {
  type CSSProperties,
  type ReactElement,
  type RefObject,
  useEffect,
  useLayoutEffect,
} from 'react';

import type { CameraViewProps } from '../../../src/core/platform/Camera';
import { cameraConditionAtom, cameraSourceAtom } from './cameraSettings';
import type { FrameSource } from './frames';
import { WebcamVideo } from './WebcamVideo';

const PANEL_STORE = { store: getDefaultStore() };

interface PreviewCameraViewProps extends CameraViewProps {
  /** Receives the element that shows the picture, while the camera runs. */
  frameSourceRef: RefObject<FrameSource | null>;
}

export function PreviewCameraView({
  frameSourceRef,
  isActive,
  isTorchOn,
  onStart,
  onStop,
  onUnavailable,
  onError,
}: PreviewCameraViewProps): ReactElement | null {
  const { id, imageUrl } = useAtomValue(cameraSourceAtom, PANEL_STORE);
  const condition = useAtomValue(cameraConditionAtom, PANEL_STORE);
  const style: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    filter: isTorchOn ? 'brightness(1.25)' : undefined,
  };

  useEffect(() => {
    if (condition === 'missing') {
      onUnavailable();
    } else if (condition === 'failing') {
      onError(new Error('Simulated camera failure'));
    }
  }, [condition, onError, onUnavailable]);

  // A passive effect could run after the load event of a cached image.
  useLayoutEffect(
    () => () => {
      frameSourceRef.current = null;
      onStop();
    },
    [frameSourceRef, imageUrl, isActive, onStop],
  );

  function handleReady(frameSource: FrameSource): void {
    frameSourceRef.current = frameSource;
    onStart({ hasTorch: true });
  }

  if (!isActive || condition !== 'working') {
    return null;
  }
  if (imageUrl === null) {
    return (
      <WebcamVideo style={style} onReady={handleReady} onError={onError} />
    );
  }
  return (
    <img
      key={imageUrl}
      src={imageUrl}
      alt=""
      style={style}
      onLoad={event => handleReady(event.currentTarget)}
      onError={() => onError(new Error(`Cannot decode the image ${id}`))}
    />
  );
}
