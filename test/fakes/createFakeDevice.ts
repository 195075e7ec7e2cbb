import { FakeBillingService } from '../../dev/billing/FakeBillingService';
import { createFakeAccountServices } from './createFakeAccountServices';
import { createFakeCameraServices } from './createFakeCameraServices';
import { createFakeSharingServices } from './createFakeSharingServices';
import { FakeAccelerometer } from './FakeAccelerometer';
import { FakeAlarmScheduler } from './FakeAlarmScheduler';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakePermissions } from './FakePermissions';
import { FakeSoundPlayer } from './FakeSoundPlayer';
import { FakeSystemAlarm } from './FakeSystemAlarm';
import { FakeKeepAwake, FakeTimeWheel } from './fakeViews';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A healthy iPhone with every permission granted. Tests change it through the fakes' fields. */
export function createFakeDevice(now: Date) {
  const clock = new FakeClock(now);
  const permissions = new FakePermissions();
  return {
    clock,
    permissions,
    appLifecycle: new FakeAppLifecycle(),
    keyValueStore: new FakeKeyValueStore(),
    region: {
      getSettings: jest.fn(() => ({
        uses24HourClock: false,
        firstDayOfWeek: 1,
      })),
    },
    linking: { openURL: jest.fn(async (_url: string) => {}) },
    logger: { logError: jest.fn() },
    alarmScheduler: new FakeAlarmScheduler(clock, permissions),
    systemAlarm: new FakeSystemAlarm(clock),
    alarmPlayer: new FakeSoundPlayer(),
    previewPlayer: new FakeSoundPlayer(),
    accelerometer: new FakeAccelerometer(),
    vibrator: { vibrate: jest.fn() },
    KeepAwake: FakeKeepAwake,
    TimeWheel: FakeTimeWheel,
    billing: new FakeBillingService(clock),
    ...createFakeCameraServices(),
    ...createFakeSharingServices(),
    ...createFakeAccountServices(clock),
  };
}
