import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { i18n } from '../i18n/i18n';
import { parseTime } from './wallClock';

export interface TimeParts {
  digits: string;
  dayPeriod: string | null;
}

/** Splits an HH:mm time for display: "6:30" and "AM", or "06:30" alone. */
export function formatTimeParts(
  time: string,
  uses24HourClock: boolean,
): TimeParts {
  if (uses24HourClock) {
    return { digits: time, dayPeriod: null };
  }
  const { hour } = parseTime(time);
  return {
    digits: `${hour % 12 || 12}${time.slice(2)}`,
    dayPeriod: i18n.t(hour < 12 ? 'time.am' : 'time.pm'),
  };
}

export function formatTime(time: string, uses24HourClock: boolean): string {
  const { digits, dayPeriod } = formatTimeParts(time, uses24HourClock);
  return dayPeriod ? `${digits} ${dayPeriod}` : digits;
}

/** The time left until `instant`, rounded up to a minute: "7 h 48 min" or "2 d 3 h". */
export function formatCountdown(instant: Date, now: Date): string {
  const totalMinutes = differenceInMinutes(instant, now, {
    roundingMethod: 'ceil',
  });
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return [
    days > 0 && i18n.t('time.days', { days }),
    hours > 0 && i18n.t('time.hours', { hours }),
    days === 0 && minutes > 0 && i18n.t('time.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}
