import { subDays } from 'date-fns/subDays';

import type { Alarm } from '../../models/Alarm';
import type { TestAlarm } from '../../models/TestAlarm';
import { getLocalDate, parseTime } from '../time/wallClock';

/** The local date that an occurrence belongs to, even if a DST gap moved it past midnight. */
export function getOccurrenceDate(
  alarm: Pick<Alarm, 'time'>,
  instant: Date,
): string {
  const isPastMidnight = instant.getHours() < parseTime(alarm.time).hour;
  return getLocalDate(isPastMidnight ? subDays(instant, 1) : instant);
}

/** The alarm ID with a local date and time. The native modules derive the same ID. */
export function getOccurrenceId(
  alarm: Pick<Alarm, 'id' | 'time'>,
  instant: Date,
): string {
  return `${alarm.id}@${getOccurrenceDate(alarm, instant)}T${alarm.time}`;
}

/** A test rings at an instant, so its ID must not change with the time zone. */
export function getTestOccurrenceId({ id, firesAt }: TestAlarm): string {
  return `${id}@${firesAt}`;
}

export function getAlarmId(occurrenceId: string): string {
  return occurrenceId.split('@')[0];
}
