import {
  prepareZXingModule,
  readBarcodes,
  type ReadResult,
  writeBarcode,
  type WriterOptions,
} from 'zxing-wasm/full';

import type {
  CodeFormat,
  ScannedCode,
} from '../../../src/core/platform/Camera';

/** ZXing already gives the text of a UPC-A code its leading zero. */
const FORMAT_BY_ZXING_FORMAT: Partial<
  Record<ReadResult['format'], CodeFormat>
> = {
  QRCode: 'qr',
  EAN13: 'ean13',
  UPCA: 'ean13',
  EAN8: 'ean8',
  UPCE: 'upcE',
  Code128: 'code128',
  Code39: 'code39',
  Code93: 'code93',
  Codabar: 'codabar',
  ITF: 'itf',
  DataMatrix: 'dataMatrix',
  PDF417: 'pdf417',
  Aztec: 'aztec',
};

export interface SampleCode {
  name: string;
  payload: string;
  format: WriterOptions['format'];
  packageColor: string;
}

prepareZXingModule({
  overrides: {
    locateFile: (fileName: string) =>
      `/files/node_modules/zxing-wasm/dist/full/${fileName}`,
  },
});

export async function decodeFrame(frame: ImageData): Promise<ScannedCode[]> {
  const results = await readBarcodes(frame, { textMode: 'Plain' });
  return results.flatMap(result => {
    const format = FORMAT_BY_ZXING_FORMAT[result.format];
    return format && result.text ? [{ payload: result.text, format }] : [];
  });
}

/** Returns the URL of a picture of a package with the code on its label. */
export async function drawSampleCode({
  name,
  payload,
  format,
  packageColor,
}: SampleCode): Promise<string> {
  const { svg } = await writeBarcode(payload, { format });
  return createSvgUrl(
    `<svg xmlns="http://www.w3.org/2000/svg" width="750" height="1000" viewBox="0 0 600 800">
      <rect width="600" height="800" fill="#CFC6B8"/>
      <rect y="620" width="600" height="180" fill="#8C7358"/>
      <rect x="160" y="230" width="280" height="430" rx="36" fill="${packageColor}"/>
      <rect x="200" y="310" width="200" height="190" rx="10" fill="white"/>
      <text x="300" y="338" font-family="sans-serif" font-size="18" text-anchor="middle">${name}</text>
      <image x="209.6" y="348" width="180.8" height="144" href="${createSvgUrl(svg)}"/>
    </svg>`,
  );
}

function createSvgUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
