import hashString from '@emotion/hash';

import { SOUNDS } from '../../models/Sound';
import { i18n } from '../i18n/i18n';
import type { NotificationTrigger } from '../platform/AlarmScheduler';
import type {
  AlarmContent,
  AlarmRule,
  ExactOccurrence,
} from '../platform/SystemAlarm';
import { formatTime } from '../time/formatting';
import { parseTime } from '../time/wallClock';
import type { AlarmSummary } from './AlarmSummary';
import type { PlannedTrigger } from './notificationBudget';
import type { PlannedRule } from './planSystemRules';

interface NotificationOptions {
  uses24HourClock: boolean;
  /** True while the system alarm is the only source of sound. */
  isAlarmSilent: boolean;
}

type AlarmText = Pick<AlarmContent, 'title' | 'body'>;

/** Every reconcile needs these few texts for each alarm and trigger, and i18next is slow. */
const defaultTextCache = new Map<string, AlarmText>();

function getDefaultText({ taskType, jumpGoal }: AlarmSummary): AlarmText {
  const cacheKey = `${i18n.language}/${taskType}/${jumpGoal}`;
  const text = defaultTextCache.get(cacheKey) ?? {
    title: i18n.t('notifications.alarmTitle'),
    body: i18n.t(`tasks.${taskType}.prompt`, { jumpGoal }),
  };
  defaultTextCache.set(cacheKey, text);
  return text;
}

function createAlarmContent(summary: AlarmSummary): AlarmContent {
  const { title, body } = getDefaultText(summary);
  return {
    title: summary.label || title,
    body,
    soundFileName: SOUNDS[summary.soundId].fileName,
  };
}

function createNotificationContent(
  { kind, summary }: PlannedTrigger,
  { uses24HourClock, isAlarmSilent }: NotificationOptions,
): Pick<NotificationTrigger, 'title' | 'body' | 'soundFileName'> {
  if (kind === 'alarm') {
    const content = createAlarmContent(summary);
    return isAlarmSilent ? { ...content, soundFileName: null } : content;
  }
  const time = formatTime(summary.time, uses24HourClock);
  if (kind === 'proEnded') {
    return {
      title: i18n.t('notifications.proEndedTitle', { time }),
      body: i18n.t('notifications.proEndedBody'),
      soundFileName: SOUNDS[summary.soundId].fileName,
    };
  }
  return {
    title: i18n.t('notifications.reminderTitle'),
    body: i18n.t(`tasks.${summary.taskType}.reminder`, {
      time,
      jumpGoal: summary.jumpGoal,
    }),
    soundFileName: null,
  };
}

export function toNotificationTrigger(
  trigger: PlannedTrigger,
  options: NotificationOptions,
): NotificationTrigger {
  const { kind, occurrenceId, timestampMs } = trigger;
  const content = createNotificationContent(trigger, options);
  const contentHash = hashString(JSON.stringify(content));
  return {
    id: `${occurrenceId}/${timestampMs}/${contentHash}`,
    kind,
    occurrenceId,
    timestampMs,
    ...content,
  };
}

export function toExactOccurrence({
  occurrenceId,
  timestampMs,
  summary,
}: PlannedTrigger): ExactOccurrence {
  return { occurrenceId, timestampMs, content: createAlarmContent(summary) };
}

export function toAlarmRule({ alarm, weekdays, date }: PlannedRule): AlarmRule {
  return {
    alarmId: alarm.id,
    ...parseTime(alarm.time),
    weekdays,
    date,
    armedAfter: alarm.armedAfter,
    content: createAlarmContent(alarm),
  };
}
