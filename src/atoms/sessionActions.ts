import { atom } from 'jotai';

import { closeSessions } from '../core/session/closeSessions';
import type { OpenSession, SessionCounter } from '../models/Session';
import { reconcileAlarmsAtom } from './engine/reconcileAlarmsAtom';
import { flushStateAtom } from './engine/storageAtoms';
import { acceptedScheduleAtom } from './engine/syncScheduleAtom';
import { syncSoundAtom } from './engine/syncSoundAtom';
import { servicesAtom } from './servicesAtom';
import { activeSessionAtom, storedStateAtom } from './stateAtoms';

// These actions change memory before storage, so a failed write cannot block a task.

/** The session that the Success screen shows. Set it to null to leave that screen. */
export const completedSessionAtom = atom<OpenSession | null>(null);

const updateSessionAtom = atom(
  null,
  async (
    _get,
    set,
    sessionId: string,
    update: (session: OpenSession) => OpenSession,
  ): Promise<void> => {
    set(storedStateAtom, state => ({
      ...state,
      openSessions: state.openSessions.map(session =>
        session.id === sessionId ? update(session) : session,
      ),
    }));
    await set(flushStateAtom);
  },
);

export const startTaskAtom = atom(
  null,
  (get, set, sessionId: string): Promise<void> => {
    const now = get(servicesAtom).clock.getNow();
    return set(updateSessionAtom, sessionId, session => ({
      ...session,
      state: 'inTask',
      startedAt: session.startedAt ?? now.toISOString(),
    }));
  },
);

export const incrementCounterAtom = atom(
  null,
  (_get, set, sessionId: string, counter: SessionCounter): Promise<void> =>
    set(updateSessionAtom, sessionId, session => ({
      ...session,
      [counter]: session[counter] + 1,
    })),
);

/** The only way to stop an alarm. It takes the ID so that a repeated call cannot close the next session. */
export const completeSessionAtom = atom(
  null,
  async (get, set, sessionId: string): Promise<void> => {
    const { clock, logger, systemAlarm } = get(servicesAtom);
    const session = get(activeSessionAtom);
    if (session?.id !== sessionId) {
      return;
    }

    const completedSession: OpenSession = {
      ...session,
      state: 'completed',
      completedAt: clock.getNow().toISOString(),
    };
    set(completedSessionAtom, completedSession);
    set(storedStateAtom, state => closeSessions(state, [completedSession]));

    await Promise.all([
      set(syncSoundAtom),
      set(flushStateAtom),
      systemAlarm
        .completeOccurrence(sessionId)
        .catch(error =>
          logger.logError(`Failed to complete occurrence ${sessionId}`, error),
        ),
    ]);
    // The native modules keep an occurrence closed until the next schedule,
    // which equals the accepted one if the clock has moved back.
    set(acceptedScheduleAtom, null);
    await set(reconcileAlarmsAtom);
  },
);
