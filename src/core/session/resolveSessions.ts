import { millisecondsInDay } from 'date-fns/constants';

import type { Alarm } from '../../models/Alarm';
import type { OpenSession } from '../../models/Session';
import type { StoredState } from '../../models/StoredState';
import { expireEntitlement } from '../entitlement/access';
import type { FiredOccurrence } from '../platform/SystemAlarm';
import { armAlarm, getArmedOccurrences } from '../schedule/arming';
import { getOccurrenceId } from '../schedule/occurrenceId';
import { isOnceOnly } from '../schedule/occurrences';
import { closeSessions } from './closeSessions';
import { openDueSessions } from './openDueSessions';
import { WAKE_WINDOW_MS } from './wakeWindow';

export interface RingingReport {
  /** What the system alarm has fired and not closed. Null if it could not be read. */
  firedOccurrences: FiredOccurrence[] | null;
  /** Whether this process is ringing the sessions that are already open. */
  isAppRinging: boolean;
}

/** Longer than the 26 hours by which a zone change can move an occurrence. */
const CLOSED_RETENTION_MS = 2 * millisecondsInDay;

/** Discards what was recorded while the clock ran ahead, which would silence alarms until it caught up. */
function recoverFromClockRollback(state: StoredState, now: Date): StoredState {
  const latestPlausibleMs = now.getTime() + WAKE_WINDOW_MS;
  const closedOccurrences = state.closedOccurrences.filter(
    ({ firedAt }) => Date.parse(firedAt) <= latestPlausibleMs,
  );
  const alarms = state.alarms.map(alarm =>
    Date.parse(alarm.armedAfter) > latestPlausibleMs
      ? armAlarm(alarm, now, closedOccurrences)
      : alarm,
  );
  return { ...state, alarms, closedOccurrences };
}

/** Keeps an old occurrence while the system alarm reports it, or it would open again. */
function pruneClosedOccurrences(
  state: StoredState,
  now: Date,
  firedOccurrences: FiredOccurrence[],
): StoredState {
  const firedIds = new Set(
    firedOccurrences.map(({ occurrenceId }) => occurrenceId),
  );
  const closedOccurrences = state.closedOccurrences.filter(
    ({ id, firedAt }) =>
      firedIds.has(id) ||
      now.getTime() - Date.parse(firedAt) < CLOSED_RETENTION_MS,
  );
  return { ...state, closedOccurrences };
}

/** The sessions that fired less than a day before the latest one. */
function getLatestSessions(sessions: OpenSession[]): OpenSession[] {
  const latestMs = Math.max(
    ...sessions.map(({ firedAt }) => Date.parse(firedAt)),
  );
  return sessions.filter(
    ({ firedAt }) => latestMs - Date.parse(firedAt) < millisecondsInDay,
  );
}

/** If the system alarm is unreadable, the latest sessions count as sounding, so that each still needs its task. */
function getSystemSoundingIds(
  { openSessions }: StoredState,
  firedOccurrences: FiredOccurrence[] | null,
): string[] {
  if (firedOccurrences === null) {
    return getLatestSessions(openSessions).map(({ id }) => id);
  }
  return firedOccurrences
    .filter(({ isSounding }) => isSounding)
    .map(({ occurrenceId }) => occurrenceId);
}

function abandonSilentSessions(
  state: StoredState,
  now: Date,
  soundingIds: Set<string>,
): StoredState {
  const silentSessions = state.openSessions.filter(
    ({ id, firedAt }) =>
      !soundingIds.has(id) &&
      now.getTime() - Date.parse(firedAt) > WAKE_WINDOW_MS,
  );
  return closeSessions(
    state,
    silentSessions.map(session => ({ ...session, state: 'abandoned' })),
  );
}

function disableFinishedAlarms(state: StoredState): StoredState {
  const closedIds = new Set(state.closedOccurrences.map(({ id }) => id));
  const isFinished = (alarm: Alarm): boolean =>
    isOnceOnly(alarm) &&
    getArmedOccurrences(alarm, new Date(0), 1).some(instant =>
      closedIds.has(getOccurrenceId(alarm, instant)),
    );
  const alarms = state.alarms.map(alarm =>
    isFinished(alarm) ? { ...alarm, enabled: false } : alarm,
  );
  return { ...state, alarms };
}

/** Brings the state up to `now`. A second call with the same arguments changes nothing. */
export function resolveSessions(
  state: StoredState,
  now: Date,
  { firedOccurrences, isAppRinging }: RingingReport,
): StoredState {
  let resolved = recoverFromClockRollback(state, now);
  resolved = openDueSessions(resolved, now, firedOccurrences ?? []);
  const soundingIds = new Set([
    ...getSystemSoundingIds(resolved, firedOccurrences),
    ...(isAppRinging ? state.openSessions.map(({ id }) => id) : []),
  ]);
  resolved = abandonSilentSessions(resolved, now, soundingIds);
  resolved = disableFinishedAlarms(resolved);
  resolved = pruneClosedOccurrences(resolved, now, firedOccurrences ?? []);
  // Last, because an occurrence that fired before Pro ended still rings.
  return {
    ...resolved,
    entitlement: expireEntitlement(state.entitlement, now),
  };
}
