import type { Alarm } from '../../models/Alarm';
import type { Entitlement } from '../../models/Entitlement';
import { isTaskLocked } from '../entitlement/access';
import { getArmedOccurrences } from '../schedule/arming';
import { isRegistered } from '../schedule/registrations';
import { isSkipped } from '../schedule/upcoming';

export interface AlarmStatusContext {
  entitlement: Entitlement;
  now: Date;
  /** Otherwise an alarm with no registration is only waiting for room in the notification budget. */
  isSchedulingBlocked: boolean;
}

export type AlarmStatus =
  | { kind: 'disabled' | 'locked'; nextInstant: null }
  | {
      kind: 'scheduled' | 'notScheduled' | 'proEnding';
      /** The next occurrence that is not skipped. */
      nextInstant: Date;
      hasSkippedOccurrence: boolean;
    };

/** Tells whether a saved alarm will ring at its next occurrence, and if not, why. */
export function getAlarmStatus(
  alarm: Alarm,
  { entitlement, now, isSchedulingBlocked }: AlarmStatusContext,
): AlarmStatus {
  if (isTaskLocked(alarm.taskType, entitlement, now)) {
    return { kind: 'locked', nextInstant: null };
  }
  const instants = getArmedOccurrences(alarm, now, 2);
  const nextInstant = instants.find(instant => !isSkipped(alarm, instant));
  if (nextInstant === undefined) {
    return { kind: 'disabled', nextInstant: null };
  }

  const occurrence = {
    nextInstant,
    hasSkippedOccurrence: nextInstant !== instants[0],
  };
  if (isTaskLocked(alarm.taskType, entitlement, nextInstant)) {
    return { kind: 'proEnding', ...occurrence };
  }
  if (isSchedulingBlocked && !isRegistered(alarm)) {
    return { kind: 'notScheduled', ...occurrence };
  }
  return { kind: 'scheduled', ...occurrence };
}

/** The soonest instant at which one of `alarms` will ring. */
export function getNextAlarmInstant(
  alarms: Alarm[],
  context: AlarmStatusContext,
): Date | null {
  let soonestMs = Infinity;
  for (const alarm of alarms) {
    const status = getAlarmStatus(alarm, context);
    if (status.kind === 'scheduled') {
      soonestMs = Math.min(soonestMs, status.nextInstant.getTime());
    }
  }
  return soonestMs === Infinity ? null : new Date(soonestMs);
}
