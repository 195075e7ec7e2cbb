import { startAlarmEngine } from '../../src/atoms/engine/startAlarmEngine';
import {
  hasUnsavedStateAtom,
  isStateLoadedAtom,
} from '../../src/atoms/engine/storageAtoms';
import { hasSchedulingFailureAtom } from '../../src/atoms/engine/syncScheduleAtom';
import { createAppStore } from '../../src/atoms/servicesAtom';
import { storedStateAtom } from '../../src/atoms/stateAtoms';
import type { FakeDevice } from '../fakes/createFakeDevice';

const INTERCEPTED_CALLS = {
  keyValueStore: ['getAllKeys', 'getMany', 'setMany', 'removeMany'],
  alarmScheduler: [
    'schedule',
    'cancel',
    'getPendingIds',
    'dismissDeliveredAlarms',
  ],
  systemAlarm: [
    'replaceSchedule',
    'getFiredOccurrences',
    'sustainOccurrence',
    'completeOccurrence',
  ],
  alarmPlayer: ['play'],
};

/** One run of the real engine, whose calls to the device can fail or never return. */
export class AppProcess {
  isAlive = true;
  /** The process dies when this many more calls have been made. */
  remainingCallCount = Infinity;
  readonly store;
  private readonly device: FakeDevice;
  private readonly getFailingCall: () => string | null;
  private readonly stopEngine;

  constructor(device: FakeDevice, getFailingCall: () => string | null) {
    this.device = device;
    this.getFailingCall = getFailingCall;
    this.store = createAppStore({
      ...device,
      logger: { logError() {} },
      keyValueStore: this.interceptCalls('keyValueStore'),
      alarmScheduler: this.interceptCalls('alarmScheduler'),
      systemAlarm: this.interceptCalls('systemAlarm'),
      alarmPlayer: this.interceptCalls('alarmPlayer'),
    });
    this.stopEngine = startAlarmEngine(this.store);
  }

  get state() {
    return this.store.get(storedStateAtom);
  }

  get isLoaded() {
    return this.store.get(isStateLoadedAtom);
  }

  get isSaved() {
    return this.isLoaded && !this.store.get(hasUnsavedStateAtom);
  }

  /** Whether the screen says that the OS may not hold the right alarms. */
  get showsSchedulingError() {
    return !this.isLoaded || this.store.get(hasSchedulingFailureAtom);
  }

  kill() {
    this.isAlive = false;
    this.stopEngine();
    this.device.alarmPlayer.stop();
  }

  private interceptCalls<Name extends keyof typeof INTERCEPTED_CALLS>(
    serviceName: Name,
  ): FakeDevice[Name] {
    return new Proxy(this.device[serviceName], {
      get: (service, property: string) => {
        const member = Reflect.get(service, property);
        if (typeof member !== 'function') {
          return member;
        }
        if (!INTERCEPTED_CALLS[serviceName].includes(property)) {
          return member.bind(service);
        }
        return (...args: unknown[]) =>
          this.runCall(`${serviceName}.${property}`, () =>
            member.apply(service, args),
          );
      },
    });
  }

  private runCall(callName: string, call: () => Promise<unknown>) {
    if (this.isAlive && this.remainingCallCount-- === 0) {
      this.kill();
    }
    if (!this.isAlive) {
      return new Promise(() => {});
    }
    return callName === this.getFailingCall()
      ? Promise.reject(new Error(`Injected failure of ${callName}`))
      : call();
  }
}
