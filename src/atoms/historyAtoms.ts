import { atom } from 'jotai';

import { mergeSessions } from '../core/session/sessionLists';
import { loadHistory } from '../core/storage/history';
import type { Session } from '../models/Session';
import { savedHistoryAtom, storageMutexAtom } from './engine/storageAtoms';
import { servicesAtom } from './servicesAtom';
import { storedStateAtom } from './stateAtoms';

const unsavedSessionsAtom = atom(get => get(storedStateAtom).unsavedSessions);

/** All closed sessions. Null until `loadHistoryAtom` has succeeded. */
export const historyAtom = atom((get): Session[] | null => {
  const savedHistory = get(savedHistoryAtom);
  const unsavedSessions = get(unsavedSessionsAtom);
  return savedHistory && unsavedSessions.length > 0
    ? mergeSessions(savedHistory, unsavedSessions)
    : savedHistory;
});

/** Launch skips the history, so that years of it cannot delay a ringing alarm. */
export const loadHistoryAtom = atom(null, async (get, set): Promise<void> => {
  await get(storageMutexAtom).runExclusive(async () => {
    if (get(savedHistoryAtom) === null) {
      set(savedHistoryAtom, await loadHistory(get(servicesAtom).keyValueStore));
    }
  });
});
