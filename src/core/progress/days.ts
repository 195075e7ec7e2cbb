import type { Session } from '../../models/Session';
import { isCompletedOnTime } from './sessionTimes';

export type DayStatus = 'woke' | 'missed' | 'neutral';

/** The keys are yyyy-MM-dd dates, which sort chronologically as strings. */
export type SessionsByDate = ReadonlyMap<string, readonly Session[]>;

export function groupSessionsByDate(
  sessions: readonly Session[],
): SessionsByDate {
  const sessionsByDate = new Map<string, Session[]>();
  for (const session of sessions) {
    const daySessions = sessionsByDate.get(session.localDate);
    if (daySessions) {
      daySessions.push(session);
    } else {
      sessionsByDate.set(session.localDate, [session]);
    }
  }
  return sessionsByDate;
}

function isOpen({ state }: Session): boolean {
  return state === 'ringing' || state === 'inTask';
}

export function getDayStatus(daySessions: readonly Session[]): DayStatus {
  if (daySessions.some(isCompletedOnTime)) {
    return 'woke';
  }
  return daySessions.length === 0 || daySessions.some(isOpen)
    ? 'neutral'
    : 'missed';
}
