import type { PhotoFiles } from '../../../src/core/platform/PhotoFiles';
import { PREVIEW_KEYS } from '../storageKeys';
import { readModelPixels } from './frames';

const PREFIX = PREVIEW_KEYS.photoFilePrefix;

function getDisplayUri(fileName: string): string {
  return `data:image/jpeg;base64,${localStorage.getItem(PREFIX + fileName) ?? ''}`;
}

export const previewPhotoFiles: PhotoFiles = {
  async writeFile(fileName, jpegBase64) {
    localStorage.setItem(PREFIX + fileName, jpegBase64);
  },
  async readPixels(fileName) {
    const image = new Image();
    image.src = getDisplayUri(fileName);
    await image.decode();
    return readModelPixels(image);
  },
  async deleteFile(fileName) {
    localStorage.removeItem(PREFIX + fileName);
  },
  async listFileNames() {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(PREFIX))
      .map(key => key.slice(PREFIX.length));
  },
  getDisplayUri,
};
