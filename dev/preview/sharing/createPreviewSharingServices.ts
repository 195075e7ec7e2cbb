import { toPng } from 'html-to-image';

import type {
  SharingServices,
  ViewCapture,
} from '../../../src/core/platform/SharingServices';
import { browserSharing } from './browserSharing';
import { PreviewGradient } from './PreviewGradient';

const viewCapture: ViewCapture = {
  async capturePng(view, { width, height }) {
    // In react-native-web, the ref of a View is its DOM element.
    const dataUrl = await toPng(view as unknown as HTMLElement, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
    });
    return dataUrl.split(',')[1];
  },
};

export function createPreviewSharingServices(): SharingServices {
  return { sharing: browserSharing, viewCapture, Gradient: PreviewGradient };
}
