import {
  millisecondsInSecond,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../../../core/i18n/i18n';

/** Formats a yyyy-MM-dd date with a date-fns `pattern`. */
export function formatLocalDate(localDate: string, pattern: string): string {
  return format(parseISO(localDate), pattern);
}

/** "Today", "Yesterday", "Tue, Jan 12" or, in another year, "Dec 31, 2026". */
export function formatRelativeDate(localDate: string, today: string): string {
  const date = parseISO(localDate);
  const todayDate = parseISO(today);
  switch (differenceInCalendarDays(todayDate, date)) {
    case 0:
      return i18n.t('progress.recent.today');
    case 1:
      return i18n.t('progress.recent.yesterday');
    default:
      return format(
        date,
        isSameYear(date, todayDate) ? 'EEE, MMM d' : 'MMM d, yyyy',
      );
  }
}

/** At most two units, rounded down: "45 s", "1 min 30 s" or "1 h 5 min". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / millisecondsInSecond);
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  const hasSeconds = hours === 0 && (seconds > 0 || minutes === 0);
  return [
    hours > 0 && i18n.t('time.hours', { hours }),
    minutes > 0 && i18n.t('time.minutes', { minutes }),
    hasSeconds && i18n.t('progress.seconds', { seconds }),
  ]
    .filter(Boolean)
    .join(' ');
}
