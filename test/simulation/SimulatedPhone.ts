import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { flushPromises } from '../support/flushPromises';
import { AlarmModel } from './AlarmModel';
import { AppProcess } from './AppProcess';

export type Invariant =
  | 'lostAlarm'
  | 'repeatedAlarm'
  | 'unexpectedAlarm'
  | 'soundWithoutTask'
  | 'stopWithoutTask';

export interface Violation {
  invariant: Invariant;
  detail: string;
}

/** Runs the app on a fake OS, and compares what sounds with the model. */
export class SimulatedPhone {
  readonly device;
  readonly model = new AlarmModel();
  readonly violations: Violation[] = [];
  /** Completed and saved. A completion that could not be saved may ring again after a kill. */
  readonly completedIds = new Set<string>();
  app: AppProcess;
  failingCall: string | null = null;
  isPoweredOn = true;
  /** Notifications keep their instants until the app runs. */
  private hasUnseenZoneChange = false;
  private notifiedIds: string[] = [];

  constructor(start: Date, isAndroid: boolean) {
    this.device = createFakeDevice(start);
    this.device.systemAlarm.ownsPlayback = isAndroid;
    this.device.alarmScheduler.maxPendingCount = isAndroid ? 50 : 64;
    this.device.alarmScheduler.deliveries.subscribe(
      ({ kind, occurrenceId, soundFileName }) => {
        if (kind === 'alarm' && soundFileName !== null) {
          this.notifiedIds.push(occurrenceId);
        }
      },
    );
    this.app = new AppProcess(this.device, () => this.failingCall);
  }

  get now() {
    return this.device.clock.getNow();
  }

  get soundingIds() {
    const { alarmPlayer, systemAlarm } = this.device;
    return [
      ...systemAlarm.firedOccurrences
        .filter(({ isSounding }) => isSounding)
        .map(({ occurrenceId }) => occurrenceId),
      ...(alarmPlayer.playingFileName
        ? this.app.state.openSessions.map(({ id }) => id)
        : []),
    ];
  }

  get isSounding() {
    return (
      this.device.systemAlarm.isSounding ||
      this.device.alarmPlayer.playingFileName !== null
    );
  }

  checkInvariant(invariant: Invariant, isSatisfied: boolean, detail: string) {
    if (!isSatisfied) {
      this.violations.push({ invariant, detail: `${detail} at ${this.now}` });
    }
  }

  async openApp() {
    if (!this.isPoweredOn) {
      this.isPoweredOn = true;
      this.device.systemAlarm.handleBoot();
    }
    const previousIds = this.soundingIds;
    if (this.app.isAlive) {
      this.device.appLifecycle.setState('foreground');
    } else {
      this.app = new AppProcess(this.device, () => this.failingCall);
    }
    await flushPromises();
    this.hasUnseenZoneChange = false;

    const hasTask = this.app.state.openSessions.length > 0;
    this.checkInvariant(
      'soundWithoutTask',
      hasTask || !this.isSounding,
      'Sound with no session',
    );
    this.checkInvariant(
      'stopWithoutTask',
      this.isSounding || !hasTask,
      'Session with no sound',
    );
    this.checkStillSounding(previousIds);
  }

  powerOff() {
    this.app.kill();
    this.isPoweredOn = false;
  }

  async changeTimeZone(timeZone: string) {
    this.model.recordLockedOccurrences(this.now);
    setTimeZone(timeZone);
    this.hasUnseenZoneChange = true;
    await this.moveClock(addMinutes(this.now, 1));
  }

  /** Stops at each alarm time on the way. With `stopsAtSound`, returns at the first sound. */
  async advanceClock(end: Date, stopsAtSound = false) {
    while (this.now < end) {
      const audibleIds = await this.moveClock(
        min([end, this.model.getNextAlarmTime(this.now) ?? end]),
      );
      if (stopsAtSound && audibleIds.length > 0) {
        return;
      }
    }
  }

  private checkStillSounding(previousIds: string[]) {
    previousIds.forEach(id =>
      this.checkInvariant(
        'stopWithoutTask',
        this.soundingIds.includes(id),
        `${id} stopped`,
      ),
    );
  }

  private async moveClock(now: Date) {
    const { clock, permissions, systemAlarm } = this.device;
    const isScheduleCurrent =
      !this.app.showsSchedulingError && !this.hasUnseenZoneChange;
    const hasSystemAlarm =
      systemAlarm.status.authorization === 'authorized' &&
      !this.app.showsSchedulingError;
    const hasNotifications =
      permissions.statuses.notifications === 'granted' && isScheduleCurrent;
    const mustRing =
      hasSystemAlarm ||
      hasNotifications ||
      (this.app.isAlive && this.app.isLoaded);
    const previousIds = this.soundingIds;

    this.notifiedIds = [];
    clock.setNow(now);
    await flushPromises();
    const dueOccurrences = this.model.collectDueOccurrences(now);
    if (!this.isPoweredOn) {
      return [];
    }

    const audibleIds = [...this.notifiedIds, ...this.soundingIds];
    for (const { id } of dueOccurrences.filter(
      ({ instant }) => Number(instant) === Number(now),
    )) {
      this.checkInvariant(
        'lostAlarm',
        audibleIds.includes(id) || !mustRing,
        `${id} was silent with no warning`,
      );
    }
    for (const id of audibleIds.filter(
      audibleId => isScheduleCurrent && !previousIds.includes(audibleId),
    )) {
      const isOpen = this.app.state.openSessions.some(
        session => session.id === id && new Date(session.firedAt) < now,
      );
      this.checkInvariant(
        'repeatedAlarm',
        !this.completedIds.has(id),
        `${id} rang after its task`,
      );
      this.checkInvariant(
        'unexpectedAlarm',
        this.model.dueIds.has(id) || isOpen,
        `${id} rang`,
      );
    }
    this.checkStillSounding(previousIds);
    return audibleIds;
  }
}
