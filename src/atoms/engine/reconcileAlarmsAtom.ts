import { atom } from 'jotai';

import { refreshDeviceStatusAtom } from '../deviceStatusAtoms';
import { servicesAtom } from '../servicesAtom';
import { activeSessionAtom } from '../stateAtoms';
import { deleteUnusedPhotosAtom } from './deleteUnusedPhotosAtom';
import { resolveSessionsAtom } from './resolveSessionsAtom';
import { flushStateAtom } from './storageAtoms';
import { syncScheduleAtom } from './syncScheduleAtom';
import { syncSoundAtom } from './syncSoundAtom';

const dismissDeliveredAlarmsAtom = atom(null, async (get): Promise<void> => {
  const { alarmScheduler, logger } = get(servicesAtom);
  try {
    await alarmScheduler.dismissDeliveredAlarms();
  } catch (error) {
    logger.logError('Failed to dismiss delivered notifications', error);
  }
});

/**
 * The one path from stored data and the clock to sound and OS alarms. Running
 * it twice changes nothing. It never rejects: each step reports its failure
 * and lets the others run. `isAppOpening` is true at launch and foreground.
 */
export const reconcileAlarmsAtom = atom(
  null,
  async (
    get,
    set,
    { isAppOpening = false }: { isAppOpening?: boolean } = {},
  ): Promise<void> => {
    await set(refreshDeviceStatusAtom);
    await set(resolveSessionsAtom, isAppOpening);
    await Promise.all([set(syncSoundAtom), set(flushStateAtom)]);
    if (get(activeSessionAtom) === null) {
      await set(dismissDeliveredAlarmsAtom);
    }
    await set(syncScheduleAtom, isAppOpening);
    await set(deleteUnusedPhotosAtom);
  },
);
