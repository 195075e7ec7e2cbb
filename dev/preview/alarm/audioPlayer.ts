import type { SoundPlayer } from '../../../src/core/platform/SoundPlayer';

export function createAudioPlayer(): SoundPlayer {
  const audio = document.body.appendChild(new Audio());
  audio.loop = true;
  // A browser stays paused before the first click, which the engine treats as an interruption.
  audio.autoplay = true;
  let currentFileName: string | null = null;

  return {
    async play(fileName) {
      currentFileName = fileName;
      audio.src = `/files/assets/sounds/${fileName}`;
    },
    stop: () => audio.pause(),
    getPlayingFileName: async () => (audio.paused ? null : currentFileName),
  };
}
