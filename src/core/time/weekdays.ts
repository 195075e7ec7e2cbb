import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';

const PATTERNS_BY_WIDTH = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' };

/** The seven weekdays in display order. 0 is Sunday. */
export function listWeekdays(firstDayOfWeek: number): number[] {
  return Array.from(
    { length: daysInWeek },
    (_, index) => (firstDayOfWeek + index) % daysInWeek,
  );
}

export function formatWeekday(
  weekday: number,
  width: keyof typeof PATTERNS_BY_WIDTH,
): string {
  return format(setDay(new Date(0), weekday), PATTERNS_BY_WIDTH[width]);
}
