import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { atom } from 'jotai';

import type { AlarmSchedule } from '../../core/platform/SystemAlarm';
import {
  toAlarmRule,
  toExactOccurrence,
  toNotificationTrigger,
} from '../../core/schedule/osRequests';
import {
  createTestTrigger,
  planSchedule,
  type SchedulePlan,
} from '../../core/schedule/planSchedule';
import { recordRegistrations } from '../../core/schedule/registrations';
import { syncNotifications } from '../../core/schedule/syncNotifications';
import {
  deviceStatusAtom,
  hasSystemAlarmStatusAtom,
  isSystemAlarmActiveAtom,
  uses24HourClockAtom,
} from '../deviceStatusAtoms';
import { servicesAtom } from '../servicesAtom';
import { nowAtom, storedStateAtom, testAlarmAtom } from '../stateAtoms';
import { flushStateAtom, isStateLoadedAtom } from './storageAtoms';

/** True while the OS may hold other alarms than the stored ones. */
export const hasSchedulingFailureAtom = atom(false);

const scheduleMutexAtom = atom(() => new Mutex());

/** What the system alarm holds, so that it is not sent again. Null forces the next send. */
export const acceptedScheduleAtom = atom<AlarmSchedule | null>(null);

/** Resolves to whether the system alarm accepted the schedule. */
const syncSystemAlarmAtom = atom(
  null,
  async (
    get,
    set,
    plan: SchedulePlan,
    isAppOpening: boolean,
  ): Promise<boolean> => {
    const { logger, systemAlarm } = get(servicesAtom);
    // An unknown authorization must not clear the rules that are already registered.
    if (!get(hasSystemAlarmStatusAtom)) {
      return false;
    }
    const { closedOccurrences, testAlarm } = get(storedStateAtom);
    const isActive = get(isSystemAlarmActiveAtom);
    const schedule: AlarmSchedule = {
      rules: isActive ? plan.systemRules.map(toAlarmRule) : [],
      testOccurrence:
        isActive && testAlarm
          ? toExactOccurrence(createTestTrigger(testAlarm))
          : null,
      closedOccurrenceIds: closedOccurrences.map(({ id }) => id),
    };
    if (!isAppOpening && isEqual(schedule, get(acceptedScheduleAtom))) {
      return true;
    }

    try {
      await systemAlarm.replaceSchedule(schedule);
      set(acceptedScheduleAtom, schedule);
      return true;
    } catch (error) {
      logger.logError('Failed to schedule the system alarm', error);
      set(acceptedScheduleAtom, null);
      return false;
    }
  },
);

/** Makes the OS hold the planned system alarms and notifications, and records what it accepted. */
export const syncScheduleAtom = atom(
  null,
  async (get, set, isAppOpening: boolean): Promise<void> => {
    const { alarmScheduler, logger, systemAlarm } = get(servicesAtom);
    await get(scheduleMutexAtom).runExclusive(async () => {
      // Planning from unread data would cancel every alarm.
      if (!get(isStateLoadedAtom)) {
        return;
      }
      // The clock may have passed an occurrence that has no session yet; `nowAtom` has not.
      const plan = planSchedule(
        get(storedStateAtom),
        get(nowAtom),
        alarmScheduler.maxPendingCount,
      );

      const isScheduleAccepted = await set(
        syncSystemAlarmAtom,
        plan,
        isAppOpening,
      );
      const isSystemAlarmRegistered =
        isScheduleAccepted && get(isSystemAlarmActiveAtom);
      // Android may block the service of a battery-restricted app.
      const isAlarmSilent =
        isSystemAlarmRegistered &&
        systemAlarm.ownsPlayback &&
        !get(deviceStatusAtom).systemAlarm.isBatteryRestricted;
      const triggers = plan.triggers.map(trigger =>
        toNotificationTrigger(trigger, {
          uses24HourClock: get(uses24HourClockAtom),
          isAlarmSilent,
        }),
      );
      const { registeredTriggers, errors } = await syncNotifications(
        alarmScheduler,
        triggers,
        get(testAlarmAtom)?.id,
      );

      errors.forEach(error =>
        logger.logError('Failed to schedule notifications', error),
      );
      set(hasSchedulingFailureAtom, !isScheduleAccepted || errors.length > 0);
      // The OS keeps triggers pending without the permission, but shows none of them.
      const canNotify =
        get(deviceStatusAtom).permissions.notifications === 'granted';
      set(storedStateAtom, state => {
        const alarms = recordRegistrations(
          state.alarms,
          canNotify ? registeredTriggers : [],
          isSystemAlarmRegistered ? plan.systemRules : [],
        );
        return isEqual(alarms, state.alarms) ? state : { ...state, alarms };
      });
    });
    await set(flushStateAtom);
  },
);
