import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { registerApp } from '../../src/app/registerApp';
import { buildAlarm, FIRST_OCCURRENCE } from '../support/builders';
import { completeJumpTask, performJumps } from '../support/motion';
import { renderApp, runAndSettle } from '../support/renderApp';
import { isAlarmSounding } from '../support/ringing';

/** Runs the registered root component, which Android mounts once for each activity. */
async function launchRegisteredApp() {
  const app = await renderApp({ alarms: [buildAlarm()] });
  app.killApp();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerApp(app.device);
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const Root = getRootComponent();

  async function createActivity() {
    render(<Root />);
    await runAndSettle();
  }

  await createActivity();
  return { ...app, createActivity, destroyActivity: () => screen.unmount() };
}

describe('a recreated Android activity', () => {
  it('keeps an unsaved draft', async () => {
    const app = await launchRegisteredApp();
    await app.press('Add alarm');
    await app.user.paste(screen.getByLabelText('Label'), 'Gym');

    app.destroyActivity();
    await app.createActivity();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });

  it('returns from a task to Ringing', async () => {
    const app = await launchRegisteredApp();
    await app.setClock(FIRST_OCCURRENCE);
    await app.press('Start');

    app.destroyActivity();
    await app.createActivity();

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  it('keeps the counted jumps', async () => {
    const app = await launchRegisteredApp();
    await app.setClock(FIRST_OCCURRENCE);
    await app.press('Start');
    await performJumps(app, 6);

    app.destroyActivity();
    await app.createActivity();
    await completeJumpTask(app, 4);

    expect(isAlarmSounding(app)).toBe(false);
  });

  it('shows Ringing for an alarm that fired without an activity', async () => {
    const app = await launchRegisteredApp();

    app.destroyActivity();
    await app.setClock(FIRST_OCCURRENCE);
    await app.createActivity();

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  it('shows no screen until it knows whether an alarm is ringing', async () => {
    const app = await launchRegisteredApp();
    await app.press('Add alarm');
    app.destroyActivity();
    jest
      .spyOn(app.device.systemAlarm, 'getFiredOccurrences')
      .mockReturnValue(new Promise(() => {}));

    await app.createActivity();

    expect(screen.queryByLabelText('Label')).not.toBeOnTheScreen();
  });

  it('does not repeat the last snackbar', async () => {
    const app = await launchRegisteredApp();
    await app.press('Add alarm');
    await app.press('Save');
    expect(screen.getByText(/^Rings in/)).toBeOnTheScreen();

    app.destroyActivity();
    await app.createActivity();

    expect(screen.queryByText(/^Rings in/)).not.toBeOnTheScreen();
  });
});
