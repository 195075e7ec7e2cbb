import { atom } from 'jotai';

import { requiresPro } from '../core/entitlement/access';
import { probeMotionSensor } from '../core/motion/probeMotionSensor';
import {
  type AlarmStatusContext,
  getNextAlarmInstant,
} from '../core/readiness/alarmStatus';
import {
  listProblems,
  runReadinessChecks,
} from '../core/readiness/readinessChecks';
import { formatCountdown } from '../core/time/formatting';
import { TASK_TYPES } from '../models/Task';
import { deviceStatusAtom, isSystemAlarmActiveAtom } from './deviceStatusAtoms';
import { hasUnsavedStateAtom } from './engine/storageAtoms';
import { hasSchedulingFailureAtom } from './engine/syncScheduleAtom';
import { servicesAtom } from './servicesAtom';
import {
  alarmsAtom,
  entitlementAtom,
  isProAtom,
  nowAtom,
  settingsAtom,
} from './stateAtoms';

/** The result of the last probe. Null before the first one. */
export const isMotionSensorWorkingAtom = atom<boolean | null>(null);

export const checkMotionSensorAtom = atom(
  null,
  async (get, set): Promise<boolean> => {
    const { accelerometer, clock } = get(servicesAtom);
    const isWorking = await probeMotionSensor(accelerometer, clock);
    set(isMotionSensorWorkingAtom, isWorking);
    return isWorking;
  },
);

const enabledTaskTypesAtom = atom(get =>
  TASK_TYPES.filter(
    taskType =>
      (get(isProAtom) || !requiresPro(taskType)) &&
      get(alarmsAtom).some(
        alarm => alarm.enabled && alarm.taskType === taskType,
      ),
  ),
);

export const needsMotionSensorAtom = atom(get =>
  get(enabledTaskTypesAtom).includes('jump'),
);

export const readinessChecksAtom = atom(get => {
  const { permissions, systemAlarm } = get(deviceStatusAtom);
  return runReadinessChecks({
    hasSchedulingFailure: get(hasSchedulingFailureAtom),
    hasUnsavedState: get(hasUnsavedStateAtom),
    permissions,
    systemAlarm,
    systemAlarmsEnabled: get(settingsAtom).systemAlarmsEnabled,
    isVolumeEnforced:
      get(isSystemAlarmActiveAtom) &&
      get(servicesAtom).systemAlarm.ownsPlayback,
    isMotionSensorWorking: get(isMotionSensorWorkingAtom),
    taskTypes: get(enabledTaskTypesAtom),
  });
});

/** Most serious first. */
export const readinessProblemsAtom = atom(get =>
  listProblems(get(readinessChecksAtom)),
);

/** True if scheduling failed, or if neither notifications nor the system alarm are allowed. */
export const isSchedulingBlockedAtom = atom(get => {
  const hasDeliveryChannel =
    get(deviceStatusAtom).permissions.notifications === 'granted' ||
    get(isSystemAlarmActiveAtom);
  return get(hasSchedulingFailureAtom) || !hasDeliveryChannel;
});

export const alarmStatusContextAtom = atom((get): AlarmStatusContext => ({
  entitlement: get(entitlementAtom),
  now: get(nowAtom),
  isSchedulingBlocked: get(isSchedulingBlockedAtom),
}));

/** The time left until the next saved alarm rings, as text. Null if none will. */
export const nextAlarmCountdownAtom = atom(get => {
  const context = get(alarmStatusContextAtom);
  const instant = getNextAlarmInstant(get(alarmsAtom), context);
  return instant && formatCountdown(instant, context.now);
});
