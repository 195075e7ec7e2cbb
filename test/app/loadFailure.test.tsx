import { screen } from '@testing-library/react-native';

import { buildAlarm, FIRST_OCCURRENCE } from '../support/builders';
import { completeJumpTask } from '../support/motion';
import { renderApp } from '../support/renderApp';
import { isAlarmSounding } from '../support/ringing';

const FAILURE_TITLE = "Couldn't open your alarms";

async function relaunchWithUnreadableStorage() {
  const app = await renderApp({
    alarms: [buildAlarm({ label: 'Work', jumpGoal: 30 })],
  });
  app.killApp();
  const getMany = jest
    .spyOn(app.device.keyValueStore, 'getMany')
    .mockRejectedValue(new Error('Input/output error'));
  const storedEntries = new Map(app.device.keyValueStore.entries);
  const { pendingTriggers } = app.device.alarmScheduler;
  await app.launchApp();
  return { app, getMany, storedEntries, pendingTriggers };
}

describe('when stored data cannot be read', () => {
  it('shows an error instead of an empty list or onboarding', async () => {
    await relaunchWithUnreadableStorage();

    expect(screen.getByRole('heading')).toHaveTextContent(FAILURE_TITLE);
    expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
  });

  it('changes neither storage nor scheduled notifications', async () => {
    const { app, storedEntries, pendingTriggers } =
      await relaunchWithUnreadableStorage();

    expect(app.device.keyValueStore.entries).toEqual(storedEntries);
    expect(app.device.alarmScheduler.pendingTriggers).toEqual(pendingTriggers);
  });

  it('keeps the error when Retry fails', async () => {
    const { app } = await relaunchWithUnreadableStorage();

    await app.press('Retry');

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('shows the alarms when Retry succeeds', async () => {
    const { app, getMany } = await relaunchWithUnreadableStorage();
    getMany.mockRestore();

    await app.press('Retry');

    expect(screen.getByText(/Work/)).toBeOnTheScreen();
  });

  it('lets ten jumps stop a sounding system alarm', async () => {
    const { app } = await relaunchWithUnreadableStorage();
    await app.setClock(FIRST_OCCURRENCE);

    await completeJumpTask(app);

    expect(isAlarmSounding(app)).toBe(false);
    expect(screen.getByText("You're up!")).toBeOnTheScreen();
  });
});
