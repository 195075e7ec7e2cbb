import type {
  AlarmScheduler,
  NotificationTrigger,
  PlannedAlarm,
} from '../platform/AlarmScheduler';
import { getAlarmId } from './occurrenceId';

export interface NotificationSyncResult {
  /** The planned triggers that the OS now holds. */
  registeredTriggers: NotificationTrigger[];
  errors: unknown[];
}

function groupByAlarm(triggers: NotificationTrigger[]): PlannedAlarm[] {
  const alarmIds = triggers.map(({ occurrenceId }) => getAlarmId(occurrenceId));
  return [...new Set(alarmIds)].map(alarmId => ({
    alarmId,
    triggers: triggers.filter((_, index) => alarmIds[index] === alarmId),
  }));
}

/** Returns the IDs that were pending. */
async function cancelStaleTriggers(
  scheduler: AlarmScheduler,
  triggers: NotificationTrigger[],
): Promise<Set<string>> {
  const pendingIds = await scheduler.getPendingIds();
  const plannedIds = new Set(triggers.map(({ id }) => id));
  const staleIds = pendingIds.filter(id => !plannedIds.has(id));
  if (staleIds.length > 0) {
    await scheduler.cancel(staleIds);
  }
  return new Set(pendingIds);
}

/** Cancels and schedules the difference between `triggers` and what the OS holds. */
export async function syncNotifications(
  scheduler: AlarmScheduler,
  triggers: NotificationTrigger[],
  testAlarmId: string | undefined,
): Promise<NotificationSyncResult> {
  // Cancel first: iOS can drop every pending notification when its cap is exceeded.
  let pendingIds: Set<string>;
  try {
    pendingIds = await cancelStaleTriggers(scheduler, triggers);
  } catch (error) {
    return { registeredTriggers: [], errors: [error] };
  }

  const registeredTriggers = triggers.filter(({ id }) => pendingIds.has(id));
  const missingTriggers = triggers.filter(({ id }) => !pendingIds.has(id));
  const errors: unknown[] = [];
  for (const alarm of groupByAlarm(missingTriggers)) {
    try {
      const result = await (alarm.alarmId === testAlarmId
        ? scheduler.scheduleTest(alarm)
        : scheduler.schedule(alarm));
      if (result === 'scheduled') {
        registeredTriggers.push(...alarm.triggers);
      }
    } catch (error) {
      errors.push(error);
    }
  }
  return { registeredTriggers, errors };
}
