import type { SoundPlayer } from '../../src/core/platform/SoundPlayer';

export class FakeSoundPlayer implements SoundPlayer {
  playingFileName: string | null = null;

  async play(fileName: string): Promise<void> {
    this.playingFileName = fileName;
  }

  stop(): void {
    this.playingFileName = null;
  }

  async getPlayingFileName(): Promise<string | null> {
    return this.playingFileName;
  }
}
