import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import type { NotificationTrigger, ScheduleResult } from '../../AlarmScheduler';
import { buildChannels } from './channels';
import { buildNotification } from './notificationContent';

function getAndroidAlarmType(
  trigger: NotificationTrigger,
  settings: NotificationSettings,
): AlarmType {
  // Without the exact-alarm permission Notifee drops an exact trigger and reports success.
  if (settings.android.alarm === AndroidNotificationSetting.DISABLED) {
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  // Doze throttles every type but the alarm clock, which the system also
  // displays as the next alarm. Only a trigger that wakes the user takes it.
  return trigger.soundFileName === null
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_ALARM_CLOCK;
}

async function scheduleTrigger(
  trigger: NotificationTrigger,
  settings: NotificationSettings,
): Promise<void> {
  try {
    await notifee.createTriggerNotification(
      buildNotification(trigger, settings),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: trigger.timestampMs,
        alarmManager: { type: getAndroidAlarmType(trigger, settings) },
      },
    );
  } catch (error) {
    // Notifee rejects a timestamp that has passed since the trigger was planned.
    if (trigger.timestampMs > Date.now()) {
      throw error;
    }
  }
}

export async function scheduleTriggers(
  triggers: NotificationTrigger[],
): Promise<ScheduleResult> {
  const settings = await notifee.getNotificationSettings();
  await notifee.createChannels(buildChannels());

  // Every call settles first, so that none can finish after a later `cancel`.
  const results = await Promise.allSettled(
    triggers.map(trigger => scheduleTrigger(trigger, settings)),
  );
  // iOS can reject requests while unauthorized, which `denied` already reports.
  if (
    settings.authorizationStatus === AuthorizationStatus.DENIED ||
    settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED
  ) {
    return 'denied';
  }
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  return 'scheduled';
}
