import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from '../../../hooks/useServices';

/** Counts down to `deadline` in whole seconds, and stops at 0. */
export function useRemainingSeconds(deadline: Date): number {
  const { clock } = useServices();
  const [tickCount, setTickCount] = useState(0);
  const remainingMs = deadline.getTime() - clock.getNow().getTime();
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (isRunning) {
      return clock.startTimer(
        () => setTickCount(tickCount + 1),
        millisecondsInSecond,
      );
    }
  }, [clock, isRunning, tickCount]);

  return isRunning ? Math.ceil(remainingMs / millisecondsInSecond) : 0;
}
