import type { Ref } from 'react';

import type { RawPixels } from '../photo/pixels';

/** A live picture from the back camera. It fills its parent and requires the camera permission. */
export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  onStart: (capabilities: { hasTorch: boolean }) => void;
  /** The camera was paused, or the system interrupted it. */
  onStop: () => void;
  /** The device has no back camera. */
  onUnavailable: () => void;
  onError: (error: unknown) => void;
}

export interface CapturedPhoto {
  pixels: RawPixels;
  jpegBase64: string;
}

/** Captures stay in memory. Neither method writes a file. */
export interface PhotoCameraHandle {
  capturePixels(): Promise<RawPixels>;
  capturePhoto(): Promise<CapturedPhoto>;
}

export interface PhotoCameraProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

/** A UPC-A code is reported as `ean13`, with a leading zero. */
export const CODE_FORMATS = [
  'qr',
  'ean13',
  'ean8',
  'upcE',
  'code128',
  'code39',
  'code93',
  'codabar',
  'itf',
  'dataMatrix',
  'pdf417',
  'aztec',
] as const;

export type CodeFormat = (typeof CODE_FORMATS)[number];

export interface ScannedCode {
  /** Never empty. */
  payload: string;
  format: CodeFormat;
}

export interface CodeScannerProps extends CameraViewProps {
  /** Called with the codes in one frame, many times a second. The list can be empty. */
  onScan: (codes: ScannedCode[]) => void;
}
