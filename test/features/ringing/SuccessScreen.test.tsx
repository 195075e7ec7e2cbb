import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DEFAULT_JUMP_TASK } from '../../../src/models/Task';
import type { TestAlarm } from '../../../src/models/TestAlarm';
import { installBackButton } from '../../support/backButton';
import { buildAlarm, FIRST_OCCURRENCE } from '../../support/builders';
import { buildDailySessions } from '../../support/history';
import { completeJumpTask } from '../../support/motion';
import type { DeviceSetup } from '../../support/prepareDevice';
import { blockHistoryLoad, failHistoryLoad } from '../../support/progress';
import { renderApp } from '../../support/renderApp';

const TEST_ALARM: TestAlarm = {
  id: 'test-1',
  firesAt: new Date(FIRST_OCCURRENCE).toISOString(),
  label: '',
  soundId: 'risingLoop',
  task: DEFAULT_JUMP_TASK,
};

/** Launches into an alarm that has rung for two minutes, after a streak of two days. */
function renderLateAlarm(overrides: DeviceSetup = {}) {
  return renderApp({
    now: '2027-01-15T06:32',
    alarms: [buildAlarm()],
    history: buildDailySessions('2027-01-13', '2027-01-14'),
    ...overrides,
  });
}

async function renderSuccess(overrides: DeviceSetup = {}) {
  const app = await renderLateAlarm(overrides);
  await completeJumpTask(app);
  return app;
}

describe('Success', () => {
  it('shows the time of the completion', async () => {
    await renderSuccess();

    expect(screen.getByText('6:32 AM')).toBeVisible();
  });

  it('shows the streak with this morning', async () => {
    await renderSuccess();

    expect(screen.getByText('3 days')).toBeVisible();
  });

  it('keeps the streak of a task that ends after midnight', async () => {
    await renderSuccess({
      now: '2027-01-16T00:01',
      alarms: [buildAlarm({ time: '23:59', armedAfter: '2027-01-15T12:00' })],
    });

    expect(screen.getByText('3 days')).toBeVisible();
  });

  it('counts a morning that could not be saved', async () => {
    const app = await renderLateAlarm();
    jest
      .spyOn(app.device.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('Write failed'));

    await completeJumpTask(app);

    expect(screen.getByText('3 days')).toBeVisible();
  });

  it('shows the wake time while the history loads', async () => {
    const app = await renderLateAlarm();
    blockHistoryLoad(app);

    await completeJumpTask(app);

    expect(screen.getByText('6:32 AM')).toBeVisible();
    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  it('shows only the wake time if the history cannot be read', async () => {
    const app = await renderLateAlarm();
    failHistoryLoad(app);

    await completeJumpTask(app);

    expect(screen.getByText('6:32 AM')).toBeVisible();
    expect(screen.queryByText('Streak')).toBeNull();
  });

  it('is announced to screen readers', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await renderSuccess();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "You're up!",
    );
  });

  it.each([
    ['Done', 'Alarms'],
    ['Progress', 'Progress'],
  ])('%s opens the %s tab', async (buttonName, expectedTab) => {
    const app = await renderSuccess();

    await app.press(buttonName);

    expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
  });

  it("treats Android's back button as Done", async () => {
    const pressBackButton = installBackButton();
    await renderSuccess();

    await pressBackButton();

    expect(screen.getByRole('tab', { name: 'Alarms' })).toBeSelected();
  });
});

describe('Success after a test alarm', () => {
  it('has its own wording and no streak', async () => {
    await renderSuccess({ alarms: [], testAlarm: TEST_ALARM });

    expect(screen.getByRole('heading', { name: 'It works!' })).toBeVisible();
    expect(screen.queryByText('Streak')).toBeNull();
  });

  it('offers only Done', async () => {
    await renderSuccess({ alarms: [], testAlarm: TEST_ALARM });

    expect(screen.getByRole('button')).toHaveAccessibleName('Done');
  });
});
