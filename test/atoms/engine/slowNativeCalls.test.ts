import {
  buildAlarm,
  buildSettings,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import { createDeferred } from '../../support/createDeferred';
import { flushPromises } from '../../support/flushPromises';
import { startEngine } from '../../support/startEngine';

const ringingSetup = { alarms: [buildAlarm()], now: FIRST_OCCURRENCE };
const NEXT_RECONCILE = '2027-01-15T06:30:10';

describe('completing the task', () => {
  it('stops in-app playback while sustainOccurrence is pending', async () => {
    const engine = await startEngine(ringingSetup);
    jest
      .spyOn(engine.device.systemAlarm, 'sustainOccurrence')
      .mockReturnValue(new Promise(() => {}));
    await engine.setClock(NEXT_RECONCILE);

    await Promise.race([engine.completeTask(), flushPromises()]);

    expect(engine.device.alarmPlayer.playingFileName).toBeNull();
  });

  it('stops the system alarm while a storage write is pending', async () => {
    const engine = await startEngine(ringingSetup);
    jest
      .spyOn(engine.device.keyValueStore, 'setMany')
      .mockReturnValue(new Promise(() => {}));

    await Promise.race([engine.completeTask(), flushPromises()]);

    expect(engine.device.systemAlarm.isSounding).toBe(false);
  });

  it('keeps a pending playback check from restarting the sound', async () => {
    const engine = await startEngine({
      ...ringingSetup,
      settings: buildSettings({ systemAlarmsEnabled: false }),
    });
    const { alarmPlayer } = engine.device;
    const playbackCheck = createDeferred<null>();
    jest
      .spyOn(alarmPlayer, 'getPlayingFileName')
      .mockReturnValueOnce(playbackCheck.promise);
    const play = jest.spyOn(alarmPlayer, 'play');
    await engine.setClock(NEXT_RECONCILE);

    const completion = engine.completeTask();
    playbackCheck.resolve(null);
    await completion;

    expect(play).not.toHaveBeenCalled();
  });
});

describe('a suspension during getFiredOccurrences', () => {
  it('does not abandon the alarm that has sounded since', async () => {
    const engine = await startEngine({ alarms: [buildAlarm()] });
    const eveningResponse = createDeferred<[]>();
    jest
      .spyOn(engine.device.systemAlarm, 'getFiredOccurrences')
      .mockReturnValueOnce(eveningResponse.promise);
    await engine.setClock('2027-01-14T22:43');

    await engine.setClock('2027-01-15T07:45');
    eveningResponse.resolve([]);
    await engine.foregroundApp();

    expect(engine.isSounding).toBe(true);
  });
});
