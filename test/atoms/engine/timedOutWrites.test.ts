import {
  deleteAlarmAtom,
  saveAlarmAtom,
  setAlarmEnabledAtom,
} from '../../../src/atoms/alarmActions';
import { incrementCounterAtom } from '../../../src/atoms/sessionActions';
import { createDraft } from '../../../src/core/alarm/drafts';
import { loadState } from '../../../src/core/storage/loadState';
import { buildAlarm, FIRST_OCCURRENCE } from '../../support/builders';
import { createDeferred } from '../../support/createDeferred';
import { flushPromises } from '../../support/flushPromises';
import { startEngine } from '../../support/startEngine';

const timeoutError = new Error('setMany timed out');
const NEXT_RECONCILE = '2027-01-14T22:43';

/** Starts an engine whose next write commits and then rejects. */
async function startEngineWithTimeout() {
  const engine = await startEngine({ alarms: [buildAlarm()] });
  const { keyValueStore } = engine.device;
  const commitEntries = keyValueStore.setMany.bind(keyValueStore);
  const setMany = jest
    .spyOn(keyValueStore, 'setMany')
    .mockImplementationOnce(async entries => {
      await commitEntries(entries);
      throw timeoutError;
    });
  return {
    engine,
    setMany,
    readStoredAlarms: async () => (await loadState(keyValueStore)).state.alarms,
  };
}

function expectSaveFailure(edit: Promise<void>) {
  return expect(edit).rejects.toMatchObject({ code: 'saveFailed' });
}

describe('a write that commits despite its timeout', () => {
  it('is reverted for a disabled alarm', async () => {
    const { engine, readStoredAlarms } = await startEngineWithTimeout();

    await expectSaveFailure(
      engine.store.set(setAlarmEnabledAtom, 'alarm-1', false),
    );

    expect(await readStoredAlarms()).toMatchObject([{ enabled: true }]);
  });

  it('is reverted for a deleted alarm', async () => {
    const { engine, readStoredAlarms } = await startEngineWithTimeout();

    await expectSaveFailure(engine.store.set(deleteAlarmAtom, 'alarm-1'));

    expect(await readStoredAlarms()).toMatchObject([{ id: 'alarm-1' }]);
  });

  it('is reverted for a new alarm', async () => {
    const { engine, readStoredAlarms } = await startEngineWithTimeout();

    await expectSaveFailure(
      engine.store.set(saveAlarmAtom, createDraft('alarm-2')),
    );

    expect(await readStoredAlarms()).toMatchObject([{ id: 'alarm-1' }]);
  });

  it('is reverted at the next reconcile if the store keeps failing', async () => {
    const { engine, setMany, readStoredAlarms } =
      await startEngineWithTimeout();
    setMany.mockRejectedValue(timeoutError);
    await expectSaveFailure(engine.store.set(deleteAlarmAtom, 'alarm-1'));

    setMany.mockRestore();
    await engine.setClock(NEXT_RECONCILE);

    expect(await readStoredAlarms()).toMatchObject([{ id: 'alarm-1' }]);
  });

  it('causes no further write once it is reverted', async () => {
    const { engine, setMany } = await startEngineWithTimeout();
    await expectSaveFailure(engine.store.set(deleteAlarmAtom, 'alarm-1'));
    setMany.mockClear();

    await engine.setClock(NEXT_RECONCILE);

    expect(setMany).not.toHaveBeenCalled();
  });
});

it('queues one write for all the jumps made while another is pending', async () => {
  const { activeSession, device, store } = await startEngine({
    alarms: [buildAlarm({ jumpGoal: 30 })],
    now: FIRST_OCCURRENCE,
  });
  const firstWrite = createDeferred<void>();
  const setMany = jest
    .spyOn(device.keyValueStore, 'setMany')
    .mockReturnValueOnce(firstWrite.promise)
    .mockRejectedValue(timeoutError);
  const countJump = () =>
    store.set(incrementCounterAtom, activeSession!.id, 'jumpsCounted');
  const firstJump = countJump();
  await flushPromises();

  const laterJumps = Array.from({ length: 20 }, countJump);
  firstWrite.reject(timeoutError);
  await Promise.all([firstJump, ...laterJumps]);

  expect(setMany).toHaveBeenCalledTimes(2);
});
