import { screen } from '@testing-library/react-native';

import { renderEditor } from '../../support/alarms';
import { performJumps, shakePhone } from '../../support/motion';
import { getJumpCounter, isAlarmSounding } from '../../support/ringing';

const PRACTICE_BUTTON = 'Try the task now';

async function renderPractice() {
  const app = await renderEditor();
  await app.press(PRACTICE_BUTTON);
  return app;
}

describe('trying the task from the editor', () => {
  it("runs the unsaved draft's task", async () => {
    const app = await renderEditor();
    await app.press('Strict', 'radio');

    await app.press(PRACTICE_BUTTON);

    expect(getJumpCounter()).toHaveAccessibleName('0 of 10 jumps');
    expect(screen.getByText('Strict')).toBeOnTheScreen();
  });

  it('counts jumps and rejects shakes', async () => {
    const app = await renderPractice();

    await performJumps(app, 3);
    await shakePhone(app);

    expect(getJumpCounter()).toHaveAccessibleName('3 of 10 jumps');
    expect(screen.getByText('Not a jump, try again')).toBeOnTheScreen();
  });

  it('makes no sound', async () => {
    const app = await renderPractice();

    expect(isAlarmSounding(app)).toBe(false);
  });

  it('keeps the screen awake', async () => {
    await renderPractice();

    expect(screen.getByTestId('keep-awake')).toBeOnTheScreen();
  });

  it('confirms success and stores nothing', async () => {
    const app = await renderPractice();
    const entries = new Map(app.device.keyValueStore.entries);

    await performJumps(app, 10);

    expect(screen.getByText('That works!')).toBeOnTheScreen();
    expect(app.device.keyValueStore.entries).toEqual(entries);
  });

  it('returns to the editor with Done', async () => {
    const app = await renderPractice();
    await performJumps(app, 10);

    await app.press('Done');

    expect(screen.getByText(PRACTICE_BUTTON)).toBeOnTheScreen();
  });

  it('returns to the editor and releases the sensor with Close', async () => {
    const app = await renderPractice();

    await app.press('Close');

    expect(screen.getByText(PRACTICE_BUTTON)).toBeOnTheScreen();
    expect(app.device.accelerometer.subscriberCount).toBe(0);
  });
});
