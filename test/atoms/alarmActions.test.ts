import {
  cancelTestAtom,
  deleteAlarmAtom,
  saveAlarmAtom,
  scheduleTestAtom,
  setAlarmEnabledAtom,
  skipNextOccurrenceAtom,
  switchToJumpsAtom,
  undoSkipAtom,
} from '../../src/atoms/alarmActions';
import type { AppStore } from '../../src/atoms/servicesAtom';
import { eraseAlarmDataAtom } from '../../src/atoms/settingsActions';
import { createDraft } from '../../src/core/alarm/drafts';
import { loadHistory } from '../../src/core/storage/history';
import { FREE_ENTITLEMENT } from '../../src/models/Entitlement';
import {
  buildAlarm,
  buildCodeAlarmState,
  buildEntitlement,
  buildSession,
  EVERY_DAY,
  FIRST_OCCURRENCE,
} from '../support/builders';
import { startEngine } from '../support/startEngine';

const draft = {
  ...createDraft('alarm-1'),
  time: '06:30',
  repeatDays: EVERY_DAY,
};

describe('saving', () => {
  it('stores the alarm over a relaunch, with its label trimmed', async () => {
    const engine = await startEngine();
    await engine.store.set(saveAlarmAtom, { ...draft, label: ' 朝ラン 🏃‍♀️ ' });

    engine.killApp();
    await engine.launchApp();

    expect(engine.state.alarms).toMatchObject([
      { label: '朝ラン 🏃‍♀️', enabled: true },
    ]);
  });

  it.each([
    ['photo', buildEntitlement(), 'photoMissing'],
    ['code', buildEntitlement(), 'codeMissing'],
    ['code', FREE_ENTITLEMENT, 'proRequired'],
  ] as const)(
    'refuses an incomplete or locked %s alarm (%#)',
    async (taskType, entitlement, code) => {
      const { store } = await startEngine({ entitlement });

      await expect(
        store.set(saveAlarmAtom, { ...draft, taskType }),
      ).rejects.toMatchObject({ code });
    },
  );
});

describe('deleting', () => {
  it("keeps the alarm's history", async () => {
    const { store, device } = await startEngine({
      alarms: [buildAlarm()],
      history: [buildSession()],
    });

    await store.set(deleteAlarmAtom, 'alarm-1');

    expect(await loadHistory(device.keyValueStore)).toHaveLength(1);
  });

  it("removes the alarm's codes", async () => {
    const { store, device } = await startEngine(buildCodeAlarmState());

    await store.set(deleteAlarmAtom, 'alarm-1');

    expect(device.keyValueStore.entries.has('codeSet/code-set-1')).toBe(false);
  });
});

describe('a ringing alarm', () => {
  it.each<[string, (store: AppStore) => Promise<void>]>([
    ['edited', store => store.set(saveAlarmAtom, draft)],
    ['disabled', store => store.set(setAlarmEnabledAtom, 'alarm-1', false)],
    ['deleted', store => store.set(deleteAlarmAtom, 'alarm-1')],
    ['skipped', store => store.set(skipNextOccurrenceAtom, 'alarm-1')],
    ['switched to jumps', store => store.set(switchToJumpsAtom, 'alarm-1')],
    ['erased with all local data', store => store.set(eraseAlarmDataAtom)],
  ])('cannot be %s', async (_action, runAction) => {
    const { store } = await startEngine({
      alarms: [buildAlarm()],
      now: FIRST_OCCURRENCE,
    });

    await expect(runAction(store)).rejects.toMatchObject({
      code: 'alarmIsRinging',
    });
  });

  it('cannot be disabled between its time and the next reconcile', async () => {
    const { store, device } = await startEngine({ alarms: [buildAlarm()] });
    jest
      .spyOn(device.clock, 'getNow')
      .mockReturnValue(new Date(FIRST_OCCURRENCE));

    await expect(
      store.set(setAlarmEnabledAtom, 'alarm-1', false),
    ).rejects.toMatchObject({ code: 'alarmIsRinging' });
  });
});

describe('skipping the next occurrence', () => {
  async function startWithSkip() {
    const engine = await startEngine({ alarms: [buildAlarm()] });
    await engine.store.set(skipNextOccurrenceAtom, 'alarm-1');
    return engine;
  }

  it('stays silent on the skipped morning', async () => {
    const engine = await startWithSkip();

    await engine.setClock('2027-01-15T06:40');

    expect(engine.isSounding).toBe(false);
  });

  it('rings on the following mornings without the app being opened', async () => {
    const engine = await startWithSkip();
    engine.killApp();

    await engine.setClock('2027-01-22T06:30');

    const firedDays = engine.device.systemAlarm.firedOccurrences.map(
      ({ timestampMs }) => new Date(timestampMs).getDate(),
    );
    expect(firedDays).toEqual([16, 17, 18, 19, 20, 21, 22]);
  });

  it('restores the weekly rule after the skipped morning', async () => {
    const engine = await startWithSkip();

    await engine.setClock('2027-01-15T06:40');

    expect(engine.device.systemAlarm.schedule.rules).toMatchObject([
      { weekdays: EVERY_DAY },
    ]);
  });

  it('rings after the skip is undone', async () => {
    const engine = await startWithSkip();

    await engine.store.set(undoSkipAtom, 'alarm-1');
    await engine.setClock(FIRST_OCCURRENCE);

    expect(engine.isSounding).toBe(true);
  });

  it.each([
    [{ label: 'Work' }, '2027-01-15'],
    [{ time: '08:00' }, null],
  ])(
    'after saving %j leaves excludedDate %s',
    async (changes, expectedDate) => {
      const engine = await startWithSkip();

      await engine.store.set(saveAlarmAtom, { ...draft, ...changes });

      expect(engine.state.alarms[0].excludedDate).toBe(expectedDate);
    },
  );
});

describe('a test alarm', () => {
  async function startWithTest() {
    const engine = await startEngine({
      now: '2027-01-14T22:42:25',
      alarms: [buildAlarm({ repeatDays: [] })],
    });
    await engine.store.set(scheduleTestAtom, { ...draft, jumpGoal: 7 });
    return engine;
  }

  it('is registered through scheduleTest', async () => {
    const { device } = await startWithTest();

    expect(device.alarmScheduler.calls.at(-1)?.method).toBe('scheduleTest');
  });

  it('is silent until a minute has passed', async () => {
    const engine = await startWithTest();

    await engine.setClock('2027-01-14T22:43:24');

    expect(engine.isSounding).toBe(false);
  });

  it("rings after a minute with the draft's task", async () => {
    const engine = await startWithTest();

    await engine.setClock('2027-01-14T22:43:25');

    expect(engine.state.openSessions).toMatchObject([
      { isTest: true, task: { jumpGoal: 7 } },
    ]);
  });

  it('rings once when the zone changes before the app reopens', async () => {
    const engine = await startWithTest();
    engine.killApp();
    await engine.setClock('2027-01-14T22:43:25');
    setTimeZone('Europe/London');
    await engine.launchApp();

    await engine.completeTask();

    expect(engine.isSounding).toBe(false);
  });

  it('leaves no history', async () => {
    const engine = await startWithTest();
    await engine.setClock('2027-01-14T22:43:25');

    await engine.completeTask();

    expect(await loadHistory(engine.device.keyValueStore)).toEqual([]);
  });

  it('leaves the saved alarm unchanged', async () => {
    const engine = await startWithTest();
    await engine.setClock('2027-01-14T22:43:25');

    await engine.completeTask();

    expect(engine.state.alarms).toMatchObject([
      { enabled: true, jumpGoal: 10, repeatDays: [] },
    ]);
  });

  it('stays silent after it is cancelled', async () => {
    const engine = await startWithTest();

    await engine.store.set(cancelTestAtom);
    await engine.setClock('2027-01-14T22:44');

    expect(engine.isSounding).toBe(false);
  });
});
