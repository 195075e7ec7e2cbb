import { addSeconds } from 'date-fns/addSeconds';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Session } from '../../src/models/Session';
import { buildSession } from './builders';

/** One completed 06:30 session with 10 jumps for each date from `firstDate` to `lastDate`. */
export function buildDailySessions(firstDate: string, lastDate = firstDate) {
  return eachDayOfInterval({
    start: parseISO(firstDate),
    end: parseISO(lastDate),
  }).map(date =>
    buildSession({ firedAt: `${format(date, 'yyyy-MM-dd')}T06:30` }),
  );
}

export function buildTimedSession(firedAt: string, durationS: number) {
  return buildSession({
    firedAt,
    completedAt: addSeconds(firedAt, durationS).toISOString(),
  });
}

export function buildAbandonedSession(
  firedAt: string,
  overrides: Partial<Session> = {},
) {
  return buildSession({
    firedAt,
    state: 'abandoned',
    startedAt: null,
    completedAt: null,
    jumpsCounted: 0,
    ...overrides,
  });
}

export function buildRingingSession(firedAt: string) {
  return buildAbandonedSession(firedAt, { state: 'ringing' });
}
