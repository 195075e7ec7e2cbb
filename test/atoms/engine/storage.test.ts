import {
  deleteAlarmAtom,
  setAlarmEnabledAtom,
} from '../../../src/atoms/alarmActions';
import {
  hasUnsavedStateAtom,
  isStateLoadedAtom,
} from '../../../src/atoms/engine/storageAtoms';
import { historyAtom, loadHistoryAtom } from '../../../src/atoms/historyAtoms';
import { incrementCounterAtom } from '../../../src/atoms/sessionActions';
import { updateNoticesAtom } from '../../../src/atoms/settingsActions';
import { loadHistory } from '../../../src/core/storage/history';
import type { FakeDevice } from '../../fakes/createFakeDevice';
import {
  buildAlarm,
  buildSession,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import { startEngine } from '../../support/startEngine';

const failure = new Error('SQLITE_FULL');
const ringingSetup = { alarms: [buildAlarm()], now: FIRST_OCCURRENCE };

function getQuarantinedValues({ keyValueStore }: FakeDevice) {
  return [...keyValueStore.entries]
    .filter(([key]) => key.startsWith('quarantine/'))
    .map(([, value]) => value);
}

describe.each([
  ['invalid JSON', '{"id":"corrupt",'],
  [
    'an invalid time',
    JSON.stringify(buildAlarm({ id: 'corrupt', time: '25:00' })),
  ],
])('a stored alarm with %s', (_defect, corruptValue) => {
  const setup = {
    alarms: [buildAlarm()],
    configureDevice: ({ keyValueStore }: FakeDevice) =>
      keyValueStore.entries.set('alarm/corrupt', corruptValue),
  };

  it('lets the other alarms ring', async () => {
    const engine = await startEngine({ ...setup, now: FIRST_OCCURRENCE });

    expect(engine.activeSession?.alarmId).toBe('alarm-1');
  });

  it('is copied to quarantine', async () => {
    const { device } = await startEngine(setup);

    expect(getQuarantinedValues(device)).toEqual([corruptValue]);
  });

  it('is not overwritten by a later edit', async () => {
    const { device, store } = await startEngine(setup);

    await store.set(deleteAlarmAtom, 'alarm-1');

    expect(device.keyValueStore.entries.get('alarm/corrupt')).toBe(
      corruptValue,
    );
  });

  it('is reported', async () => {
    const { state } = await startEngine(setup);

    expect(state.notices.hasQuarantinedData).toBe(true);
  });

  it('is not reported again after the notice is dismissed', async () => {
    const engine = await startEngine(setup);
    await engine.store.set(updateNoticesAtom, { hasQuarantinedData: false });

    engine.killApp();
    await engine.launchApp();

    expect(engine.state.notices.hasQuarantinedData).toBe(false);
  });
});

describe('an unreadable store', () => {
  async function relaunchWithFailedRead(now?: string) {
    const engine = await startEngine({
      alarms: [buildAlarm({ jumpGoal: 30 })],
      now,
    });
    engine.killApp();
    jest
      .spyOn(engine.device.keyValueStore, 'getAllKeys')
      .mockRejectedValueOnce(failure);
    await engine.launchApp();
    return engine;
  }

  it('leaves the scheduled alarms alone', async () => {
    const engine = await relaunchWithFailedRead();

    expect(engine.getTriggerInstants()[0]).toEqual(new Date(FIRST_OCCURRENCE));
    expect(engine.device.systemAlarm.schedule.rules).toHaveLength(1);
  });

  it('lets a default task stop the sounding system alarm', async () => {
    const engine = await relaunchWithFailedRead(FIRST_OCCURRENCE);

    await engine.completeTask();

    expect(engine.isSounding).toBe(false);
  });

  it('does not ring that alarm again once the store loads', async () => {
    const engine = await relaunchWithFailedRead(FIRST_OCCURRENCE);
    await engine.completeTask();

    await engine.foregroundApp();

    expect(engine.state).toMatchObject({
      alarms: [{ id: 'alarm-1' }],
      openSessions: [],
    });
  });

  it("is read again while ringing, which restores the alarm's own task", async () => {
    const engine = await relaunchWithFailedRead(FIRST_OCCURRENCE);

    await engine.setClock('2027-01-15T06:30:10');

    expect(engine.activeSession?.task).toMatchObject({ jumpGoal: 30 });
  });

  it('refuses a newer format version', async () => {
    const { store } = await startEngine({
      configureDevice: ({ keyValueStore }) =>
        keyValueStore.entries.set('formatVersion', '2'),
    });

    expect(store.get(isStateLoadedAtom)).toBe(false);
  });
});

describe('a failed write', () => {
  it('rejects the edit and leaves the alarm off', async () => {
    const engine = await startEngine({
      alarms: [buildAlarm({ enabled: false })],
    });
    jest
      .spyOn(engine.device.keyValueStore, 'setMany')
      .mockRejectedValue(failure);

    await expect(
      engine.store.set(setAlarmEnabledAtom, 'alarm-1', true),
    ).rejects.toMatchObject({ code: 'saveFailed' });
    expect(engine.state.alarms[0].enabled).toBe(false);
  });

  it('is reported when it concerns a session', async () => {
    const engine = await startEngine(ringingSetup);
    jest
      .spyOn(engine.device.keyValueStore, 'setMany')
      .mockRejectedValue(failure);

    await engine.completeTask();

    expect(engine.store.get(hasUnsavedStateAtom)).toBe(true);
  });

  it('saves the completed session once the store recovers', async () => {
    const engine = await startEngine(ringingSetup);
    const setMany = jest
      .spyOn(engine.device.keyValueStore, 'setMany')
      .mockRejectedValue(failure);
    await engine.completeTask();

    setMany.mockRestore();
    await engine.setClock('2027-01-15T06:31');

    expect(await loadHistory(engine.device.keyValueStore)).toMatchObject([
      { state: 'completed' },
    ]);
  });

  it('keeps an alarm deleted when only the removal of its key fails', async () => {
    const engine = await startEngine({ alarms: [buildAlarm()] });
    jest
      .spyOn(engine.device.keyValueStore, 'removeMany')
      .mockRejectedValue(failure);
    await engine.store.set(deleteAlarmAtom, 'alarm-1');

    engine.killApp();
    await engine.launchApp();

    expect(engine.state).toMatchObject({
      alarms: [],
      notices: { hasQuarantinedData: false },
    });
  });
});

describe('session history', () => {
  it('is not read at launch', async () => {
    const engine = await startEngine({
      ...ringingSetup,
      history: [buildSession()],
    });
    const getMany = jest.spyOn(engine.device.keyValueStore, 'getMany');

    engine.killApp();
    await engine.launchApp();

    expect(getMany.mock.calls.flat(2)).not.toContain('sessions/2027-01');
  });

  it('is not written by a jump', async () => {
    const engine = await startEngine({
      ...ringingSetup,
      history: [buildSession()],
    });
    const setMany = jest.spyOn(engine.device.keyValueStore, 'setMany');

    await engine.store.set(
      incrementCounterAtom,
      engine.activeSession!.id,
      'jumpsCounted',
    );

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [['openSessions', 'formatVersion']],
    );
  });

  it('gains a completed session after it has loaded', async () => {
    const engine = await startEngine({
      ...ringingSetup,
      history: [buildSession({ firedAt: '2026-12-31T06:30' })],
    });
    await engine.store.set(loadHistoryAtom);

    await engine.completeTask();

    expect(
      engine.store.get(historyAtom)?.map(({ localDate }) => localDate),
    ).toEqual(['2026-12-31', '2027-01-15']);
  });

  describe('with one corrupt session in the month', () => {
    const monthValue = JSON.stringify([buildSession(), { id: 'corrupt' }]);

    async function completeMorning() {
      const engine = await startEngine({
        ...ringingSetup,
        configureDevice: ({ keyValueStore }) =>
          keyValueStore.entries.set('sessions/2027-01', monthValue),
      });
      await engine.completeTask();
      return engine.device;
    }

    it('keeps the valid sessions', async () => {
      const device = await completeMorning();

      expect(await loadHistory(device.keyValueStore)).toHaveLength(2);
    });

    it('quarantines the month before rewriting it', async () => {
      expect(getQuarantinedValues(await completeMorning())).toEqual([
        monthValue,
      ]);
    });
  });
});
