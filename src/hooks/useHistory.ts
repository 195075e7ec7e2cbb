import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect, useState } from 'react';

import { historyAtom, loadHistoryAtom } from '../atoms/historyAtoms';
import type { Session } from '../models/Session';
import { useServices } from './useServices';

interface HistoryState {
  /** Null while loading and after a failure. */
  history: Session[] | null;
  hasLoadFailed: boolean;
  retryLoad: () => void;
}

/** Loads the session history when the component mounts. */
export function useHistory(): HistoryState {
  const { logger } = useServices();
  const history = useAtomValue(historyAtom);
  const loadHistory = useSetAtom(loadHistoryAtom);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const startLoad = useCallback((): void => {
    setHasLoadFailed(false);
    loadHistory().catch((error: unknown) => {
      logger.logError('Failed to load the session history', error);
      setHasLoadFailed(true);
    });
  }, [loadHistory, logger]);

  useEffect(startLoad, [startLoad]);

  return { history, hasLoadFailed, retryLoad: startLoad };
}
