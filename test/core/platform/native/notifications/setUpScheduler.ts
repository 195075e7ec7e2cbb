import type {
  AndroidChannel,
  Notification,
  TriggerNotification,
} from '@notifee/react-native';
import type * as Notifee from '@notifee/react-native';

import type { NotificationTrigger } from '../../../../../src/core/platform/AlarmScheduler';
import type * as SchedulerModule from '../../../../../src/core/platform/native/notifications/alarmScheduler';
import {
  createEmitterMethods,
  flushPromises,
  type PlatformName,
  resetNativeRuntime,
} from '../resetNativeRuntime';

export const NOW_MS = Date.parse('2027-01-14T21:00:00Z');
export const ALARM_MS = Date.parse('2027-01-15T05:30:00Z');
export const OCCURRENCE_ID = 'alarm-1@2027-01-15T06:30';

const EVENT_NAME = 'app.notifee.notification-event';

interface DeviceState {
  authorization: keyof typeof Notifee.AuthorizationStatus;
  exactAlarm: keyof typeof Notifee.AndroidNotificationSetting;
  criticalAlert: keyof typeof Notifee.IOSNotificationSetting;
  pending: TriggerNotification[];
  displayed: Notification[];
  channels: AndroidChannel[];
  launchNotification: Notification | null;
}

export function buildTrigger(
  overrides: Partial<NotificationTrigger> = {},
): NotificationTrigger {
  return {
    id: 'trigger-1',
    kind: 'alarm',
    occurrenceId: OCCURRENCE_ID,
    timestampMs: ALARM_MS,
    title: 'Work',
    body: 'Jump 10 times to stop it',
    soundFileName: 'rising_loop.wav',
    ...overrides,
  };
}

export const REMINDER = buildTrigger({
  id: 'reminder-1',
  kind: 'reminder',
  soundFileName: null,
});
export const PRO_ENDED = buildTrigger({ id: 'pro-ended-1', kind: 'proEnded' });
export const SILENT_ALARM = buildTrigger({
  id: 'silent-1',
  soundFileName: null,
});

function requireNotifee(): typeof Notifee {
  return require('@notifee/react-native');
}

function createNativeModule(device: DeviceState) {
  const removePending = async (ids: unknown[]) => {
    device.pending = device.pending.filter(
      ({ notification }) => !ids.includes(notification.id),
    );
  };
  const removeDisplayed = async (ids: unknown[]) => {
    device.displayed = device.displayed.filter(({ id }) => !ids.includes(id));
  };
  const removeByAndroidType = { 1: removeDisplayed, 2: removePending };

  return {
    ...createEmitterMethods(),
    ANDROID_API_LEVEL: 36,
    getNotificationSettings: async () => {
      const {
        AndroidNotificationSetting,
        AuthorizationStatus,
        IOSNotificationSetting,
      } = requireNotifee();
      return {
        authorizationStatus: AuthorizationStatus[device.authorization],
        android: { alarm: AndroidNotificationSetting[device.exactAlarm] },
        ios: { criticalAlert: IOSNotificationSetting[device.criticalAlert] },
      };
    },
    createChannels: async (channels: AndroidChannel[]) => {
      device.channels = channels;
    },
    createTriggerNotification: jest.fn(
      async (notification: Notification, trigger: Notifee.Trigger) => {
        await removePending([notification.id]);
        device.pending.push({ notification, trigger });
      },
    ),
    getTriggerNotifications: async () => device.pending,
    getTriggerNotificationIds: async () =>
      device.pending.map(({ notification }) => notification.id),
    getDisplayedNotifications: async () =>
      device.displayed.map(notification => ({
        id: notification.id,
        notification,
      })),
    getInitialNotification: async () =>
      device.launchNotification && { notification: device.launchNotification },
    cancelTriggerNotificationsWithIds: removePending,
    cancelDisplayedNotificationsWithIds: removeDisplayed,
    cancelAllNotificationsWithIds: (ids: string[], type: 1 | 2) =>
      removeByAndroidType[type](ids),
  };
}

/** Runs the adapter on Notifee's real JavaScript, validators included, over a fake native module. */
export function setUpScheduler(
  platform: PlatformName,
  overrides: Partial<DeviceState> = {},
) {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  const device: DeviceState = {
    authorization: 'AUTHORIZED',
    exactAlarm: 'ENABLED',
    criticalAlert: 'NOT_SUPPORTED',
    pending: [],
    displayed: [],
    channels: [],
    launchNotification: null,
    ...overrides,
  };
  const nativeModule = createNativeModule(device);
  const { AppRegistry, DeviceEventEmitter } = resetNativeRuntime(platform, {
    NotifeeApiModule: nativeModule,
  });
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const {
    createAlarmScheduler,
  }: typeof SchedulerModule = require('../../../../../src/core/platform/native/notifications/alarmScheduler');
  const logger = { logError: jest.fn() };
  const scheduler = createAlarmScheduler(logger);

  function scheduleTriggers(...triggers: NotificationTrigger[]) {
    return scheduler.schedule({ alarmId: 'alarm-1', triggers });
  }

  /** Returns the request as the native module received it. */
  async function scheduleTrigger(trigger = buildTrigger()) {
    await scheduleTriggers(trigger);
    return device.pending[device.pending.length - 1];
  }

  async function emitEvent(
    typeName: keyof typeof Notifee.EventType,
    notification: Notification,
    appState: 'foreground' | 'background' = 'foreground',
  ) {
    const event = {
      type: requireNotifee().EventType[typeName],
      detail: { notification },
    };
    if (appState === 'foreground') {
      DeviceEventEmitter.emit(EVENT_NAME, event);
    } else if (platform === 'ios') {
      DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
    } else {
      const getTask = new Map(registerHeadlessTask.mock.calls).get(EVENT_NAME)!;
      await getTask()(event);
    }
    await flushPromises();
  }

  async function deliverTriggers(...triggers: NotificationTrigger[]) {
    for (const trigger of triggers) {
      const { notification } = await scheduleTrigger(trigger);
      device.pending.pop();
      device.displayed.push(notification);
      await emitEvent(
        'DELIVERED',
        notification,
        platform === 'ios' ? 'foreground' : 'background',
      );
    }
  }

  return {
    scheduler,
    device,
    nativeModule,
    logger,
    scheduleTrigger,
    scheduleTriggers,
    emitEvent,
    deliverTriggers,
    getDisplayedIds: () => device.displayed.map(({ id }) => id),
    notifee: requireNotifee(),
  };
}
