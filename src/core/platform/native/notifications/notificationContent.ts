import {
  AndroidCategory,
  AndroidVisibility,
  IOSNotificationSetting,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
  type NotificationSettings,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import type { NotificationTrigger } from '../../AlarmScheduler';
import { getChannelId } from './channels';

const SMALL_ICON = 'ic_notification';
const ICON_COLOR = '#4B3FC4';

const NO_FOREGROUND_PRESENTATION = {
  alert: false,
  badge: false,
  banner: false,
  list: false,
  sound: false,
};

function buildAndroidOptions(
  trigger: NotificationTrigger,
): NotificationAndroid {
  return {
    channelId: getChannelId(trigger),
    // Do Not Disturb lets the alarm category through by default.
    category:
      trigger.kind === 'reminder'
        ? AndroidCategory.REMINDER
        : AndroidCategory.ALARM,
    smallIcon: SMALL_ICON,
    color: ICON_COLOR,
    visibility: AndroidVisibility.PUBLIC,
    lightUpScreen: trigger.soundFileName !== null,
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
  };
}

function buildIosOptions(
  { kind, occurrenceId, soundFileName }: NotificationTrigger,
  settings: NotificationSettings,
): NotificationIOS {
  if (kind === 'reminder') {
    return { interruptionLevel: 'passive' };
  }

  // Notifee rejects a key whose value is undefined, so optional keys are added one by one.
  const options: NotificationIOS = {
    interruptionLevel: 'timeSensitive',
    threadId: occurrenceId,
  };
  if (kind === 'alarm') {
    // In the foreground the app shows the ringing flow and plays the sound itself.
    options.foregroundPresentationOptions = NO_FOREGROUND_PRESENTATION;
  }
  if (soundFileName !== null) {
    options.sound = soundFileName;
    if (settings.ios.criticalAlert === IOSNotificationSetting.ENABLED) {
      options.interruptionLevel = 'critical';
      options.critical = true;
    }
  }
  return options;
}

export function buildNotification(
  trigger: NotificationTrigger,
  settings: NotificationSettings,
): Notification {
  const { id, title, body } = trigger;
  const data = { trigger: JSON.stringify(trigger) };
  if (Platform.OS === 'ios') {
    return { id, data, title, body, ios: buildIosOptions(trigger, settings) };
  }
  return {
    id,
    data,
    // Notifee parses both as HTML on Android.
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: buildAndroidOptions(trigger),
  };
}

/** Returns null for a notification that the scheduler did not create, such as the alarm service's. */
export function readTrigger(
  notification?: Notification,
): NotificationTrigger | null {
  const json = notification?.data?.trigger;
  return typeof json === 'string'
    ? (JSON.parse(json) as NotificationTrigger)
    : null;
}

export function readTriggers(
  entries: { notification: Notification }[],
): NotificationTrigger[] {
  return entries.flatMap(({ notification }) => readTrigger(notification) ?? []);
}
