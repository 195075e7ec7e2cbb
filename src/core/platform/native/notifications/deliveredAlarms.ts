import notifee from '@notifee/react-native';

import type { NotificationTrigger } from '../../AlarmScheduler';
import { readTriggers } from './notificationContent';

async function dismissMatchingAlarms(
  isMatch: (trigger: NotificationTrigger) => boolean,
): Promise<void> {
  const ids = readTriggers(await notifee.getDisplayedNotifications())
    .filter(trigger => trigger.kind === 'alarm' && isMatch(trigger))
    .map(trigger => trigger.id);
  await notifee.cancelDisplayedNotifications(ids);
}

export function dismissDeliveredAlarms(): Promise<void> {
  return dismissMatchingAlarms(() => true);
}

/** Each repeat has its own ID, so the system does not replace the previous one. */
export function dismissEarlierRepeats(
  latest: NotificationTrigger,
): Promise<void> {
  return dismissMatchingAlarms(
    ({ occurrenceId, timestampMs }) =>
      occurrenceId === latest.occurrenceId && timestampMs < latest.timestampMs,
  );
}
