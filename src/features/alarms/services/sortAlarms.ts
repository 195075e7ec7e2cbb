import type { Alarm } from '../../../models/Alarm';

/** HH:mm times and ISO instants sort by code unit, so they need no collator. */
function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** By time of day, then by creation, so that saving an alarm does not move it among equal times. */
export function sortAlarms(alarms: Alarm[]): Alarm[] {
  return [...alarms].sort(
    (first, second) =>
      compareCodeUnits(first.time, second.time) ||
      compareCodeUnits(first.createdAt, second.createdAt),
  );
}
