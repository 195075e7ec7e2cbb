import notifee, {
  type AndroidNotificationSetting,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { AlarmScheduler } from '../../AlarmScheduler';
import type { Logger } from '../../Logger';
import { rejectOnTimeout } from '../rejectOnTimeout';
import { dismissDeliveredAlarms } from './deliveredAlarms';
import { readTriggers } from './notificationContent';
import { observeNotificationEvents } from './notificationEvents';
import { scheduleTriggers } from './scheduleTriggers';

const IOS_MAX_PENDING_COUNT = 64;
const ANDROID_MAX_PENDING_COUNT = 50;

/** Call it once, as the entry file loads: it registers Notifee's background handler. */
export function createAlarmScheduler(logger: Logger): AlarmScheduler {
  let lastExactAlarmSetting: AndroidNotificationSetting | null = null;

  /**
   * On Android, Notifee lists triggers from its own database, which keeps them
   * after a force stop or a revoked permission has cancelled their OS alarms.
   * They are scheduled again once per process and when that permission changes.
   */
  async function restoreAndroidTriggers(): Promise<void> {
    const { android } = await notifee.getNotificationSettings();
    if (android.alarm !== lastExactAlarmSetting) {
      await scheduleTriggers(
        readTriggers(await notifee.getTriggerNotifications()),
      );
      lastExactAlarmSetting = android.alarm;
    }
  }

  async function getPendingIds(): Promise<string[]> {
    if (Platform.OS === 'android') {
      await restoreAndroidTriggers();
    }
    return notifee.getTriggerNotificationIds();
  }

  return {
    maxPendingCount:
      Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    schedule: alarm =>
      rejectOnTimeout('schedule', scheduleTriggers(alarm.triggers)),
    scheduleTest: testAlarm =>
      rejectOnTimeout('scheduleTest', scheduleTriggers(testAlarm.triggers)),
    cancel: ids =>
      rejectOnTimeout('cancel', notifee.cancelTriggerNotifications(ids)),
    getPendingIds: () => rejectOnTimeout('getPendingIds', getPendingIds()),
    dismissDeliveredAlarms: () =>
      rejectOnTimeout('dismissDeliveredAlarms', dismissDeliveredAlarms()),
    subscribe: observeNotificationEvents(logger),
  };
}
