import { millisecondsInDay } from 'date-fns/constants';

import type { Session } from '../../models/Session';
import { getDayStatus, type SessionsByDate } from './days';

/** A day extends a streak if it has a completed session, on time or not. */
export interface Streaks {
  /** Consecutive days ending today, so 0 until today has a completion. */
  currentDayCount: number;
  /** Consecutive days ending yesterday, or 0 once today has a completion. */
  pendingDayCount: number;
  bestDayCount: number;
  /** Consecutive days up to today, skipping those on which no alarm fired. */
  alarmMorningCount: number;
}

function isCompleted({ state }: Session): boolean {
  return state === 'completed';
}

/** A date without a time parses as UTC, in which all days have the same length. */
function getEpochDay(localDate: string): number {
  return Date.parse(localDate) / millisecondsInDay;
}

export function countStreaks(
  sessionsByDate: SessionsByDate,
  today: string,
): Streaks {
  const todayEpochDay = getEpochDay(today);
  let dayCount = 0;
  let bestDayCount = 0;
  let alarmMorningCount = 0;
  let lastCompletedEpochDay = -Infinity;

  for (const localDate of [...sessionsByDate.keys()].sort()) {
    const daySessions = sessionsByDate.get(localDate) ?? [];
    const epochDay = getEpochDay(localDate);
    // Travel across the date line, or a clock change, leaves sessions after today.
    if (epochDay > todayEpochDay) {
      break;
    }

    if (daySessions.some(isCompleted)) {
      dayCount = epochDay === lastCompletedEpochDay + 1 ? dayCount + 1 : 1;
      lastCompletedEpochDay = epochDay;
      bestDayCount = Math.max(bestDayCount, dayCount);
      alarmMorningCount += 1;
    } else if (getDayStatus(daySessions) === 'missed') {
      alarmMorningCount = 0;
    }
  }

  const daysSinceCompletion = todayEpochDay - lastCompletedEpochDay;
  return {
    currentDayCount: daysSinceCompletion === 0 ? dayCount : 0,
    pendingDayCount: daysSinceCompletion === 1 ? dayCount : 0,
    bestDayCount,
    alarmMorningCount,
  };
}
