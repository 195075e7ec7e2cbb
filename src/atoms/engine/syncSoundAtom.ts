import { Mutex } from 'async-mutex';
import { atom } from 'jotai';

import type { DeviceServices } from '../../core/platform/DeviceServices';
import { toExactOccurrence } from '../../core/schedule/osRequests';
import { createSessionTrigger } from '../../core/schedule/planSchedule';
import type { OpenSession } from '../../models/Session';
import { SOUNDS } from '../../models/Sound';
import { isSystemAlarmActiveAtom } from '../deviceStatusAtoms';
import { servicesAtom } from '../servicesAtom';
import { storedStateAtom } from '../stateAtoms';

const soundMutexAtom = atom(() => new Mutex());

/** Returns whether the sound plays. Also restarts it after an interruption. */
async function ensurePlayback(
  { alarmPlayer, logger }: DeviceServices,
  session: OpenSession,
): Promise<boolean> {
  const { fileName } = SOUNDS[session.soundId];
  try {
    if ((await alarmPlayer.getPlayingFileName()) !== fileName) {
      await alarmPlayer.play(fileName);
    }
    // iOS can refuse playback without an error, such as during a call.
    return (await alarmPlayer.getPlayingFileName()) === fileName;
  } catch (error) {
    logger.logError(`Failed to play ${fileName}`, error);
    return false;
  }
}

/** Returns whether the system alarm accepted every session. */
async function sustainSystemAlarm(
  { logger, systemAlarm }: DeviceServices,
  sessions: OpenSession[],
  isAppPlaying: boolean,
): Promise<boolean> {
  try {
    for (const session of sessions) {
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
}

/** Makes one sound while any session is open, and none otherwise. */
export const syncSoundAtom = atom(null, async (get): Promise<void> => {
  const services = get(servicesAtom);
  await get(soundMutexAtom).runExclusive(async () => {
    const { openSessions } = get(storedStateAtom);
    if (openSessions.length === 0) {
      services.alarmPlayer.stop();
      return;
    }

    if (!get(isSystemAlarmActiveAtom)) {
      await ensurePlayback(services, openSessions[0]);
    } else if (!services.systemAlarm.ownsPlayback) {
      const isAppPlaying = await ensurePlayback(services, openSessions[0]);
      await sustainSystemAlarm(
        services,
        get(storedStateAtom).openSessions,
        isAppPlaying,
      );
    } else if (await sustainSystemAlarm(services, openSessions, false)) {
      services.alarmPlayer.stop();
    } else {
      await ensurePlayback(services, openSessions[0]);
    }
  });
});
