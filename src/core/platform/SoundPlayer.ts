/** Plays one bundled sound at a time, with the silent switch on too. */
export interface SoundPlayer {
  /** Loops the file, replacing the current sound. Resolves once it plays. */
  play(fileName: string): Promise<void>;
  /** Also cancels a `play` that is still loading. */
  stop(): void;
  /** Null when nothing is playing, including after the OS interrupted playback. */
  getPlayingFileName(): Promise<string | null>;
}
