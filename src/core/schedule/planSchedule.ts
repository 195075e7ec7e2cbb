import type { Alarm } from '../../models/Alarm';
import type { Entitlement } from '../../models/Entitlement';
import type { OpenSession } from '../../models/Session';
import type { StoredState } from '../../models/StoredState';
import type { TestAlarm } from '../../models/TestAlarm';
import { createAlarmSummary } from './AlarmSummary';
import {
  compareTriggers,
  fillNotificationBudget,
  type PlannedTrigger,
  planReminder,
} from './notificationBudget';
import { getOccurrenceId, getTestOccurrenceId } from './occurrenceId';
import { type PlannedRule, planSystemRules } from './planSystemRules';
import { getFirstLostOccurrence, getUpcomingOccurrences } from './upcoming';

export interface SchedulePlan {
  /** Soonest first. */
  triggers: PlannedTrigger[];
  systemRules: PlannedRule[];
}

interface AlarmOccurrence {
  alarm: Alarm;
  instant: Date;
  timestampMs: number;
}

const OCCURRENCES_PER_ALARM = 7;

function listOccurrences(
  alarms: Alarm[],
  entitlement: Entitlement,
  now: Date,
  countPerAlarm: number,
): AlarmOccurrence[] {
  return alarms
    .flatMap(alarm =>
      getUpcomingOccurrences(alarm, entitlement, now, countPerAlarm).map(
        instant => ({ alarm, instant, timestampMs: instant.getTime() }),
      ),
    )
    .sort(compareTriggers);
}

function createTrigger(
  kind: PlannedTrigger['kind'],
  alarm: Alarm,
  instant: Date,
): PlannedTrigger {
  return {
    kind,
    occurrenceId: getOccurrenceId(alarm, instant),
    timestampMs: instant.getTime(),
    summary: alarm,
  };
}

export function createTestTrigger(testAlarm: TestAlarm): PlannedTrigger {
  const instant = new Date(testAlarm.firesAt);
  return {
    kind: 'alarm',
    occurrenceId: getTestOccurrenceId(testAlarm),
    timestampMs: instant.getTime(),
    summary: createAlarmSummary(testAlarm, instant),
  };
}

export function createSessionTrigger(session: OpenSession): PlannedTrigger {
  const instant = new Date(session.firedAt);
  return {
    kind: 'alarm',
    occurrenceId: session.id,
    timestampMs: instant.getTime(),
    summary: createAlarmSummary(session, instant),
  };
}

function planProEndedTriggers(
  { alarms, entitlement }: StoredState,
  now: Date,
): PlannedTrigger[] {
  return alarms.flatMap(alarm => {
    const lostInstant = getFirstLostOccurrence(alarm, entitlement, now);
    return lostInstant ? createTrigger('proEnded', alarm, lostInstant) : [];
  });
}

/** Returns the notifications and system alarm rules that must exist for `state`. */
export function planSchedule(
  state: StoredState,
  now: Date,
  maxPendingNotifications: number,
): SchedulePlan {
  const { alarms, entitlement, openSessions, settings, testAlarm } = state;
  const nextOccurrences = listOccurrences(alarms, entitlement, now, 1);

  // An alarm whose next occurrence misses the budget has no later one within it.
  const soonestAlarms = nextOccurrences
    .slice(0, maxPendingNotifications)
    .map(({ alarm }) => alarm);
  const alarmTriggers = listOccurrences(
    soonestAlarms,
    entitlement,
    now,
    OCCURRENCES_PER_ALARM,
  )
    .slice(0, maxPendingNotifications)
    .map(({ alarm, instant }) => createTrigger('alarm', alarm, instant));

  return {
    triggers: fillNotificationBudget({
      ringingTrigger: openSessions.map(createSessionTrigger).at(0),
      reminder: settings.eveningReminderEnabled
        ? planReminder(alarmTriggers, now)
        : undefined,
      firstTriggers: [
        ...(testAlarm ? [createTestTrigger(testAlarm)] : []),
        ...alarmTriggers,
        ...planProEndedTriggers(state, now),
      ].sort(compareTriggers),
      maxPendingCount: maxPendingNotifications,
      now,
    }),
    systemRules: nextOccurrences.flatMap(({ alarm, instant }) =>
      planSystemRules(alarm, instant, entitlement, now),
    ),
  };
}
