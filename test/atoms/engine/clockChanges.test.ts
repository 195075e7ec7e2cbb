import { setAlarmEnabledAtom } from '../../../src/atoms/alarmActions';
import {
  buildAlarm,
  buildSettings,
  DEFAULT_NOW,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import { startEngine } from '../../support/startEngine';

describe('zone changes', () => {
  it('keeps the wall-clock time in the new zone', async () => {
    const now = '2027-06-07T12:00';
    const engine = await startEngine({
      now,
      alarms: [buildAlarm({ time: '07:00', armedAfter: now })],
    });

    setTimeZone('Europe/London');
    await engine.foregroundApp();

    expect(engine.getTriggerInstants()[0]).toEqual(
      new Date('2027-06-08T06:00Z'),
    );
  });

  it("keeps tomorrow's once-only alarm for tomorrow after travel west", async () => {
    const now = '2027-06-07T10:00';
    const engine = await startEngine({
      now,
      alarms: [buildAlarm({ time: '07:00', repeatDays: [], armedAfter: now })],
    });

    setTimeZone('America/New_York');
    await engine.setClock('2027-06-07T15:00');

    expect(engine.getTriggerInstants()[0]).toEqual(
      new Date('2027-06-08T11:00Z'),
    );
  });

  it('does not ring a completed morning again when the alarm is enabled after travel west', async () => {
    const engine = await startEngine({
      now: FIRST_OCCURRENCE,
      alarms: [buildAlarm({ repeatDays: [] })],
    });
    await engine.completeTask();
    setTimeZone('America/New_York');

    await engine.store.set(setAlarmEnabledAtom, 'alarm-1', true);

    expect(engine.getTriggerInstants()[0]).toEqual(
      new Date('2027-01-16T06:30'),
    );
  });
});

describe('the hour that DST repeats', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  it('rings once, for the first instant', async () => {
    const engine = await startEngine({
      now: '2027-11-07T06:10Z',
      alarms: [buildAlarm({ time: '01:30', armedAfter: '2027-11-06T22:00' })],
    });

    await engine.completeTask();
    await engine.setClock('2027-11-07T06:30Z');

    expect([
      ...engine.state.closedOccurrences,
      ...engine.state.openSessions,
    ]).toMatchObject([{ firedAt: '2027-11-07T05:30:00.000Z' }]);
  });

  it('does not ring for an alarm that was saved after the first instant', async () => {
    const now = '2027-11-07T06:10Z';
    const engine = await startEngine({
      now,
      alarms: [buildAlarm({ time: '01:30', armedAfter: now })],
      settings: buildSettings({ systemAlarmsEnabled: false }),
    });

    expect(engine.activeSession).toBeNull();
  });
});

describe('a clock that moves back', () => {
  it('keeps an open session ringing', async () => {
    const engine = await startEngine({
      now: FIRST_OCCURRENCE,
      alarms: [buildAlarm()],
    });
    engine.killApp();

    await engine.setClock('2027-01-10T12:00');
    await engine.launchApp();

    expect(engine.activeSession).not.toBeNull();
  });

  it('keeps the system alarm for a morning whose task was completed after the change', async () => {
    const engine = await startEngine({
      now: FIRST_OCCURRENCE,
      alarms: [buildAlarm()],
    });
    await engine.setClock(DEFAULT_NOW);
    await engine.foregroundApp();
    await engine.completeTask();
    engine.killApp();

    await engine.setClock(FIRST_OCCURRENCE);

    expect(engine.device.systemAlarm.isSounding).toBe(true);
  });

  it('does not repeat a completed alarm after a small correction', async () => {
    const engine = await startEngine({
      now: FIRST_OCCURRENCE,
      alarms: [buildAlarm()],
    });
    await engine.completeTask();

    await engine.setClock('2027-01-15T06:25');
    await engine.setClock(FIRST_OCCURRENCE);

    expect(engine.isSounding).toBe(false);
  });

  it('rings a morning that was completed while the clock ran hours ahead', async () => {
    const engine = await startEngine({
      now: FIRST_OCCURRENCE,
      alarms: [buildAlarm()],
    });
    await engine.completeTask();

    await engine.setClock(DEFAULT_NOW);
    await engine.foregroundApp();
    await engine.setClock(FIRST_OCCURRENCE);

    expect(engine.isSounding).toBe(true);
  });
});

describe('restarts', () => {
  async function restartPhone(
    engine: Awaited<ReturnType<typeof startEngine>>,
    bootTime: string,
  ) {
    engine.killApp();
    await engine.setClock(bootTime);
    engine.device.systemAlarm.handleBoot();
    await engine.launchApp();
  }

  it('rings when the phone starts 20 minutes after the alarm', async () => {
    const engine = await startEngine({ alarms: [buildAlarm()] });

    await restartPhone(engine, '2027-01-15T06:50');

    expect(engine.device.alarmPlayer.playingFileName).toBe('rising_loop.wav');
  });

  it('stays silent when the task was done before the restart', async () => {
    const engine = await startEngine({
      now: '2027-01-15T06:32',
      alarms: [buildAlarm()],
    });
    await engine.completeTask();

    await restartPhone(engine, '2027-01-15T06:50');

    expect(engine.isSounding).toBe(false);
  });

  it('reports a missed alarm when the phone was off for over an hour', async () => {
    const engine = await startEngine({
      now: FIRST_OCCURRENCE,
      alarms: [buildAlarm()],
    });

    await restartPhone(engine, '2027-01-15T07:31');

    expect(engine.state.notices.missedSession).toMatchObject({
      state: 'abandoned',
    });
  });
});
