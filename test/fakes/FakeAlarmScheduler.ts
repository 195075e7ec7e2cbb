import type {
  AlarmScheduler,
  NotificationEvent,
  NotificationTrigger,
  PlannedAlarm,
  ScheduleResult,
} from '../../src/core/platform/AlarmScheduler';
import type { Unsubscribe } from '../../src/core/platform/Unsubscribe';
import { Emitter } from './Emitter';
import type { FakeClock } from './FakeClock';
import type { FakePermissions } from './FakePermissions';

interface SchedulerCall {
  method: 'schedule' | 'scheduleTest' | 'cancel';
  ids: string[];
}

/** Records its calls, enforces the OS cap and delivers each trigger when the clock passes it. */
export class FakeAlarmScheduler implements AlarmScheduler {
  maxPendingCount = 64;
  calls: SchedulerCall[] = [];
  /** Soonest first. */
  pendingTriggers: NotificationTrigger[] = [];
  deliveredTriggers: NotificationTrigger[] = [];
  readonly deliveries = new Emitter<NotificationTrigger>();

  private readonly events = new Emitter<NotificationEvent>();
  private readonly permissions: FakePermissions;
  private launchEvent: NotificationEvent | null = null;

  constructor(clock: FakeClock, permissions: FakePermissions) {
    this.permissions = permissions;
    clock.changes.subscribe(() =>
      this.pendingTriggers
        .filter(({ timestampMs }) => timestampMs <= clock.getNow().getTime())
        .forEach(trigger => this.fireTrigger(trigger)),
    );
  }

  async schedule(alarm: PlannedAlarm): Promise<ScheduleResult> {
    return this.addTriggers('schedule', alarm.triggers);
  }

  async scheduleTest(testAlarm: PlannedAlarm): Promise<ScheduleResult> {
    return this.addTriggers('scheduleTest', testAlarm.triggers);
  }

  async cancel(ids: string[]): Promise<void> {
    this.calls.push({ method: 'cancel', ids });
    this.pendingTriggers = this.pendingTriggers.filter(
      ({ id }) => !ids.includes(id),
    );
  }

  async getPendingIds(): Promise<string[]> {
    return this.pendingTriggers.map(({ id }) => id);
  }

  async dismissDeliveredAlarms(): Promise<void> {
    this.deliveredTriggers = this.deliveredTriggers.filter(
      ({ kind }) => kind !== 'alarm',
    );
  }

  subscribe(onEvent: (event: NotificationEvent) => void): Unsubscribe {
    if (this.launchEvent) {
      onEvent(this.launchEvent);
      this.launchEvent = null;
    }
    return this.events.subscribe(onEvent);
  }

  fireTrigger(trigger: NotificationTrigger): void {
    this.pendingTriggers = this.pendingTriggers.filter(
      ({ id }) => id !== trigger.id,
    );
    if (this.permissions.statuses.notifications === 'granted') {
      this.deliveredTriggers = [...this.deliveredTriggers, trigger];
      this.deliveries.emit(trigger);
      this.events.emit({
        type: 'delivered',
        occurrenceId: trigger.occurrenceId,
      });
    }
  }

  /** With the app closed, the tap reaches it at the next launch. */
  tapNotification({ occurrenceId }: NotificationTrigger): void {
    const event: NotificationEvent = { type: 'tapped', occurrenceId };
    this.launchEvent = this.events.listenerCount === 0 ? event : null;
    this.events.emit(event);
  }

  private addTriggers(
    method: SchedulerCall['method'],
    triggers: NotificationTrigger[],
  ): ScheduleResult {
    const ids = triggers.map(({ id }) => id);
    this.calls.push({ method, ids });
    if (this.permissions.statuses.notifications !== 'granted') {
      return 'denied';
    }
    const pendingTriggers = [
      ...this.pendingTriggers.filter(({ id }) => !ids.includes(id)),
      ...triggers,
    ];
    if (pendingTriggers.length > this.maxPendingCount) {
      throw new Error(
        `${pendingTriggers.length} pending triggers exceed maxPendingCount ${this.maxPendingCount}`,
      );
    }
    this.pendingTriggers = pendingTriggers.sort(
      (first, second) => first.timestampMs - second.timestampMs,
    );
    return 'scheduled';
  }
}
