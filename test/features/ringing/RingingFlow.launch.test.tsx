import { screen } from '@testing-library/react-native';

import { loadState } from '../../../src/core/storage/loadState';
import { saveState } from '../../../src/core/storage/saveState';
import { buildAlarm, FIRST_OCCURRENCE } from '../../support/builders';
import { completeJumpTask, performJumps } from '../../support/motion';
import {
  renderApp,
  type RenderedApp,
  runAndSettle,
} from '../../support/renderApp';
import {
  getJumpCounter,
  isAlarmSounding,
  renderJumpTask,
  renderRingingApp,
} from '../../support/ringing';

function tapNotification({ device: { alarmScheduler } }: RenderedApp) {
  alarmScheduler.tapNotification(alarmScheduler.deliveredTriggers.at(-1)!);
}

function tapSystemAlarm({ device }: RenderedApp) {
  device.systemAlarm.tapAlarm();
}

async function fireAlarmWhileClosed() {
  const app = await renderApp({ alarms: [buildAlarm()] });
  app.killApp();
  await app.setClock(FIRST_OCCURRENCE);
  return app;
}

async function killAppAtSixJumps() {
  const app = await renderJumpTask();
  await performJumps(app, 6);
  app.killApp();
  return app;
}

describe.each([
  ['a notification', tapNotification],
  ['the system alarm', tapSystemAlarm],
])('tapping %s', (_sourceName, tapSource) => {
  it('opens the task from a cold start', async () => {
    const app = await fireAlarmWhileClosed();

    tapSource(app);
    await app.launchApp();

    expect(getJumpCounter()).toHaveAccessibleName('0 of 10 jumps');
  });

  it('opens the task from the background', async () => {
    const app = await renderRingingApp();
    await app.setAppState('background');

    await runAndSettle(() => tapSource(app));
    await app.setAppState('foreground');

    expect(getJumpCounter()).toHaveAccessibleName('0 of 10 jumps');
  });
});

describe('launching from the icon', () => {
  it('opens Ringing and plays the sound', async () => {
    const app = await fireAlarmWhileClosed();

    await app.launchApp();

    expect(screen.getByRole('button')).toHaveAccessibleName('Start');
    expect(app.device.alarmPlayer.playingFileName).not.toBeNull();
  });
});

describe('tapping a stale notification', () => {
  it('opens the alarm list and makes no sound', async () => {
    const app = await renderRingingApp();
    const { alarmScheduler } = app.device;
    const trigger = alarmScheduler.deliveredTriggers.at(-1)!;
    await completeJumpTask(app);

    await runAndSettle(() => alarmScheduler.tapNotification(trigger));

    expect(screen.getByRole('button', { name: 'Add alarm' })).toBeOnTheScreen();
    expect(isAlarmSounding(app)).toBe(false);
  });
});

describe('force-quitting at 6 of 10 jumps', () => {
  it('leaves notifications that sound every 30 seconds', async () => {
    const app = await killAppAtSixJumps();
    const { alarmScheduler } = app.device;
    alarmScheduler.deliveredTriggers = [];

    await app.setClock('2027-01-15T06:31:30');

    expect(alarmScheduler.deliveredTriggers).toMatchObject(
      ['06:30:30', '06:31:00', '06:31:30'].map(time => ({
        timestampMs: new Date(`2027-01-15T${time}`).getTime(),
        soundFileName: expect.any(String),
      })),
    );
  });

  it('resumes the task at 6 when a later notification is tapped', async () => {
    const app = await killAppAtSixJumps();
    await app.setClock('2027-01-15T06:32');

    tapNotification(app);
    await app.launchApp();

    expect(getJumpCounter()).toHaveAccessibleName('6 of 10 jumps');
    expect(app.device.alarmPlayer.playingFileName).not.toBeNull();
  });

  it('needs only the four remaining jumps', async () => {
    const app = await killAppAtSixJumps();
    await app.launchApp();

    await completeJumpTask(app, 4);

    expect(isAlarmSounding(app)).toBe(false);
  });
});

describe('force-quitting between the last jump and completion', () => {
  it('completes the task with no further jump', async () => {
    const app = await renderJumpTask();
    app.killApp();
    const { state } = await loadState(app.device.keyValueStore);
    const openSessions = [{ ...state.openSessions[0], jumpsCounted: 10 }];
    await saveState(app.device.keyValueStore, { ...state, openSessions }, [
      'openSessions',
    ]);
    await app.launchApp();

    await app.press('Start');

    expect(isAlarmSounding(app)).toBe(false);
  });
});
