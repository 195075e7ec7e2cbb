import { Mutex } from 'async-mutex';
import { atom } from 'jotai';

import { restoreState } from '../../core/session/restoreState';
import { mergeSessions } from '../../core/session/sessionLists';
import { loadState } from '../../core/storage/loadState';
import { getChangedKeys, saveState } from '../../core/storage/saveState';
import type { Session } from '../../models/Session';
import type { StoredState } from '../../models/StoredState';
import { servicesAtom } from '../servicesAtom';
import { storedStateAtom } from '../stateAtoms';

/** Serializes every read-modify-write of stored data. */
export const storageMutexAtom = atom(() => new Mutex());

/** What the store holds. Null until it has been read. */
const savedStateAtom = atom<StoredState | null>(null);

/** The keys of failed writes. One that timed out can still commit, so the next write replaces them. */
const dirtyKeysAtom = atom<string[]>([]);

/** The stored session history. Null until a screen asks for it. */
export const savedHistoryAtom = atom<Session[] | null>(null);

export const isStateLoadedAtom = atom(get => get(savedStateAtom) !== null);

/** True while the state in memory is ahead of the store because a write failed. */
export const hasUnsavedStateAtom = atom(false);

export const loadStateAtom = atom(null, async (get, set): Promise<void> => {
  const { keyValueStore, logger } = get(servicesAtom);
  await get(storageMutexAtom).runExclusive(async () => {
    if (get(isStateLoadedAtom)) {
      return;
    }
    try {
      const result = await loadState(keyValueStore);
      set(storedStateAtom, memoryState => restoreState(result, memoryState));
      set(savedStateAtom, result.state);
    } catch (error) {
      logger.logError('Failed to load the stored state', error);
    }
  });
});

/** Writes `state`, or rejects. The caller holds the storage mutex. */
export const writeStateAtom = atom(
  null,
  async (get, set, state: StoredState): Promise<void> => {
    const savedState = get(savedStateAtom);
    if (savedState === null) {
      throw new Error('Cannot write state before the stored state has loaded');
    }
    const { keyValueStore, logger } = get(servicesAtom);
    const changedKeys = getChangedKeys(savedState, state);
    const dirtyKeys = [...new Set([...get(dirtyKeysAtom), ...changedKeys])];
    set(dirtyKeysAtom, dirtyKeys);
    const deletedKeys = await saveState(keyValueStore, state, dirtyKeys);
    set(dirtyKeysAtom, []);
    if (deletedKeys.length > 0) {
      await keyValueStore
        .removeMany(deletedKeys)
        .catch(error =>
          logger.logError(
            'Failed to remove the keys of deleted records',
            error,
          ),
        );
    }

    set(savedStateAtom, state);
    set(hasUnsavedStateAtom, false);
    if (state.unsavedSessions.length > 0) {
      set(
        savedHistoryAtom,
        history => history && mergeSessions(history, state.unsavedSessions),
      );
      set(storedStateAtom, current => ({
        ...current,
        unsavedSessions: current.unsavedSessions.filter(
          session => !state.unsavedSessions.includes(session),
        ),
      }));
    }
  },
);

const writeUnsavedStateAtom = atom(null, async (get, set): Promise<void> => {
  const isSaved =
    get(storedStateAtom) === get(savedStateAtom) &&
    get(dirtyKeysAtom).length === 0;
  if (!get(isStateLoadedAtom) || isSaved) {
    return;
  }
  try {
    await set(writeStateAtom, get(storedStateAtom));
  } catch (error) {
    get(servicesAtom).logger.logError('Failed to save the state', error);
    set(hasUnsavedStateAtom, true);
  }
});

/** The flush that is waiting for the mutex. Callers share it, so slow writes cannot accumulate. */
const queuedFlushAtom = atom<Promise<void> | null>(null);

/** Saves the state in memory. After a failure it stays in effect, and the next write retries. */
export const flushStateAtom = atom(null, (get, set): Promise<void> => {
  const flush =
    get(queuedFlushAtom) ??
    get(storageMutexAtom).runExclusive(() => {
      set(queuedFlushAtom, null);
      return set(writeUnsavedStateAtom);
    });
  set(queuedFlushAtom, flush);
  return flush;
});
