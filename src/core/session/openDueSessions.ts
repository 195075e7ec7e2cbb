import { millisecondsInDay } from 'date-fns/constants';

import type { Alarm } from '../../models/Alarm';
import type { OpenSession } from '../../models/Session';
import type { StoredState } from '../../models/StoredState';
import type { FiredOccurrence } from '../platform/SystemAlarm';
import { armAlarm, getArmedOccurrences } from '../schedule/arming';
import { getAlarmId, getOccurrenceId } from '../schedule/occurrenceId';
import { isOnceOnly } from '../schedule/occurrences';
import {
  getFirstLostOccurrence,
  isSkipped,
  shouldRing,
} from '../schedule/upcoming';
import { createAlarmSession, createTestSession } from './createSession';
import { compareSessions } from './sessionLists';

/** Bounds the missed sessions of a repeating alarm after a long absence or a clock jump. */
const MAX_LOOKBACK_MS = 31 * millisecondsInDay;

function getElapsedOccurrences(alarm: Alarm, now: Date): Date[] {
  const lookbackStart = new Date(
    isOnceOnly(alarm) ? 0 : now.getTime() - MAX_LOOKBACK_MS,
  );
  const instants: Date[] = [];
  let instant = getArmedOccurrences(alarm, lookbackStart, 1).at(0);
  while (instant && instant <= now) {
    instants.push(instant);
    instant = getArmedOccurrences(alarm, instant, 1).at(0);
  }
  return instants;
}

/** Returns the alarm's due sessions, and the alarm armed past them. */
function advanceAlarm(
  alarm: Alarm,
  state: StoredState,
  now: Date,
): { alarm: Alarm; sessions: OpenSession[] } {
  const elapsedInstants = getElapsedOccurrences(alarm, now);
  const ringingInstants = elapsedInstants.filter(instant =>
    shouldRing(alarm, state.entitlement, instant),
  );
  const sessions = ringingInstants.map(instant =>
    createAlarmSession(getOccurrenceId(alarm, instant), instant, alarm, state),
  );

  // An armedAfter past the end of Pro would cancel the pending "alarm is off" notice.
  const handledInstants = getFirstLostOccurrence(alarm, state.entitlement, now)
    ? ringingInstants
    : elapsedInstants;
  const lastInstant = handledInstants.at(-1);
  // Arming a once-only alarm past its session would give it a second occurrence.
  if (!lastInstant || (isOnceOnly(alarm) && sessions.length > 0)) {
    return { alarm, sessions };
  }

  const isSkipElapsed = elapsedInstants.some(
    instant => instant <= lastInstant && isSkipped(alarm, instant),
  );
  const excludedDate = isSkipElapsed ? null : alarm.excludedDate;
  return {
    alarm: armAlarm(
      { ...alarm, excludedDate },
      isOnceOnly(alarm) ? now : lastInstant,
      state.closedOccurrences,
    ),
    sessions,
  };
}

function createFiredSession(
  { occurrenceId, timestampMs }: FiredOccurrence,
  state: StoredState,
): OpenSession {
  const alarmId = getAlarmId(occurrenceId);
  if (state.testAlarm?.id === alarmId) {
    return createTestSession(state.testAlarm);
  }
  const alarm = state.alarms.find(({ id }) => id === alarmId);
  return createAlarmSession(occurrenceId, new Date(timestampMs), alarm, state);
}

/** Queues one session for each occurrence that is due by the clock or that the system alarm fired. */
export function openDueSessions(
  state: StoredState,
  now: Date,
  firedOccurrences: FiredOccurrence[],
): StoredState {
  const { testAlarm } = state;
  const advancedAlarms = state.alarms.map(alarm =>
    advanceAlarm(alarm, state, now),
  );
  const isTestDue = testAlarm !== null && new Date(testAlarm.firesAt) <= now;
  const dueSessions = [
    ...advancedAlarms.flatMap(({ sessions }) => sessions),
    ...(isTestDue ? [createTestSession(testAlarm)] : []),
    ...firedOccurrences.map(occurrence =>
      createFiredSession(occurrence, state),
    ),
  ];

  const newSessionsById = new Map(
    dueSessions.map(session => [session.id, session]),
  );
  for (const { id } of [...state.openSessions, ...state.closedOccurrences]) {
    newSessionsById.delete(id);
  }

  return {
    ...state,
    alarms: advancedAlarms.map(({ alarm }) => alarm),
    testAlarm: dueSessions.some(({ isTest }) => isTest) ? null : testAlarm,
    openSessions: [
      ...state.openSessions,
      ...[...newSessionsById.values()].sort(compareSessions),
    ],
  };
}
