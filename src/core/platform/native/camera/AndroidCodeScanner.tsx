import type { ReactElement } from 'react';
import {
  type Barcode,
  type BarcodeFormat,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { CodeFormat, CodeScannerProps, ScannedCode } from '../../Camera';
import { CameraView } from './CameraView';

const FORMAT_BY_BARCODE_FORMAT: Record<BarcodeFormat, CodeFormat | null> = {
  'qr-code': 'qr',
  'ean-13': 'ean13',
  'upc-a': 'ean13',
  'ean-8': 'ean8',
  'upc-e': 'upcE',
  'code-128': 'code128',
  'code-39': 'code39',
  'code-93': 'code93',
  codabar: 'codabar',
  itf: 'itf',
  'data-matrix': 'dataMatrix',
  'pdf-417': 'pdf417',
  aztec: 'aztec',
  unknown: null,
};

/** A new array on each render would reconfigure the camera. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['all-formats'];

function convertBarcode(barcode: Barcode): ScannedCode | null {
  const format = FORMAT_BY_BARCODE_FORMAT[barcode.format];
  if (!format || !barcode.rawValue) {
    return null;
  }
  const prefix = barcode.format === 'upc-a' ? '0' : '';
  return { payload: prefix + barcode.rawValue, format };
}

export function AndroidCodeScanner({
  onScan,
  ...viewProps
}: CodeScannerProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onScan(barcodes.map(convertBarcode).filter(code => code !== null)),
    onError: viewProps.onError,
  });

  return <CameraView {...viewProps} output={output} />;
}
