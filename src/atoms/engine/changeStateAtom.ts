import { atom } from 'jotai';

import { ActionError } from '../../core/ActionError';
import type { StoredState } from '../../models/StoredState';
import { servicesAtom } from '../servicesAtom';
import { nowAtom, storedStateAtom } from '../stateAtoms';
import { reconcileAlarmsAtom } from './reconcileAlarmsAtom';
import { resolveSessionsAtom } from './resolveSessionsAtom';
import { storageMutexAtom, writeStateAtom } from './storageAtoms';

/** Returns the fields to replace, or throws an ActionError. */
type StateChange = (state: StoredState, now: Date) => Partial<StoredState>;

const commitChangeAtom = atom(
  null,
  async (get, set, change: StateChange): Promise<void> => {
    await get(storageMutexAtom).runExclusive(async () => {
      const changedFields = change(get(storedStateAtom), get(nowAtom));
      try {
        await set(writeStateAtom, {
          ...get(storedStateAtom),
          ...changedFields,
        });
      } catch (error) {
        get(servicesAtom).logger.logError('Failed to save a change', error);
        throw new ActionError('saveFailed');
      }
      set(storedStateAtom, state => ({ ...state, ...changedFields }));
    });
  },
);

/** Applies a change once it is stored, then updates the OS. A rejected change takes no effect. */
export const changeStateAtom = atom(
  null,
  async (_get, set, change: StateChange): Promise<void> => {
    // An occurrence that is already due becomes a session first, so no change can remove it.
    await set(resolveSessionsAtom, false);
    try {
      await set(commitChangeAtom, change);
    } finally {
      await set(reconcileAlarmsAtom);
    }
  },
);
