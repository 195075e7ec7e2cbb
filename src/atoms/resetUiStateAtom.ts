import { atom } from 'jotai';

import { resetToRinging } from '../core/session/sessionLists';
import { hasResolvedSessionsAtom } from './engine/resolveSessionsAtom';
import { snackbarAtom } from './snackbarAtoms';
import { storedStateAtom } from './stateAtoms';

/** Clears what a new Android activity must not inherit from the previous one. */
export const resetUiStateAtom = atom(null, (_get, set): void => {
  set(hasResolvedSessionsAtom, false);
  set(snackbarAtom, null);
  set(storedStateAtom, state => ({
    ...state,
    openSessions: resetToRinging(state.openSessions),
  }));
});
