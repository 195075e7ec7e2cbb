import { screen } from '@testing-library/react-native';

import { loadHistory } from '../../../src/core/storage/history';
import { DEFAULT_JUMP_TASK } from '../../../src/models/Task';
import { installBackButton } from '../../support/backButton';
import {
  buildAlarm,
  buildCodeAlarmState,
  buildPhotoAlarmState,
  buildSettings,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import { completeJumpTask, performJumps } from '../../support/motion';
import {
  getJumpCounter,
  isAlarmSounding,
  renderJumpTask,
  renderRingingApp,
} from '../../support/ringing';

describe('the Ringing screen', () => {
  it('shows the date, the time and the label', async () => {
    await renderRingingApp({ alarms: [buildAlarm({ label: 'Work' })] });

    expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
    expect(screen.getByText('6:30 AM')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
  });

  it('has a default heading for an alarm with no label', async () => {
    await renderRingingApp();

    expect(screen.getByRole('heading')).toHaveTextContent('Time to get up');
  });

  it('follows the 24-hour setting', async () => {
    await renderRingingApp({ settings: buildSettings({ timeFormat: '24h' }) });

    expect(screen.getByText('06:30')).toBeOnTheScreen();
  });

  it.each([
    ['Jump 15 times to stop it', { alarms: [buildAlarm({ jumpGoal: 15 })] }],
    ['Match your photo to stop it', buildPhotoAlarmState()],
    ['Scan your code to stop it', buildCodeAlarmState()],
  ])('prompts "%s"', async (prompt, state) => {
    await renderRingingApp(state);

    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });

  it('has Start as its only control, with no snooze or dismiss', async () => {
    await renderRingingApp();

    expect(screen.getByRole('button')).toHaveAccessibleName('Start');
  });

  it('shows no status for a single alarm that has just fired', async () => {
    await renderRingingApp();

    expect(screen.queryByText(/Test|since|waiting|done/)).not.toBeOnTheScreen();
  });

  it('shows the current time and when the alarm began', async () => {
    const app = await renderRingingApp();

    await app.setClock('2027-01-15T06:42');

    expect(screen.getByText('6:42 AM')).toBeOnTheScreen();
    expect(screen.getByText('Ringing since 6:30 AM')).toBeOnTheScreen();
  });

  it('says that a test alarm is a test', async () => {
    await renderRingingApp({
      alarms: [],
      testAlarm: {
        id: 'test-1',
        firesAt: new Date(FIRST_OCCURRENCE).toISOString(),
        label: '',
        soundId: 'risingLoop',
        task: DEFAULT_JUMP_TASK,
      },
    });

    expect(screen.getByText('Test alarm')).toBeOnTheScreen();
  });
});

describe.each([
  ['Ringing', renderRingingApp],
  ['the task', renderJumpTask],
])('while %s is on screen', (_screenName, renderScreen) => {
  it("ignores Android's back button", async () => {
    const pressBackButton = installBackButton();
    const app = await renderScreen();
    const heading = screen.getByRole('heading');

    const isHandled = await pressBackButton();

    expect(isHandled).toBe(true);
    expect(heading).toBeOnTheScreen();
    expect(isAlarmSounding(app)).toBe(true);
  });

  it('keeps the screen awake', async () => {
    await renderScreen();

    expect(screen.getByTestId('keep-awake')).toBeOnTheScreen();
  });
});

describe('a 10-jump alarm', () => {
  it('keeps sounding after nine jumps', async () => {
    const app = await renderJumpTask();

    await performJumps(app, 9);

    expect(app.device.alarmPlayer.playingFileName).not.toBeNull();
    expect(getJumpCounter()).toHaveAccessibleName('9 of 10 jumps');
  });

  it('stops at the tenth jump and shows Success', async () => {
    const app = await renderJumpTask();

    await performJumps(app, 10);

    expect(isAlarmSounding(app)).toBe(false);
    expect(screen.getByText("You're up!")).toBeOnTheScreen();
  });

  it('lets the screen sleep after the task', async () => {
    const app = await renderRingingApp();

    await completeJumpTask(app);

    expect(screen.queryByTestId('keep-awake')).not.toBeOnTheScreen();
  });

  it("replaces yesterday's Success screen with a fresh alarm", async () => {
    const app = await renderRingingApp();
    await completeJumpTask(app);

    await app.setClock('2027-01-16T06:30');

    expect(screen.getByRole('button')).toHaveAccessibleName('Start');
    expect(screen.queryByText(/One done/)).not.toBeOnTheScreen();
  });
});

describe('when storage fails during a session', () => {
  async function renderWithFailingStorage() {
    const app = await renderRingingApp();
    const setMany = jest
      .spyOn(app.device.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('No space left on device'));
    return { app, setMany };
  }

  it('still stops the alarm with the task', async () => {
    const { app } = await renderWithFailingStorage();

    await completeJumpTask(app);

    expect(isAlarmSounding(app)).toBe(false);
    expect(screen.getByText("You're up!")).toBeOnTheScreen();
  });

  it('stores the morning once storage works again', async () => {
    const { app, setMany } = await renderWithFailingStorage();
    await completeJumpTask(app);

    setMany.mockRestore();
    await app.setClock('2027-01-15T06:32');

    expect(await loadHistory(app.device.keyValueStore)).toMatchObject([
      { state: 'completed', jumpsCounted: 10 },
    ]);
  });
});
