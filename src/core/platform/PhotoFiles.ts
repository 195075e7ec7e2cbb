import type { RawPixels } from '../photo/pixels';

/** Reference photos, in a private directory that OS backups exclude. */
export interface PhotoFiles {
  writeFile(fileName: string, jpegBase64: string): Promise<void>;
  /** Rejects if the file is missing or is not an image. */
  readPixels(fileName: string): Promise<RawPixels>;
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** A URI that `Image` can display. */
  getDisplayUri(fileName: string): string;
}
