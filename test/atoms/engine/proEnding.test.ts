import {
  buildAlarm,
  buildCodeAlarmState,
  buildEntitlement,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import { startEngine } from '../../support/startEngine';

const SECOND_OCCURRENCE = '2027-01-16T06:30';

function startWithTrial(end: string, excludedDate: string | null = null) {
  return startEngine(
    buildCodeAlarmState({
      alarms: [
        buildAlarm({ taskType: 'code', codeSetId: 'code-set-1', excludedDate }),
      ],
      entitlement: buildEntitlement({
        source: 'localTrial',
        expiresAt: new Date(end).toISOString(),
      }),
    }),
  );
}

describe('the notice that an alarm is off', () => {
  it('sounds once after Pro ended overnight', async () => {
    const engine = await startWithTrial('2027-01-15T01:00');

    await engine.setClock('2027-01-15T03:00');
    await engine.setClock(FIRST_OCCURRENCE);
    await engine.setClock(SECOND_OCCURRENCE);

    expect(engine.device.alarmScheduler.deliveredTriggers).toMatchObject([
      { title: 'Your 6:30 AM alarm is off', soundFileName: 'rising_loop.wav' },
    ]);
  });

  it('stays scheduled when Pro ends between the last alarm and the launch', async () => {
    const engine = await startWithTrial('2027-01-15T06:35');
    engine.killApp();

    await engine.setClock('2027-01-15T06:40');
    await engine.launchApp();

    expect(engine.getTriggerInstants('proEnded')).toEqual([
      new Date(SECOND_OCCURRENCE),
    ]);
  });

  it('stays scheduled when the first morning without Pro is skipped', async () => {
    const engine = await startWithTrial('2027-01-15T01:00', '2027-01-15');

    await engine.setClock('2027-01-15T12:00');

    expect(engine.getTriggerInstants('proEnded')).toEqual([
      new Date(SECOND_OCCURRENCE),
    ]);
  });
});
