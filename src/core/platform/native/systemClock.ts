import type { Clock } from '../Clock';

export const systemClock: Clock = {
  getNow: () => new Date(),
  startTimer(onTimeout, delayMs) {
    const timerId = setTimeout(onTimeout, delayMs);
    return () => clearTimeout(timerId);
  },
};
