import type { Unsubscribe } from './Unsubscribe';

/** One dated, non-repeating local notification. */
export interface NotificationTrigger {
  /** Derived from the other fields, so a changed trigger has a new ID. */
  id: string;
  /**
   * `alarm` is time-sensitive and opens the task. `proEnded` is audible and
   * time-sensitive but starts no task. `reminder` is passive.
   */
  kind: 'alarm' | 'proEnded' | 'reminder';
  occurrenceId: string;
  timestampMs: number;
  /** Plain text. */
  title: string;
  body: string;
  /** A bundled file, extension included. Null is silent. */
  soundFileName: string | null;
}

export interface PlannedAlarm {
  alarmId: string;
  triggers: NotificationTrigger[];
}

/** With `denied` the triggers will not show until the user allows notifications. */
export type ScheduleResult = 'scheduled' | 'denied';

export interface NotificationEvent {
  type: 'delivered' | 'tapped';
  occurrenceId: string;
}

export interface AlarmScheduler {
  /** The OS cap on pending notifications. */
  readonly maxPendingCount: number;
  schedule(alarm: PlannedAlarm): Promise<ScheduleResult>;
  scheduleTest(testAlarm: PlannedAlarm): Promise<ScheduleResult>;
  cancel(ids: string[]): Promise<void>;
  getPendingIds(): Promise<string[]>;
  /** Removes delivered `alarm` notifications from the tray and stops their sound. */
  dismissDeliveredAlarms(): Promise<void>;
  /** Also delivers a tap that came before the subscription, such as the one that launched the app. */
  subscribe(onEvent: (event: NotificationEvent) => void): Unsubscribe;
}
