import { startAlarmEngine } from '../../../src/atoms/engine/startAlarmEngine';
import { createAppStore } from '../../../src/atoms/servicesAtom';
import { completedSessionAtom } from '../../../src/atoms/sessionActions';
import { activeSessionAtom } from '../../../src/atoms/stateAtoms';
import {
  buildAlarm,
  buildSettings,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import { flushPromises } from '../../support/flushPromises';
import { prepareDevice } from '../../support/prepareDevice';
import { startEngine } from '../../support/startEngine';

const ringingSetup = { alarms: [buildAlarm()], now: FIRST_OCCURRENCE };
const inAppSetup = {
  ...ringingSetup,
  settings: buildSettings({ systemAlarmsEnabled: false }),
};

describe('the completed session that Success shows', () => {
  it.each([
    ['2027-01-15T07:30:00', true],
    ['2027-01-15T07:30:01', false],
  ])('at a foreground at %s is kept: %s', async (now, expected) => {
    const engine = await startEngine(ringingSetup);
    await engine.completeTask();

    await engine.setClock(now);
    await engine.foregroundApp();

    expect(engine.store.get(completedSessionAtom) !== null).toBe(expected);
  });
});

describe('a session older than 60 minutes', () => {
  it('resumes after an audio interruption with no foreground', async () => {
    const engine = await startEngine(inAppSetup);
    await engine.setClock('2027-01-15T08:00');
    engine.device.alarmPlayer.stop();

    await engine.setClock('2027-01-15T08:00:10');

    expect(engine.isSounding).toBe(true);
  });

  it('stays open when Android recreates the activity during playback', async () => {
    const device = await prepareDevice(inAppSetup);
    const stopEngine = startAlarmEngine(createAppStore(device));
    await flushPromises();
    stopEngine();
    device.clock.setNow(new Date('2027-01-15T08:00'));

    const store = createAppStore(device);
    startAlarmEngine(store);
    await flushPromises();

    expect(store.get(activeSessionAtom)).not.toBeNull();
  });
});
