import type { ReactElement } from 'react';
import {
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { CodeFormat, CodeScannerProps, ScannedCode } from '../../Camera';
import { CameraView } from './CameraView';

/** AVFoundation already reports UPC-A as EAN-13 with a leading zero. */
const FORMAT_BY_OBJECT_TYPE: Partial<Record<ScannedObjectType, CodeFormat>> = {
  qr: 'qr',
  'ean-13': 'ean13',
  'ean-8': 'ean8',
  'upc-e': 'upcE',
  'code-128': 'code128',
  'code-39': 'code39',
  'code-93': 'code93',
  codabar: 'codabar',
  'itf-14': 'itf',
  'interleaved-2-of-5': 'itf',
  'data-matrix': 'dataMatrix',
  'pdf-417': 'pdf417',
  aztec: 'aztec',
};

/** A new array on each render would reconfigure the camera. */
const OBJECT_TYPES = Object.keys(FORMAT_BY_OBJECT_TYPE) as ScannedObjectType[];

function convertObject(object: ScannedObject): ScannedCode | null {
  const format = FORMAT_BY_OBJECT_TYPE[object.type];
  const payload = isScannedCode(object) ? object.value : undefined;
  return format && payload ? { payload, format } : null;
}

export function IosCodeScanner({
  onScan,
  ...viewProps
}: CodeScannerProps): ReactElement {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      onScan(objects.map(convertObject).filter(code => code !== null)),
  });

  return <CameraView {...viewProps} output={output} />;
}
