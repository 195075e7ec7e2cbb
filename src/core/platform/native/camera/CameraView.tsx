import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraOutput,
  type CameraRef,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../../Camera';
import { logger } from '../logger';

interface NativeCameraViewProps extends CameraViewProps {
  output: CameraOutput;
}

/** `useCameraDevice` cannot tell loading from a missing camera, and never retries a failed lookup. */
async function findBackCamera(): Promise<CameraDevice | undefined> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  return deviceFactory.getDefaultCamera('back');
}

export function CameraView({
  output,
  isActive,
  isTorchOn,
  onStart,
  onStop,
  onUnavailable,
  onError,
}: NativeCameraViewProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    if (device === null) {
      findBackCamera()
        .then(backCamera =>
          backCamera ? setDevice(backCamera) : onUnavailable(),
        )
        .catch(onError);
    }
  }, [device, onError, onUnavailable]);

  // The torchMode prop would report a superseded torch change as a camera error.
  useEffect(() => {
    if (isRunning && device?.hasTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => logger.logError('Failed to set the torch mode', error));
    }
  }, [device, isRunning, isTorchOn]);

  if (device === null) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // The device orientation is arbitrary while the camera points down, so two photos of a sink could differ by a rotation.
      orientationSource="interface"
      resizeMode="cover"
      onStarted={() => {
        setIsRunning(true);
        onStart({ hasTorch: device.hasTorch });
      }}
      onStopped={() => {
        setIsRunning(false);
        onStop();
      }}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
