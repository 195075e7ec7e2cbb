import { completeSessionAtom } from '../../../src/atoms/sessionActions';
import type { FakeDevice } from '../../fakes/createFakeDevice';
import {
  buildAlarm,
  buildSettings,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import { startEngine } from '../../support/startEngine';

const failure = new Error('The OS refused the call');
const ringingSetup = { alarms: [buildAlarm()], now: FIRST_OCCURRENCE };

describe('in-app playback', () => {
  it("plays the alarm's sound when its time comes", async () => {
    const engine = await startEngine({
      alarms: [buildAlarm({ soundId: 'twinBell' })],
    });

    await engine.setClock(FIRST_OCCURRENCE);

    expect(engine.device.alarmPlayer.playingFileName).toBe('twin_bell.wav');
  });

  it('rings by its own timer with notifications denied and no system alarm', async () => {
    const engine = await startEngine({
      alarms: [buildAlarm()],
      configureDevice(device) {
        device.permissions.statuses.notifications = 'denied';
        device.systemAlarm.status.authorization = 'unsupported';
      },
    });

    await engine.setClock(FIRST_OCCURRENCE);

    expect(engine.isSounding).toBe(true);
  });

  it('rings when the system alarm cannot be read', async () => {
    const { device } = await startEngine({
      ...ringingSetup,
      configureDevice: ({ systemAlarm }) =>
        jest
          .spyOn(systemAlarm, 'getFiredOccurrences')
          .mockRejectedValue(failure),
    });

    expect(device.alarmPlayer.playingFileName).toBe('rising_loop.wav');
  });

  it('rings when the region settings cannot be read', async () => {
    const { device } = await startEngine({
      ...ringingSetup,
      configureDevice: ({ region }) =>
        region.getSettings.mockImplementation(() => {
          throw failure;
        }),
    });

    expect(device.alarmPlayer.playingFileName).toBe('rising_loop.wav');
  });

  it('resumes within 10 s of an interruption', async () => {
    const engine = await startEngine(ringingSetup);
    engine.device.alarmPlayer.stop();

    await engine.setClock('2027-01-15T06:30:10');

    expect(engine.device.alarmPlayer.playingFileName).toBe('rising_loop.wav');
  });

  it('never silences itself', async () => {
    const engine = await startEngine({
      ...ringingSetup,
      settings: buildSettings({ systemAlarmsEnabled: false }),
    });

    await engine.setClock('2027-01-15T12:00');
    await engine.foregroundApp();

    expect(engine.isSounding).toBe(true);
  });

  it('stops when the task completes', async () => {
    const engine = await startEngine(ringingSetup);

    await engine.completeTask();

    expect(engine.isSounding).toBe(false);
  });

  it('stops the system alarm through its schedule when completeOccurrence fails', async () => {
    const engine = await startEngine(ringingSetup);
    jest
      .spyOn(engine.device.systemAlarm, 'completeOccurrence')
      .mockRejectedValue(failure);

    await engine.completeTask();

    expect(engine.isSounding).toBe(false);
  });

  it('keeps the next queued alarm ringing when one task reports completion twice', async () => {
    const engine = await startEngine({
      now: '2027-01-15T06:31',
      alarms: [buildAlarm(), buildAlarm({ id: 'alarm-2', time: '06:31' })],
    });
    const sessionId = engine.activeSession!.id;

    await engine.store.set(completeSessionAtom, sessionId);
    await engine.store.set(completeSessionAtom, sessionId);

    expect(engine.activeSession?.alarmId).toBe('alarm-2');
  });
});

describe('iOS system alarm', () => {
  it('is postponed while the app plays', async () => {
    const engine = await startEngine({ alarms: [buildAlarm()] });
    const sustainOccurrence = jest.spyOn(
      engine.device.systemAlarm,
      'sustainOccurrence',
    );

    await engine.setClock(FIRST_OCCURRENCE);

    expect(sustainOccurrence).toHaveBeenLastCalledWith(
      expect.objectContaining({ occurrenceId: engine.activeSession?.id }),
      true,
    );
  });

  it.each([
    ['rejects', () => Promise.reject(failure)],
    ['fails silently', () => Promise.resolve()],
  ])('is not postponed when playback %s', async (_outcome, play) => {
    const engine = await startEngine({ alarms: [buildAlarm()] });
    const sustainOccurrence = jest.spyOn(
      engine.device.systemAlarm,
      'sustainOccurrence',
    );
    jest.spyOn(engine.device.alarmPlayer, 'play').mockImplementation(play);

    await engine.setClock(FIRST_OCCURRENCE);

    expect(sustainOccurrence).toHaveBeenLastCalledWith(
      expect.anything(),
      false,
    );
  });
});

describe('Android system alarm', () => {
  function startAndroidEngine(
    configureDevice: (device: FakeDevice) => void = () => {},
  ) {
    return startEngine({
      ...ringingSetup,
      configureDevice(device) {
        device.systemAlarm.ownsPlayback = true;
        configureDevice(device);
      },
    });
  }

  it('plays instead of the app', async () => {
    const { device } = await startAndroidEngine();

    expect(device.systemAlarm.isSounding).toBe(true);
    expect(device.alarmPlayer.playingFileName).toBeNull();
  });

  it('leaves the sound to the app when its service cannot start', async () => {
    const { device } = await startAndroidEngine(({ systemAlarm }) =>
      jest.spyOn(systemAlarm, 'sustainOccurrence').mockRejectedValue(failure),
    );

    expect(device.alarmPlayer.playingFileName).toBe('rising_loop.wav');
  });

  it('makes the notifications silent', async () => {
    const { device } = await startAndroidEngine();

    expect(device.alarmScheduler.pendingTriggers[0].soundFileName).toBeNull();
  });

  it.each<[string, (device: FakeDevice) => void]>([
    [
      'it refuses the schedule',
      ({ systemAlarm }) =>
        jest.spyOn(systemAlarm, 'replaceSchedule').mockRejectedValue(failure),
    ],
    [
      'it is not authorized',
      ({ systemAlarm }) => (systemAlarm.status.authorization = 'denied'),
    ],
    [
      'battery use is restricted',
      ({ systemAlarm }) => (systemAlarm.status.isBatteryRestricted = true),
    ],
  ])(
    'keeps the notifications audible when %s',
    async (_reason, configureDevice) => {
      const { device } = await startAndroidEngine(configureDevice);

      expect(device.alarmScheduler.pendingTriggers[0].soundFileName).toBe(
        'rising_loop.wav',
      );
    },
  );
});
