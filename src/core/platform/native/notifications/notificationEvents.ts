import notifee, { type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { AlarmScheduler, NotificationEvent } from '../../AlarmScheduler';
import type { Logger } from '../../Logger';
import { dismissEarlierRepeats } from './deliveredAlarms';
import { readTrigger } from './notificationContent';

/** Observes Notifee for the life of the process and returns the `subscribe` function. */
export function observeNotificationEvents(
  logger: Logger,
): AlarmScheduler['subscribe'] {
  const listeners = new Set<(event: NotificationEvent) => void>();
  let pendingTap: NotificationEvent | null = null;

  function emitEvent(event: NotificationEvent): void {
    if (event.type === 'tapped') {
      pendingTap = listeners.size === 0 ? event : null;
    }
    listeners.forEach(listener => listener(event));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const trigger = readTrigger(detail.notification);
    if (trigger?.kind !== 'alarm') {
      return;
    }
    const { occurrenceId } = trigger;
    if (type === EventType.PRESS) {
      emitEvent({ type: 'tapped', occurrenceId });
    } else if (type === EventType.DELIVERED) {
      emitEvent({ type: 'delivered', occurrenceId });
      await dismissEarlierRepeats(trigger);
    }
  }

  async function handleLaunchTap(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    if (detail) {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  function logFailure(error: unknown): void {
    logger.logError('Failed to handle a notification event', error);
  }

  notifee.onBackgroundEvent(event => handleEvent(event).catch(logFailure));
  notifee.onForegroundEvent(event => {
    handleEvent(event).catch(logFailure);
  });
  // iOS queues a tap until JavaScript listens. Android can drop that event.
  if (Platform.OS === 'android') {
    handleLaunchTap().catch(logFailure);
  }

  return onEvent => {
    listeners.add(onEvent);
    if (pendingTap) {
      emitEvent(pendingTap);
    }
    return () => {
      listeners.delete(onEvent);
    };
  };
}
