import type { ScannedCode } from 'react-native-vision-camera';
import type { Barcode } from 'react-native-vision-camera-barcode-scanner';

import { AndroidCodeScanner } from '../../../../../src/core/platform/native/camera/AndroidCodeScanner';
import { IosCodeScanner } from '../../../../../src/core/platform/native/camera/IosCodeScanner';
import { native } from './fakeNitroModules';
import { renderCameraView } from './renderCameraView';

jest.mock('react-native-nitro-modules', () => require('./fakeNitroModules'));

async function scanOnIos(objects: Partial<ScannedCode>[]) {
  const onScan = jest.fn();
  await renderCameraView(IosCodeScanner, { onScan });
  const [onObjectsScanned] = native.setOnObjectsScannedCallback.mock.lastCall!;
  onObjectsScanned(objects);
  return onScan.mock.lastCall[0];
}

async function scanOnAndroid(barcodes: Partial<Barcode>[]) {
  const onScan = jest.fn();
  await renderCameraView(AndroidCodeScanner, { onScan });
  const [options] = native.createBarcodeScannerOutput.mock.lastCall!;
  options.onBarcodeScanned(barcodes as Barcode[]);
  return onScan.mock.lastCall[0];
}

it('reports a UPC-A code in one form on both systems', async () => {
  const expected = [{ payload: '0036000291452', format: 'ean13' }];

  expect(await scanOnIos([{ type: 'ean-13', value: '0036000291452' }])).toEqual(
    expected,
  );
  expect(
    await scanOnAndroid([{ format: 'upc-a', rawValue: '036000291452' }]),
  ).toEqual(expected);
});

it.each(['036000291452', ' Mixed Case '])(
  'leaves the QR payload %p unchanged',
  async payload => {
    const expected = [{ payload, format: 'qr' }];

    expect(await scanOnIos([{ type: 'qr', value: payload }])).toEqual(expected);
    expect(
      await scanOnAndroid([{ format: 'qr-code', rawValue: payload }]),
    ).toEqual(expected);
  },
);

it('omits iOS objects without a text payload', async () => {
  const codes = await scanOnIos([
    { type: 'face' },
    { type: 'qr', value: undefined },
    { type: 'qr', value: '' },
  ]);

  expect(codes).toEqual([]);
});

it('omits Android barcodes without a text payload or a known format', async () => {
  const codes = await scanOnAndroid([
    { format: 'qr-code', rawValue: undefined },
    { format: 'unknown', rawValue: '1' },
  ]);

  expect(codes).toEqual([]);
});

it('reports an ML Kit failure as a camera error', async () => {
  const error = new Error('Detector is closed');
  const onScan = jest.fn();
  const { props } = await renderCameraView(AndroidCodeScanner, { onScan });

  native.createBarcodeScannerOutput.mock.lastCall![0].onError(error);

  expect(props.onError).toHaveBeenCalledWith(error);
});

it.each([
  ['iOS', IosCodeScanner],
  ['Android', AndroidCodeScanner],
])(
  'does not reconfigure the %s session on a render',
  async (_platform, Scanner) => {
    const onScan = jest.fn();
    const { updateProps } = await renderCameraView(Scanner, { onScan });

    await updateProps({ isTorchOn: true, onError: jest.fn() });

    expect(native.session.configure).toHaveBeenCalledTimes(1);
  },
);
