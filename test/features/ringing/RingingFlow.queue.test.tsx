import { screen } from '@testing-library/react-native';

import { buildAlarm } from '../../support/builders';
import { completeJumpTask, performJumps } from '../../support/motion';
import {
  getJumpCounter,
  isAlarmSounding,
  renderJumpTask,
  renderRingingApp,
} from '../../support/ringing';

const ALARMS = [
  buildAlarm({ label: 'Work' }),
  buildAlarm({ id: 'alarm-2', time: '06:31', label: 'Gym', jumpGoal: 5 }),
];
const SECOND_OCCURRENCE = '2027-01-15T06:31';

async function renderQueue(alarms = ALARMS) {
  const app = await renderRingingApp({ alarms });
  await app.setClock(SECOND_OCCURRENCE);
  return app;
}

describe('alarms at 06:30 and 06:31', () => {
  it('shows the older alarm and that another is waiting', async () => {
    await renderQueue();

    expect(screen.getByRole('heading')).toHaveTextContent('Work');
    expect(screen.getByText('1 more alarm waiting')).toBeOnTheScreen();
  });

  it('counts several waiting alarms', async () => {
    await renderQueue([
      ...ALARMS,
      buildAlarm({ id: 'alarm-3', time: '06:31' }),
    ]);

    expect(screen.getByText('2 more alarms waiting')).toBeOnTheScreen();
  });

  it('keeps the task and its one sound when the second alarm fires', async () => {
    const app = await renderJumpTask({ alarms: ALARMS });
    await performJumps(app, 4);
    const play = jest.spyOn(app.device.alarmPlayer, 'play');

    await app.setClock(SECOND_OCCURRENCE);

    expect(getJumpCounter()).toHaveAccessibleName('4 of 10 jumps');
    expect(play).not.toHaveBeenCalled();
  });

  it('keeps sounding after the first task and says why', async () => {
    const app = await renderQueue();

    await completeJumpTask(app);

    expect(isAlarmSounding(app)).toBe(true);
    expect(screen.getByRole('heading')).toHaveTextContent('Gym');
    expect(screen.getByText('One done. Next: 6:31 AM')).toBeOnTheScreen();
  });

  it('starts the second task at zero, even after extra jumps', async () => {
    const app = await renderQueue();
    await completeJumpTask(app, 12);

    await app.press('Start');

    expect(getJumpCounter()).toHaveAccessibleName('0 of 5 jumps');
  });

  it('is silent after both tasks', async () => {
    const app = await renderQueue();
    await completeJumpTask(app);

    await completeJumpTask(app, 5);

    expect(isAlarmSounding(app)).toBe(false);
    expect(screen.getByText("You're up!")).toBeOnTheScreen();
  });
});
