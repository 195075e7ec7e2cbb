import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { NotificationTrigger } from '../platform/AlarmScheduler';
import { parseTime } from '../time/wallClock';
import type { AlarmSummary } from './AlarmSummary';

export interface PlannedTrigger extends Pick<
  NotificationTrigger,
  'kind' | 'occurrenceId' | 'timestampMs'
> {
  summary: AlarmSummary;
}

interface BudgetRequest {
  /** The first notification of the session on screen. */
  ringingTrigger: PlannedTrigger | undefined;
  /** The first notification of each future occurrence, soonest first. */
  firstTriggers: PlannedTrigger[];
  reminder: PlannedTrigger | undefined;
  maxPendingCount: number;
  now: Date;
}

const REPEAT_INTERVAL_MS = 30_000;
const REPEAT_COUNT = 20;
export const REMINDER_TIME = '20:00';

/** Repeats keep to the occurrence's 30 s grid, so a refill reuses the pending ones. */
function planRepeats(
  trigger: PlannedTrigger,
  afterMs: number,
): PlannedTrigger[] {
  const elapsedCount = Math.floor(
    (afterMs - trigger.timestampMs) / REPEAT_INTERVAL_MS,
  );
  return Array.from({ length: REPEAT_COUNT }, (_, index) => ({
    ...trigger,
    timestampMs:
      trigger.timestampMs + (elapsedCount + index + 1) * REPEAT_INTERVAL_MS,
  }));
}

/** Reminds of the first of `alarmTriggers` whose previous evening still lies ahead. */
export function planReminder(
  alarmTriggers: PlannedTrigger[],
  now: Date,
): PlannedTrigger | undefined {
  const { hour, minute } = parseTime(REMINDER_TIME);
  for (const trigger of alarmTriggers) {
    const reminderInstant = set(subDays(trigger.timestampMs, 1), {
      hours: hour,
      minutes: minute,
    });
    if (reminderInstant > now) {
      return {
        ...trigger,
        kind: 'reminder',
        timestampMs: reminderInstant.getTime(),
      };
    }
  }
  return undefined;
}

/** Divides the OS cap on pending notifications among all alarms, most urgent first. */
export function fillNotificationBudget({
  ringingTrigger,
  reminder,
  firstTriggers,
  maxPendingCount,
  now,
}: BudgetRequest): PlannedTrigger[] {
  const repeatGroups = firstTriggers
    .filter(({ kind }) => kind === 'alarm')
    .slice(0, Math.ceil(maxPendingCount / REPEAT_COUNT))
    .map(trigger => planRepeats(trigger, trigger.timestampMs));
  if (ringingTrigger) {
    repeatGroups.unshift(planRepeats(ringingTrigger, now.getTime()));
  }
  const [urgentRepeats = [], ...laterRepeatGroups] = repeatGroups;

  return [
    ...urgentRepeats,
    ...(reminder ? [reminder] : []),
    ...firstTriggers,
    ...laterRepeatGroups.flat(),
  ]
    .slice(0, maxPendingCount)
    .sort(compareTriggers);
}

export function compareTriggers(
  first: { timestampMs: number },
  second: { timestampMs: number },
): number {
  return first.timestampMs - second.timestampMs;
}
