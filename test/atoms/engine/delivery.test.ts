import { setAlarmEnabledAtom } from '../../../src/atoms/alarmActions';
import { reconcileAlarmsAtom } from '../../../src/atoms/engine/reconcileAlarmsAtom';
import { hasSchedulingFailureAtom } from '../../../src/atoms/engine/syncScheduleAtom';
import { updateSettingsAtom } from '../../../src/atoms/settingsActions';
import {
  buildAlarm,
  buildCodeAlarmState,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import { flushPromises } from '../../support/flushPromises';
import { startEngine } from '../../support/startEngine';

describe('scheduling', () => {
  it('rebuilds lost triggers at the next foreground', async () => {
    const engine = await startEngine({ alarms: [buildAlarm()] });
    const expectedInstants = engine.getTriggerInstants();
    engine.device.alarmScheduler.pendingTriggers = [];

    await engine.foregroundApp();

    expect(engine.getTriggerInstants()).toEqual(expectedInstants);
    expect(expectedInstants).not.toEqual([]);
  });

  it('resends the system alarm rules at the next foreground', async () => {
    const engine = await startEngine({ alarms: [buildAlarm()] });
    const { systemAlarm } = engine.device;
    systemAlarm.schedule = { ...systemAlarm.schedule, rules: [] };

    await engine.foregroundApp();

    expect(systemAlarm.schedule.rules).toHaveLength(1);
  });

  it('leaves nothing scheduled after on, off, on, off with calls in flight', async () => {
    const { store, device } = await startEngine({
      alarms: [buildAlarm({ enabled: false })],
    });
    const schedule = device.alarmScheduler.schedule.bind(device.alarmScheduler);
    jest
      .spyOn(device.alarmScheduler, 'schedule')
      .mockImplementation(async alarm => {
        await flushPromises();
        await flushPromises();
        return schedule(alarm);
      });

    const toggles = [];
    for (const enabled of [true, false, true, false]) {
      toggles.push(store.set(setAlarmEnabledAtom, 'alarm-1', enabled));
      await flushPromises();
    }
    await Promise.all(toggles);

    expect(device.alarmScheduler.pendingTriggers).toEqual([]);
    expect(device.systemAlarm.schedule.rules).toEqual([]);
  });

  it('makes no OS call and no write when nothing changed', async () => {
    const { store, device } = await startEngine({ alarms: [buildAlarm()] });
    const setMany = jest.spyOn(device.keyValueStore, 'setMany');
    const replaceSchedule = jest.spyOn(device.systemAlarm, 'replaceSchedule');
    device.alarmScheduler.calls = [];

    await store.set(reconcileAlarmsAtom);

    expect([
      ...device.alarmScheduler.calls,
      ...setMany.mock.calls,
      ...replaceSchedule.mock.calls,
    ]).toEqual([]);
  });

  it('replaces only the changed trigger when one of 1,000 alarms is disabled', async () => {
    const alarms = Array.from({ length: 1000 }, (_, index) =>
      buildAlarm({
        id: `alarm-${index}`,
        time: new Date(index * 60_000).toISOString().slice(11, 16),
      }),
    );
    const { store, device } = await startEngine({ alarms });
    device.alarmScheduler.calls = [];

    await store.set(setAlarmEnabledAtom, 'alarm-5', false);

    expect(device.alarmScheduler.calls).toEqual([
      { method: 'cancel', ids: [expect.stringMatching(/^alarm-5@/)] },
      { method: 'schedule', ids: [expect.stringMatching(/^alarm-44@/)] },
    ]);
  });

  it('names the label and the task in the notification', async () => {
    const { device } = await startEngine({
      alarms: [
        buildAlarm({ label: '$t(common.save) {{x}} <b>', jumpGoal: 15 }),
      ],
    });

    expect(device.alarmScheduler.pendingTriggers[0]).toMatchObject({
      title: '$t(common.save) {{x}} <b>',
      body: 'Jump 15 times to stop it',
      soundFileName: 'rising_loop.wav',
    });
  });

  it('names the time and the task in a silent evening reminder', async () => {
    const { device } = await startEngine(buildCodeAlarmState());

    expect(
      device.alarmScheduler.pendingTriggers.find(
        ({ kind }) => kind === 'reminder',
      ),
    ).toMatchObject({
      body: '6:30 AM, scan your code',
      soundFileName: null,
    });
  });

  it('removes the system alarm rules when the user turns it off', async () => {
    const { store, device } = await startEngine({ alarms: [buildAlarm()] });

    await store.set(updateSettingsAtom, { systemAlarmsEnabled: false });

    expect(device.systemAlarm.schedule.rules).toEqual([]);
  });

  it('records on the alarm what the OS accepted', async () => {
    const { state, device } = await startEngine({ alarms: [buildAlarm()] });

    expect(state.alarms[0]).toMatchObject({
      systemAlarmId: 'alarm-1',
      notificationIds: (await device.alarmScheduler.getPendingIds()).sort(),
    });
  });

  it('records no pending notification once the permission is revoked', async () => {
    const engine = await startEngine({ alarms: [buildAlarm()] });
    engine.device.permissions.statuses.notifications = 'denied';

    await engine.foregroundApp();

    expect(engine.state.alarms[0].notificationIds).toEqual([]);
  });
});

describe('scheduling failures', () => {
  const failure = new Error('The OS refused the call');

  it.each([
    ['alarmScheduler', 'schedule'],
    ['alarmScheduler', 'getPendingIds'],
    ['systemAlarm', 'replaceSchedule'],
    ['systemAlarm', 'getStatus'],
  ] as const)('reports a failure of %s.%s', async (service, method) => {
    const { store } = await startEngine({
      alarms: [buildAlarm()],
      configureDevice: device =>
        Object.assign(device[service], {
          [method]: () => Promise.reject(failure),
        }),
    });

    expect(store.get(hasSchedulingFailureAtom)).toBe(true);
  });

  it('retries within a minute', async () => {
    const engine = await startEngine({
      alarms: [buildAlarm()],
      configureDevice: device =>
        jest
          .spyOn(device.alarmScheduler, 'schedule')
          .mockRejectedValueOnce(failure),
    });

    await engine.setClock('2027-01-14T22:43');

    expect(engine.store.get(hasSchedulingFailureAtom)).toBe(false);
  });
});

describe('repeats', () => {
  it('keeps ten minutes of repeats ahead while a session is open', async () => {
    const engine = await startEngine({
      alarms: [buildAlarm({ repeatDays: [] })],
    });
    await engine.setClock(FIRST_OCCURRENCE);

    await engine.setClock('2027-01-15T06:55');

    expect(engine.getTriggerInstants().at(-1)).toEqual(
      new Date('2027-01-15T07:05'),
    );
  });

  it('cancels the repeats when the task completes', async () => {
    const engine = await startEngine({
      alarms: [buildAlarm()],
      now: FIRST_OCCURRENCE,
    });

    await engine.completeTask();

    expect(engine.getTriggerInstants()[0]).toEqual(
      new Date('2027-01-16T06:30'),
    );
  });

  it('dismisses the delivered notifications when the task completes', async () => {
    const engine = await startEngine({ alarms: [buildAlarm()] });
    await engine.setClock('2027-01-15T06:31');

    await engine.completeTask();

    expect(engine.device.alarmScheduler.deliveredTriggers).toEqual([]);
  });

  describe('after a kill between completion and cancelling', () => {
    async function relaunchAfterKill() {
      const engine = await startEngine({
        alarms: [buildAlarm()],
        now: FIRST_OCCURRENCE,
      });
      jest
        .spyOn(engine.device.alarmScheduler, 'cancel')
        .mockReturnValueOnce(new Promise(() => {}));
      await Promise.race([engine.completeTask(), flushPromises()]);
      engine.killApp();
      await engine.launchApp();
      return engine;
    }

    it('cancels them at the next launch', async () => {
      const engine = await relaunchAfterKill();

      expect(engine.getTriggerInstants()[0]).toEqual(
        new Date('2027-01-16T06:30'),
      );
    });

    it('opens no second session', async () => {
      const engine = await relaunchAfterKill();

      expect(engine.activeSession).toBeNull();
    });
  });
});
