import type { OpenSession, Session } from '../../models/Session';

/** Orders sessions oldest first. */
export function compareSessions(first: Session, second: Session): number {
  return Date.parse(first.firedAt) - Date.parse(second.firedAt);
}

/** Appends `newSessions`, each replacing any earlier session of the same occurrence. */
export function mergeSessions(
  sessions: Session[],
  newSessions: Session[],
): Session[] {
  const newIds = new Set(newSessions.map(({ id }) => id));
  return [...sessions.filter(({ id }) => !newIds.has(id)), ...newSessions];
}

/** Returns `sessions` to the Ringing screen. Their counters remain. */
export function resetToRinging(sessions: OpenSession[]): OpenSession[] {
  return sessions.map(session => ({ ...session, state: 'ringing' }));
}
