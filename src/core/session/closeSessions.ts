import { type OpenSession, sessionSchema } from '../../models/Session';
import type { StoredState } from '../../models/StoredState';

/** Moves completed or abandoned sessions from the queue to the history. */
export function closeSessions(
  state: StoredState,
  sessions: OpenSession[],
): StoredState {
  const closedIds = new Set(sessions.map(({ id }) => id));
  // Parsing drops the task, so that the history holds no photo or code.
  const historySessions = sessions
    .filter(({ isTest }) => !isTest)
    .map(session => sessionSchema.parse(session));
  const missedSession = historySessions
    .filter(session => session.state === 'abandoned')
    .at(-1);

  return {
    ...state,
    openSessions: state.openSessions.filter(({ id }) => !closedIds.has(id)),
    closedOccurrences: [
      ...state.closedOccurrences,
      ...sessions.map(({ id, firedAt }) => ({ id, firedAt })),
    ],
    unsavedSessions: [...state.unsavedSessions, ...historySessions],
    notices: missedSession
      ? { ...state.notices, missedSession }
      : state.notices,
  };
}
