import { addSeconds } from 'date-fns/addSeconds';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { getOccurrenceId } from '../../../src/core/schedule/occurrenceId';
import { createAlarmSession } from '../../../src/core/session/createSession';
import { parseTime } from '../../../src/core/time/wallClock';
import { type Session, sessionSchema } from '../../../src/models/Session';
import { INITIAL_STATE } from '../../../src/models/StoredState';

const SAMPLE_ALARM = { id: 'sample-alarm', time: '06:30', label: 'Work' };
// The lists have coprime lengths, so that few days are alike.
const JUMP_COUNTS = [15, 15, 20, 10, 15, 25, 20];
const DURATIONS_S = [74, 48, 131, 62, 215];
const MISS_INTERVAL_DAYS = 13;
const DAYS_SINCE_LAST_MISS = 3;

function createSampleSession(now: Date, daysAgo: number): Session {
  const { hour, minute } = parseTime(SAMPLE_ALARM.time);
  const firedAt = set(subDays(now, daysAgo), {
    hours: hour,
    minutes: minute,
    seconds: 0,
    milliseconds: 0,
  });
  const occurrenceId = getOccurrenceId(SAMPLE_ALARM, firedAt);
  const session = sessionSchema.parse({
    ...createAlarmSession(occurrenceId, firedAt, undefined, INITIAL_STATE),
    label: SAMPLE_ALARM.label,
  });

  if (daysAgo % MISS_INTERVAL_DAYS === DAYS_SINCE_LAST_MISS) {
    return { ...session, state: 'abandoned' };
  }
  const durationS = DURATIONS_S[daysAgo % DURATIONS_S.length];
  return {
    ...session,
    state: 'completed',
    startedAt: addSeconds(firedAt, durationS / 2).toISOString(),
    completedAt: addSeconds(firedAt, durationS).toISOString(),
    jumpsCounted: JUMP_COUNTS[daysAgo % JUMP_COUNTS.length],
  };
}

/** The sessions of a daily alarm that ended in the `dayCount` days up to `now`, oldest first. */
export function createSampleHistory(now: Date, dayCount: number): Session[] {
  return Array.from({ length: dayCount }, (_, daysAgo) =>
    createSampleSession(now, daysAgo),
  )
    .filter(
      ({ completedAt, firedAt }) => new Date(completedAt ?? firedAt) <= now,
    )
    .reverse();
}
