import { daysInWeek } from 'date-fns/constants';

import type { Alarm } from '../../models/Alarm';
import { parseTime } from '../time/wallClock';

export function isOnceOnly(alarm: Pick<Alarm, 'repeatDays'>): boolean {
  return alarm.repeatDays.length === 0;
}

/**
 * Returns the instants strictly after `now` at which the alarm's wall-clock
 * time occurs in the device's zone. A once-only alarm has one.
 */
export function getNextOccurrences(
  alarm: Pick<Alarm, 'time' | 'repeatDays'>,
  now: Date,
  occurrenceCount: number,
): Date[] {
  const { hour, minute } = parseTime(alarm.time);
  const ringsOnce = isOnceOnly(alarm);
  const maxCount = ringsOnce ? Math.min(occurrenceCount, 1) : occurrenceCount;
  const currentWeekday = now.getDay();
  const occurrences: Date[] = [];

  // Start with yesterday: a DST gap can move its occurrence past midnight.
  for (let dayOffset = -1; occurrences.length < maxCount; dayOffset++) {
    const weekday = (currentWeekday + dayOffset + daysInWeek) % daysInWeek;
    if (ringsOnce || alarm.repeatDays.includes(weekday)) {
      // Date moves a time in a DST gap forward, and takes the first instant of a repeated time.
      const occurrence = new Date(
        now.getFullYear(),
        now.getMonth(),
        now.getDate() + dayOffset,
        hour,
        minute,
      );
      if (occurrence.getTime() > now.getTime()) {
        occurrences.push(occurrence);
      }
    }
  }
  return occurrences;
}
