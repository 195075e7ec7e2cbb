import { Mutex } from 'async-mutex';
import { atom } from 'jotai';

import { toExactOccurrence } from '../../core/schedule/osRequests';
import { createSessionTrigger } from '../../core/schedule/planSchedule';
import { SOUNDS } from '../../models/Sound';
import { isSystemAlarmActiveAtom } from '../deviceStatusAtoms';
import { servicesAtom } from '../servicesAtom';
import { activeSessionAtom, storedStateAtom } from '../stateAtoms';

const soundMutexAtom = atom(() => new Mutex());

/** Resolves to whether the active session's sound plays. Also restarts it after an interruption. */
const ensurePlaybackAtom = atom(null, async (get): Promise<boolean> => {
  const { alarmPlayer, logger } = get(servicesAtom);
  try {
    const playingFileName = await alarmPlayer.getPlayingFileName();
    // Read after the native call, during which the session can close.
    const session = get(activeSessionAtom);
    if (session === null) {
      return false;
    }
    const { fileName } = SOUNDS[session.soundId];
    if (playingFileName !== fileName) {
      await alarmPlayer.play(fileName);
    }
    // iOS can refuse playback without an error, such as during a call.
    return (await alarmPlayer.getPlayingFileName()) === fileName;
  } catch (error) {
    logger.logError('Failed to play the alarm sound', error);
    return false;
  }
});

/** Resolves to whether the system alarm accepted every open session. */
const sustainSystemAlarmAtom = atom(
  null,
  async (get, _set, isAppPlaying: boolean): Promise<boolean> => {
    const { logger, systemAlarm } = get(servicesAtom);
    try {
      for (const session of get(storedStateAtom).openSessions) {
        await systemAlarm.sustainOccurrence(
          toExactOccurrence(createSessionTrigger(session)),
          isAppPlaying,
        );
      }
      return true;
    } catch (error) {
      logger.logError('Failed to sustain the system alarm', error);
      return false;
    }
  },
);

/** Makes one sound while any session is open, and none otherwise. */
export const syncSoundAtom = atom(null, async (get, set): Promise<void> => {
  const { alarmPlayer, systemAlarm } = get(servicesAtom);
  // Outside the mutex, so that a slow native call cannot delay the stop.
  if (get(activeSessionAtom) === null) {
    alarmPlayer.stop();
    return;
  }

  await get(soundMutexAtom).runExclusive(async () => {
    if (!get(isSystemAlarmActiveAtom)) {
      await set(ensurePlaybackAtom);
    } else if (!systemAlarm.ownsPlayback) {
      const isAppPlaying = await set(ensurePlaybackAtom);
      await set(sustainSystemAlarmAtom, isAppPlaying);
    } else if (await set(sustainSystemAlarmAtom, false)) {
      alarmPlayer.stop();
    } else {
      await set(ensurePlaybackAtom);
    }
  });
});
