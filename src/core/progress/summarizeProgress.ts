import type { Day } from 'date-fns';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { Session } from '../../models/Session';
import { compareSessions } from '../session/sessionLists';
import { getLocalDate } from '../time/wallClock';
import {
  type DayStatus,
  getDayStatus,
  groupSessionsByDate,
  type SessionsByDate,
} from './days';
import { countStreaks, type Streaks } from './streaks';

const RECENT_SESSION_COUNT = 7;

export interface DaySummary {
  localDate: string;
  isToday: boolean;
  status: DayStatus;
  jumpCount: number;
}

export interface PeriodSummary {
  days: DaySummary[];
  wokeCount: number;
  missedCount: number;
  jumpCount: number;
}

export interface ProgressSummary {
  today: string;
  streaks: Streaks;
  week: PeriodSummary;
  month: PeriodSummary;
  /** Newest first. */
  recentSessions: Session[];
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function summarizePeriod(
  sessionsByDate: SessionsByDate,
  today: string,
  interval: { start: Date; end: Date },
): PeriodSummary {
  const days = eachDayOfInterval(interval).map((date): DaySummary => {
    const localDate = getLocalDate(date);
    const daySessions = sessionsByDate.get(localDate) ?? [];
    return {
      localDate,
      isToday: localDate === today,
      status: getDayStatus(daySessions),
      jumpCount: sumValues(daySessions.map(({ jumpsCounted }) => jumpsCounted)),
    };
  });
  return {
    days,
    wokeCount: days.filter(({ status }) => status === 'woke').length,
    missedCount: days.filter(({ status }) => status === 'missed').length,
    jumpCount: sumValues(days.map(({ jumpCount }) => jumpCount)),
  };
}

function getRecentSessions(sessionsByDate: SessionsByDate): Session[] {
  // Selecting the last dates first avoids parsing `firedAt` of the whole history.
  return [...sessionsByDate.keys()]
    .sort()
    .slice(-RECENT_SESSION_COUNT)
    .flatMap(localDate => sessionsByDate.get(localDate) ?? [])
    .sort(compareSessions)
    .slice(-RECENT_SESSION_COUNT)
    .reverse();
}

/** `sessions` can be in any order, `today` is yyyy-MM-dd, and `firstDayOfWeek` is 0 for Sunday. */
export function summarizeProgress(
  sessions: readonly Session[],
  today: string,
  firstDayOfWeek: number,
): ProgressSummary {
  const sessionsByDate = groupSessionsByDate(sessions);
  const date = parseISO(today);
  const weekOptions = { weekStartsOn: firstDayOfWeek as Day };

  return {
    today,
    streaks: countStreaks(sessionsByDate, today),
    week: summarizePeriod(sessionsByDate, today, {
      start: startOfWeek(date, weekOptions),
      end: endOfWeek(date, weekOptions),
    }),
    month: summarizePeriod(sessionsByDate, today, {
      start: startOfMonth(date),
      end: endOfMonth(date),
    }),
    recentSessions: getRecentSessions(sessionsByDate),
  };
}
