import { format } from 'date-fns/format';

import { i18n } from '../../../core/i18n/i18n';
import {
  type AlarmStatus,
  type AlarmStatusContext,
  getAlarmStatus,
} from '../../../core/readiness/alarmStatus';
import {
  formatTime,
  formatTimeParts,
  type TimeParts,
} from '../../../core/time/formatting';
import { formatWeekday, listWeekdays } from '../../../core/time/weekdays';
import type { Alarm } from '../../../models/Alarm';

export interface AlarmRowContext extends AlarmStatusContext {
  uses24HourClock: boolean;
  firstDayOfWeek: number;
}

/** What a row displays. It omits registrations and the current time, which change at each reconcile. */
export interface AlarmRowModel extends Pick<Alarm, 'id' | 'taskType'> {
  /** The time and label, which identify the alarm in titles and accessible names. */
  name: string;
  timeParts: TimeParts;
  scheduleText: string;
  taskText: string;
  statusKind: AlarmStatus['kind'];
  isEnabled: boolean;
  canSkip: boolean;
  hasSkippedOccurrence: boolean;
  /** The date of the next occurrence that is not skipped. Empty unless `isEnabled`. */
  nextDateText: string;
}

function formatRepeatDays(
  repeatDays: number[],
  firstDayOfWeek: number,
): string {
  switch ([...repeatDays].sort().join()) {
    case '':
      return i18n.t('alarms.repeat.once');
    case '0,1,2,3,4,5,6':
      return i18n.t('alarms.repeat.everyDay');
    case '1,2,3,4,5':
      return i18n.t('alarms.repeat.weekdays');
    case '0,6':
      return i18n.t('alarms.repeat.weekends');
    default:
      return listWeekdays(firstDayOfWeek)
        .filter(weekday => repeatDays.includes(weekday))
        .map(weekday => formatWeekday(weekday, 'short'))
        .join(', ');
  }
}

export function createAlarmRowModel(
  alarm: Alarm,
  context: AlarmRowContext,
): AlarmRowModel {
  const { id, time, label, repeatDays, taskType } = alarm;
  const status = getAlarmStatus(alarm, context);
  const isEnabled = status.nextInstant !== null;
  const hasSkippedOccurrence = isEnabled && status.hasSkippedOccurrence;
  const timeText = formatTime(time, context.uses24HourClock);
  const repeatText = formatRepeatDays(repeatDays, context.firstDayOfWeek);

  return {
    id,
    taskType,
    name: label ? `${timeText} · ${label}` : timeText,
    timeParts: formatTimeParts(time, context.uses24HourClock),
    scheduleText: label ? `${label} · ${repeatText}` : repeatText,
    taskText: i18n.t(`alarms.tasks.${taskType}`, {
      jumpGoal: alarm.jumpGoal,
      difficulty: i18n.t(`difficulty.${alarm.difficulty}`),
    }),
    statusKind: status.kind,
    isEnabled,
    canSkip: isEnabled && repeatDays.length > 0 && !hasSkippedOccurrence,
    hasSkippedOccurrence,
    nextDateText: isEnabled
      ? format(status.nextInstant, i18n.t('alarms.dateFormats.occurrence'))
      : '',
  };
}
