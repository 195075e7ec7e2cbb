import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { Alarm } from '../../models/Alarm';
import type { Entitlement } from '../../models/Entitlement';
import { getProEnd, isTaskLocked, requiresPro } from '../entitlement/access';
import { getArmedInstant, getArmedOccurrences } from './arming';
import { getOccurrenceDate } from './occurrenceId';

export function isSkipped(alarm: Alarm, instant: Date): boolean {
  return (
    alarm.excludedDate !== null &&
    alarm.excludedDate === getOccurrenceDate(alarm, instant)
  );
}

/** An armed occurrence rings unless the user skipped it or its task is locked at that instant. */
export function shouldRing(
  alarm: Alarm,
  entitlement: Entitlement,
  instant: Date,
): boolean {
  return (
    !isSkipped(alarm, instant) &&
    !isTaskLocked(alarm.taskType, entitlement, instant)
  );
}

/** The next instants at which a saved alarm will ring. */
export function getUpcomingOccurrences(
  alarm: Alarm,
  entitlement: Entitlement,
  now: Date,
  occurrenceCount: number,
): Date[] {
  const skippedCount = alarm.excludedDate === null ? 0 : 1;
  return getArmedOccurrences(alarm, now, occurrenceCount + skippedCount)
    .filter(instant => shouldRing(alarm, entitlement, instant))
    .slice(0, occurrenceCount);
}

/** The first occurrence that the end of Pro silences, while it still lies ahead. */
export function getFirstLostOccurrence(
  alarm: Alarm,
  entitlement: Entitlement,
  now: Date,
): Date | null {
  const proEnd = requiresPro(alarm.taskType) ? getProEnd(entitlement) : null;
  if (proEnd === null || getArmedInstant(alarm) > proEnd) {
    return null;
  }
  const lostInstant = getArmedOccurrences(
    alarm,
    subMilliseconds(proEnd, 1),
    2,
  ).find(instant => !isSkipped(alarm, instant));
  return lostInstant && lostInstant > now ? lostInstant : null;
}
