/** Reference photos, in a private directory that OS backups exclude. */
export interface PhotoFiles {
  writeFile(fileName: string, jpegBase64: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** A URI that `Image` can display. */
  getDisplayUri(fileName: string): string;
}
