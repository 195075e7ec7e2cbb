import type { Image } from 'react-native-nitro-image';

export const JPEG_BYTES = [0xff, 0xd8, 0xff, 0xd9];

type ImageMembers = Pick<
  Image,
  | 'width'
  | 'height'
  | 'dispose'
  | 'toEncodedImageDataAsync'
  | 'toRawPixelDataAsync'
>;

/** Throws on use after `dispose`, like a recycled Android bitmap. */
export class FakeNativeImage implements ImageMembers {
  readonly width: number;
  readonly height: number;
  isDisposed = false;
  isEncoded = false;
  private readonly allImages: FakeNativeImage[];

  constructor(width: number, height: number, allImages: FakeNativeImage[]) {
    this.width = width;
    this.height = height;
    this.allImages = allImages;
    allImages.push(this);
  }

  dispose() {
    this.isDisposed = true;
  }

  async resizeAsync(width: number, height: number) {
    this.assertNotDisposed();
    return new FakeNativeImage(width, height, this.allImages);
  }

  async toRawPixelDataAsync() {
    this.assertNotDisposed();
    const { width, height } = this;
    const buffer = new ArrayBuffer(width * height * 4);
    return { width, height, buffer, pixelFormat: 'BGRA' as const };
  }

  async toEncodedImageDataAsync() {
    this.assertNotDisposed();
    this.isEncoded = true;
    const { width, height } = this;
    const { buffer } = new Uint8Array(JPEG_BYTES);
    return { width, height, buffer, imageFormat: 'jpg' as const };
  }

  private assertNotDisposed() {
    if (this.isDisposed) {
      throw new Error(`The ${this.width}x${this.height} image is disposed`);
    }
  }
}
