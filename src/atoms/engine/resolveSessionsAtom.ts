import { millisecondsInMinute } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';
import { atom } from 'jotai';

import type { DeviceServices } from '../../core/platform/DeviceServices';
import {
  resolveSessions,
  type RingingReport,
} from '../../core/session/resolveSessions';
import { servicesAtom } from '../servicesAtom';
import { nowAtom, storedStateAtom } from '../stateAtoms';
import { storageMutexAtom } from './storageAtoms';

/** False until the app knows whether an alarm is ringing. */
export const hasResolvedSessionsAtom = atom(false);

const MAX_REPORT_AGE_MS = millisecondsInMinute;

async function getRingingReport(
  { alarmPlayer, logger, systemAlarm }: DeviceServices,
  isAppOpening: boolean,
): Promise<RingingReport> {
  try {
    return {
      firedOccurrences: await systemAlarm.getFiredOccurrences(),
      // An open session can be abandoned only at launch or foreground.
      isAppRinging:
        !isAppOpening || (await alarmPlayer.getPlayingFileName()) !== null,
    };
  } catch (error) {
    logger.logError('Failed to read what is ringing', error);
    return { firedOccurrences: null, isAppRinging: true };
  }
}

/** A report from before a suspension of the app omits the alarms that have fired since. */
async function getCurrentRingingReport(
  services: DeviceServices,
  isAppOpening: boolean,
): Promise<RingingReport> {
  const requestedAtMs = services.clock.getNow().getTime();
  const report = await getRingingReport(services, isAppOpening);
  const reportAgeMs = services.clock.getNow().getTime() - requestedAtMs;
  return reportAgeMs > MAX_REPORT_AGE_MS
    ? getRingingReport(services, isAppOpening)
    : report;
}

/** Opens due sessions and abandons missed ones, in memory. */
export const resolveSessionsAtom = atom(
  null,
  async (get, set, isAppOpening: boolean): Promise<void> => {
    const services = get(servicesAtom);
    await get(storageMutexAtom).runExclusive(async () => {
      const report = await getCurrentRingingReport(services, isAppOpening);
      const now = services.clock.getNow();
      set(storedStateAtom, state => {
        const resolvedState = resolveSessions(state, now, report);
        return isEqual(resolvedState, state) ? state : resolvedState;
      });
      set(nowAtom, now);
      set(hasResolvedSessionsAtom, true);
    });
  },
);
