import { useEffect, useImperativeHandle } from 'react';

import type {
  CameraViewProps,
  CodeScannerProps,
  PhotoCameraHandle,
  PhotoCameraProps,
  ScannedCode,
} from '../../src/core/platform/Camera';
import { Emitter } from './Emitter';
import { encodeScene, renderScene, type SceneName } from './fakeScenes';

export class FakeCamera implements PhotoCameraHandle {
  /** Applies the next time that a view starts the camera. */
  state: 'working' | 'unresponsive' | 'failing' | 'missing' = 'working';
  hasTorch = true;
  /** What the lens sees. The default is the scene of `buildPhoto()`. */
  scene: SceneName = 'reference';
  /** The props of the mounted view. */
  view: CameraViewProps | null = null;
  /** Emit the codes of one frame to scan them. */
  readonly frames = new Emitter<ScannedCode[]>();

  async capturePixels() {
    return renderScene(this.scene);
  }

  async capturePhoto() {
    return {
      pixels: await this.capturePixels(),
      jpegBase64: encodeScene(this.scene),
    };
  }
}

function useFakeView(camera: FakeCamera, props: CameraViewProps) {
  const { isActive, onStart, onStop, onUnavailable, onError } = props;

  useEffect(() => {
    camera.view = props;
    return () => {
      camera.view = null;
    };
  });

  useEffect(() => {
    if (!isActive) {
      onStop();
    } else if (camera.state === 'working') {
      onStart({ hasTorch: camera.hasTorch });
    } else if (camera.state === 'failing') {
      onError(new Error('The camera session failed'));
    } else if (camera.state === 'missing') {
      onUnavailable();
    }
  }, [camera, isActive, onError, onStart, onStop, onUnavailable]);
}

export function createFakeCameraViews(camera: FakeCamera) {
  function PhotoCamera({ ref, ...viewProps }: PhotoCameraProps) {
    useFakeView(camera, viewProps);
    useImperativeHandle(ref, () => camera);
    return null;
  }

  function CodeScanner({ onScan, ...viewProps }: CodeScannerProps) {
    useFakeView(camera, viewProps);
    useEffect(
      () => (viewProps.isActive ? camera.frames.subscribe(onScan) : undefined),
      [viewProps.isActive, onScan],
    );
    return null;
  }

  return { PhotoCamera, CodeScanner };
}
