import type { StoredState } from '../../models/StoredState';
import type { LoadResult } from '../storage/loadState';
import { resetToRinging } from './sessionLists';

/**
 * Returns the state with which a launch starts. `memoryState` holds any
 * sessions that were closed while the store was unreadable.
 */
export function restoreState(
  { state, quarantinedCount }: LoadResult,
  memoryState: StoredState,
): StoredState {
  const closedIds = new Set(memoryState.closedOccurrences.map(({ id }) => id));
  const hasNewQuarantine = quarantinedCount > state.notices.quarantinedCount;
  return {
    ...state,
    openSessions: resetToRinging(
      state.openSessions.filter(({ id }) => !closedIds.has(id)),
    ),
    closedOccurrences: [
      ...state.closedOccurrences,
      ...memoryState.closedOccurrences,
    ],
    unsavedSessions: memoryState.unsavedSessions,
    notices: {
      missedSession:
        memoryState.notices.missedSession ?? state.notices.missedSession,
      hasQuarantinedData: state.notices.hasQuarantinedData || hasNewQuarantine,
      quarantinedCount,
    },
  };
}
