import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { firstDayOfWeekAtom } from '../../../atoms/deviceStatusAtoms';
import { nowAtom } from '../../../atoms/stateAtoms';
import {
  type ProgressSummary,
  summarizeProgress,
} from '../../../core/progress/summarizeProgress';
import { getLocalDate } from '../../../core/time/wallClock';
import type { Session } from '../../../models/Session';

/** Changes at midnight, whereas `nowAtom` changes every minute. */
const todayAtom = atom(get => getLocalDate(get(nowAtom)));

export function useProgressSummary(history: Session[]): ProgressSummary {
  const today = useAtomValue(todayAtom);
  const firstDayOfWeek = useAtomValue(firstDayOfWeekAtom);

  return useMemo(
    () => summarizeProgress(history, today, firstDayOfWeek),
    [history, today, firstDayOfWeek],
  );
}
