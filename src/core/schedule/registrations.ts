import isEqual from 'fast-deep-equal';

import type { Alarm } from '../../models/Alarm';
import type { NotificationTrigger } from '../platform/AlarmScheduler';
import { getAlarmId } from './occurrenceId';
import type { PlannedRule } from './planSystemRules';

/** Stores on each alarm what the OS accepted for it. Unchanged alarms keep their identity. */
export function recordRegistrations(
  alarms: Alarm[],
  registeredTriggers: NotificationTrigger[],
  registeredRules: PlannedRule[],
): Alarm[] {
  const systemAlarmIds = new Set(registeredRules.map(({ alarm }) => alarm.id));
  const triggerIdsByAlarmId = new Map<string, string[]>();
  for (const { id, occurrenceId } of registeredTriggers) {
    const alarmId = getAlarmId(occurrenceId);
    triggerIdsByAlarmId.set(alarmId, [
      ...(triggerIdsByAlarmId.get(alarmId) ?? []),
      id,
    ]);
  }

  return alarms.map(alarm => {
    const systemAlarmId = systemAlarmIds.has(alarm.id) ? alarm.id : null;
    const notificationIds = triggerIdsByAlarmId.get(alarm.id)?.sort() ?? [];
    const isUnchanged =
      systemAlarmId === alarm.systemAlarmId &&
      isEqual(notificationIds, alarm.notificationIds);
    return isUnchanged ? alarm : { ...alarm, systemAlarmId, notificationIds };
  });
}

export function isRegistered(alarm: Alarm): boolean {
  return alarm.systemAlarmId !== null || alarm.notificationIds.length > 0;
}
