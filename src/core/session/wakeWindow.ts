import { millisecondsInHour } from 'date-fns/constants';

/** How long after firing an alarm still rings, and a completion still counts as waking. */
export const WAKE_WINDOW_MS = millisecondsInHour;
