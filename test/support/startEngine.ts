import { startAlarmEngine } from '../../src/atoms/engine/startAlarmEngine';
import { createAppStore } from '../../src/atoms/servicesAtom';
import { completeSessionAtom } from '../../src/atoms/sessionActions';
import { activeSessionAtom, storedStateAtom } from '../../src/atoms/stateAtoms';
import { flushPromises } from './flushPromises';
import { type DeviceSetup, prepareDevice } from './prepareDevice';

/** Launches the alarm engine on a fake device, without rendering. */
export async function startEngine(setup: DeviceSetup = {}) {
  const device = await prepareDevice(setup);
  let store = createAppStore(device);
  let stopEngine = startAlarmEngine(store);
  await flushPromises();

  return {
    device,
    get store() {
      return store;
    },
    get state() {
      return store.get(storedStateAtom);
    },
    get activeSession() {
      return store.get(activeSessionAtom);
    },
    get isSounding() {
      return (
        device.alarmPlayer.playingFileName !== null ||
        device.systemAlarm.isSounding
      );
    },
    /** The instants of the pending notifications of one kind, soonest first. */
    getTriggerInstants(kind = 'alarm') {
      return device.alarmScheduler.pendingTriggers
        .filter(trigger => trigger.kind === kind)
        .map(({ timestampMs }) => new Date(timestampMs));
    },
    killApp() {
      stopEngine();
      device.alarmPlayer.stop();
    },
    async launchApp() {
      store = createAppStore(device);
      stopEngine = startAlarmEngine(store);
      await flushPromises();
    },
    async foregroundApp() {
      device.appLifecycle.setState('foreground');
      await flushPromises();
    },
    async setClock(now: string) {
      device.clock.setNow(new Date(now));
      await flushPromises();
    },
    async completeTask() {
      await store.set(completeSessionAtom, store.get(activeSessionAtom)!.id);
    },
  };
}
