import type { RawPixels } from '../../src/core/photo/pixels';
import type { PhotoFiles } from '../../src/core/platform/PhotoFiles';
import { decodeScene } from './fakeScenes';

export class FakePhotoFiles implements PhotoFiles {
  readonly files = new Map<string, string>();

  async writeFile(fileName: string, jpegBase64: string): Promise<void> {
    this.files.set(fileName, jpegBase64);
  }

  async readPixels(fileName: string): Promise<RawPixels> {
    return decodeScene(this.files.get(fileName));
  }

  async deleteFile(fileName: string): Promise<void> {
    this.files.delete(fileName);
  }

  async listFileNames(): Promise<string[]> {
    return [...this.files.keys()];
  }

  getDisplayUri(fileName: string): string {
    return `data:image/jpeg;base64,${this.files.get(fileName)}`;
  }
}
