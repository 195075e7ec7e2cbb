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
import { rejectOnTimeout } from '../rejectOnTimeout';
import { readAndDispose, readModelPixels } from './images';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

async function writePhoto(fileName: string, jpegBase64: string): Promise<void> {
  // Android ignores this option. Its manifest disables backups instead.
  await mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await writeFile(getPath(fileName), jpegBase64, 'base64');
}

async function listPhotos(): Promise<string[]> {
  return (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [];
}

export const photoFiles: PhotoFiles = {
  writeFile: (fileName, jpegBase64) =>
    rejectOnTimeout('writeFile', writePhoto(fileName, jpegBase64)),
  async readPixels(fileName) {
    const image = await Images.loadFromFileAsync(getPath(fileName));
    return readAndDispose(image, readModelPixels);
  },
  deleteFile: fileName =>
    rejectOnTimeout('deleteFile', unlink(getPath(fileName))),
  listFileNames: () => rejectOnTimeout('listFileNames', listPhotos()),
  getDisplayUri: fileName => `file://${getPath(fileName)}`,
};
