import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';

import type { Alarm } from '../../models/Alarm';
import type { Entitlement } from '../../models/Entitlement';
import { getProEnd, requiresPro } from '../entitlement/access';
import { getLocalDate } from '../time/wallClock';
import { getOccurrenceDate } from './occurrenceId';
import { getNextOccurrences, isOnceOnly } from './occurrences';
import { getUpcomingOccurrences } from './upcoming';

/** Weekly if `date` is null, otherwise fixed to that local date. */
export interface PlannedRule {
  alarm: Alarm;
  weekdays: number[];
  date: string | null;
}

const FIXED_WEEK_OFFSETS = [1, 2, 3, 4];
const MAX_FIXED_DATE_COUNT = 28;

function createFixedRule(alarm: Alarm, date: string): PlannedRule {
  return { alarm, weekdays: [], date };
}

/** The dates before `nextInstant` on which the plain weekly rule would ring. */
function getSuppressedDates(
  alarm: Alarm,
  nextInstant: Date,
  now: Date,
): Date[] {
  const dates: Date[] = [];
  let [instant] = getNextOccurrences(alarm, now, 1);
  while (instant.getTime() < nextInstant.getTime()) {
    dates.push(parseISO(getOccurrenceDate(alarm, instant)));
    [instant] = getNextOccurrences(alarm, instant, 1);
  }
  return dates;
}

function planWeeklyRules(
  alarm: Alarm,
  nextInstant: Date,
  now: Date,
): PlannedRule[] {
  const suppressedDates = getSuppressedDates(alarm, nextInstant, now);
  if (suppressedDates.length === 0) {
    return [{ alarm, weekdays: alarm.repeatDays, date: null }];
  }

  const lastDateByWeekday = new Map(
    suppressedDates.map(date => [date.getDay(), date]),
  );
  const fixedRules = [...lastDateByWeekday.values()].flatMap(date =>
    FIXED_WEEK_OFFSETS.map(weekOffset =>
      createFixedRule(alarm, getLocalDate(addWeeks(date, weekOffset))),
    ),
  );
  const weekdays = alarm.repeatDays.filter(
    weekday => !lastDateByWeekday.has(weekday),
  );
  return weekdays.length > 0
    ? [{ alarm, weekdays, date: null }, ...fixedRules]
    : fixedRules;
}

/**
 * Plans the system alarm for an alarm that next rings at `nextInstant`.
 * AlarmKit's weekly rule has no start or end date, so fixed dates replace it
 * for a skipped weekday and for an alarm that ends with Pro.
 */
export function planSystemRules(
  alarm: Alarm,
  nextInstant: Date,
  entitlement: Entitlement,
  now: Date,
): PlannedRule[] {
  if (isOnceOnly(alarm)) {
    return [createFixedRule(alarm, getOccurrenceDate(alarm, nextInstant))];
  }
  if (requiresPro(alarm.taskType) && getProEnd(entitlement) !== null) {
    return getUpcomingOccurrences(
      alarm,
      entitlement,
      now,
      MAX_FIXED_DATE_COUNT,
    ).map(instant => createFixedRule(alarm, getOccurrenceDate(alarm, instant)));
  }
  return planWeeklyRules(alarm, nextInstant, now);
}
