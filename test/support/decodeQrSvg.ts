import { readFileSync } from 'node:fs';

import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const IMAGE_SIZE = 740;

prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(
      readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    ).buffer,
  },
});

/** Reads a QR code with ZXing, which shares no code with the app's encoder. Transparent pixels count as black. */
export async function decodeQrSvg(svg: string) {
  const png = await sharp(Buffer.from(svg))
    .resize(IMAGE_SIZE)
    .flatten({ background: 'black' })
    .png()
    .toBuffer();
  const [{ text, position, symbol }] = await readBarcodes(new Uint8Array(png));
  const moduleSize = (position.topRight.x - position.topLeft.x) / symbol.width;
  return {
    payload: text,
    quietZoneModuleCount: Math.round(position.topLeft.x / moduleSize),
  };
}
