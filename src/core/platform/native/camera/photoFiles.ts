import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from 'react-native-fs';
import { Images } from 'react-native-nitro-image';

import type { PhotoFiles } from '../../PhotoFiles';
import { readAndDispose, readModelPixels } from './images';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

export const photoFiles: PhotoFiles = {
  async writeFile(fileName, jpegBase64) {
    // Android ignores this option. Its manifest disables backups instead.
    await mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await writeFile(getPath(fileName), jpegBase64, 'base64');
  },
  async readPixels(fileName) {
    const image = await Images.loadFromFileAsync(getPath(fileName));
    return readAndDispose(image, readModelPixels);
  },
  deleteFile: fileName => unlink(getPath(fileName)),
  async listFileNames() {
    return (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [];
  },
  getDisplayUri: fileName => `file://${getPath(fileName)}`,
};
