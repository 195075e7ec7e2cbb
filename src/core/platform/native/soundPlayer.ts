import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { SoundPlayer } from '../SoundPlayer';
import { rejectOnTimeout } from './rejectOnTimeout';

const INFINITE_LOOP_COUNT = -1;

/** Both categories play in silent mode. The second argument is `mixWithOthers`. */
function setAudioCategory(): void {
  if (Platform.OS === 'android') {
    // Without mixing, the library pauses whenever another app takes audio focus.
    Sound.setCategory('Alarm', true);
  } else {
    // With mixing, the library adds a Bluetooth option that Playback rejects.
    Sound.setCategory('Playback', false);
  }
}

function loadSound(fileName: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(fileName, Sound.MAIN_BUNDLE, error => {
      if (error) {
        const details = JSON.stringify(error);
        reject(new Error(`Failed to load sound "${fileName}": ${details}`));
      } else {
        resolve(sound);
      }
    });
  });
}

/** `Sound.isPlaying` is a cached flag that stays true when playback fails to start. */
function readIsPlaying(sound: Sound): Promise<boolean> {
  return new Promise(resolve => {
    sound.getCurrentTime((_seconds, isPlaying?: boolean) =>
      resolve(isPlaying === true),
    );
  });
}

/** All players share the iOS audio session, so none of them deactivates it. */
export function createSoundPlayer(): SoundPlayer {
  let playback: { fileName: string; sound: Sound } | null = null;
  /** Incremented to cancel the `play` call that is loading. */
  let latestRequestId = 0;

  function stop(): void {
    latestRequestId += 1;
    // `release` also stops. After `stop` alone, an iOS route change restarts the loop.
    playback?.sound.release();
    playback = null;
  }

  async function playSound(fileName: string): Promise<void> {
    stop();
    const requestId = latestRequestId;
    setAudioCategory();
    const sound = await loadSound(fileName);
    if (requestId !== latestRequestId) {
      sound.release();
      return;
    }
    playback = { fileName, sound };
    sound.setNumberOfLoops(INFINITE_LOOP_COUNT).play();
  }

  return {
    stop,

    // On Android the library never calls back if MediaPlayer.prepareAsync throws.
    play: fileName => rejectOnTimeout('playSound', playSound(fileName)),

    async getPlayingFileName() {
      if (playback === null) {
        return null;
      }
      const { fileName, sound } = playback;
      const isPlaying = await rejectOnTimeout(
        'readIsPlaying',
        readIsPlaying(sound),
      );
      return isPlaying && sound.isLoaded() ? fileName : null;
    },
  };
}
