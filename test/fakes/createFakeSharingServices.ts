import type {
  Sharing,
  SharingServices,
} from '../../src/core/platform/SharingServices';
import { FakeGradient } from './fakeViews';

class FakeSharing implements Sharing {
  /** False if the user dismisses the share sheet or print dialog. */
  isConfirmed = true;
  readonly sharedImages: { pngBase64: string; fileName: string }[] = [];
  readonly printedPages: string[] = [];

  async sharePng(pngBase64: string, fileName: string): Promise<boolean> {
    this.sharedImages.push({ pngBase64, fileName });
    return this.isConfirmed;
  }

  async printHtml(html: string): Promise<boolean> {
    this.printedPages.push(html);
    return this.isConfirmed;
  }
}

export function createFakeSharingServices() {
  return {
    sharing: new FakeSharing(),
    viewCapture: {
      capturePng: async (_view, { width, height }) => `png-${width}x${height}`,
    },
    Gradient: FakeGradient,
  } satisfies SharingServices;
}
