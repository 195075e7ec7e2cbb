import notifee, {
  type AndroidNotificationSetting,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { AlarmScheduler } from '../../AlarmScheduler';
import type { Logger } from '../../Logger';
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

  return {
    maxPendingCount:
      Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    schedule: alarm => scheduleTriggers(alarm.triggers),
    scheduleTest: testAlarm => scheduleTriggers(testAlarm.triggers),
    cancel: ids => notifee.cancelTriggerNotifications(ids),
    async getPendingIds() {
      if (Platform.OS === 'android') {
        await restoreAndroidTriggers();
      }
      return notifee.getTriggerNotificationIds();
    },
    dismissDeliveredAlarms,
    subscribe: observeNotificationEvents(logger),
  };
}
