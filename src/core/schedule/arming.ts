import { formatISO } from 'date-fns/formatISO';

import type { Alarm } from '../../models/Alarm';
import type { ClosedOccurrence } from '../../models/Session';
import { getOccurrenceId } from './occurrenceId';
import { getNextOccurrences, isOnceOnly } from './occurrences';

const LOCAL_DATE_TIME_LENGTH = 'yyyy-MM-ddTHH:mm:ss'.length;

/** Returns the alarm set to ring only after `instant`. */
export function armAlarm(
  alarm: Alarm,
  instant: Date,
  closedOccurrences: ClosedOccurrence[],
): Alarm {
  // After travel west, an occurrence that has already rung can lie ahead again.
  const [nextInstant] = getNextOccurrences(alarm, instant, 1);
  const nextId = getOccurrenceId(alarm, nextInstant);
  const isNextClosed = closedOccurrences.some(({ id }) => id === nextId);
  return {
    ...alarm,
    armedAfter: formatISO(isNextClosed ? nextInstant : instant),
  };
}

/** Reads `armedAfter` in the current zone: after travel, its local date-time applies. */
export function getArmedInstant({ armedAfter }: Alarm): Date {
  const storedInstant = new Date(armedAfter);
  const localInstant = new Date(armedAfter.slice(0, LOCAL_DATE_TIME_LENGTH));
  // Without travel the two differ only in the hour that DST repeats.
  const isSameZone =
    storedInstant.getTime() === localInstant.getTime() ||
    formatISO(storedInstant) === armedAfter;
  return isSameZone ? storedInstant : localInstant;
}

/** The occurrences after `start` that the alarm is armed for, skipped and locked ones included. */
export function getArmedOccurrences(
  alarm: Alarm,
  start: Date,
  occurrenceCount: number,
): Date[] {
  if (!alarm.enabled) {
    return [];
  }
  const armedInstant = getArmedInstant(alarm);
  if (isOnceOnly(alarm)) {
    return getNextOccurrences(alarm, armedInstant, 1).filter(
      instant => instant > start,
    );
  }
  const isArmedLater = armedInstant.getTime() > start.getTime();
  return getNextOccurrences(
    alarm,
    isArmedLater ? armedInstant : start,
    occurrenceCount,
  );
}
