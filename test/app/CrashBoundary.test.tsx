import { screen } from '@testing-library/react-native';

import { buildAlarm, FIRST_OCCURRENCE } from '../support/builders';
import { completeJumpTask } from '../support/motion';
import { renderApp } from '../support/renderApp';
import { isAlarmSounding, renderRingingApp } from '../support/ringing';

const RENDER_ERROR = new Error('The native view failed to render');

function throwRenderError(): never {
  throw RENDER_ERROR;
}

async function crashWhileRinging() {
  const KeepAwake = jest.fn().mockImplementation(throwRenderError);
  const app = await renderRingingApp({
    configureDevice: device => {
      device.KeepAwake = KeepAwake;
    },
  });
  return { app, KeepAwake };
}

async function crashInEditor() {
  const app = await renderApp({
    alarms: [buildAlarm()],
    configureDevice: device => {
      device.TimeWheel = throwRenderError;
    },
  });
  await app.press('Add alarm');
  return app;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

describe('a render error while an alarm rings', () => {
  it('cannot silence the alarm', async () => {
    const { app } = await crashWhileRinging();

    expect(screen.getByText(/Your alarm is still ringing/)).toBeOnTheScreen();
    expect(app.device.alarmPlayer.playingFileName).not.toBeNull();
  });

  it('does not keep an interrupted sound from restarting', async () => {
    const { app } = await crashWhileRinging();
    app.device.alarmPlayer.stop();

    await app.advanceClock(10_000);

    expect(app.device.alarmPlayer.playingFileName).not.toBeNull();
  });

  it('lets the user finish the task after Retry', async () => {
    const { app, KeepAwake } = await crashWhileRinging();
    KeepAwake.mockReturnValue(null);

    await app.press('Retry');
    await completeJumpTask(app);

    expect(isAlarmSounding(app)).toBe(false);
  });
});

describe('a render error on another screen', () => {
  it('is logged and says that alarms are still set', async () => {
    const { device } = await crashInEditor();

    expect(screen.getByText(/Your alarms are still set/)).toBeOnTheScreen();
    expect(device.logger.logError).toHaveBeenCalledWith(
      'Failed to render',
      RENDER_ERROR,
    );
  });

  it('returns to the alarm list with Retry', async () => {
    const app = await crashInEditor();

    await app.press('Retry');

    expect(screen.getByRole('button', { name: 'Add alarm' })).toBeOnTheScreen();
  });

  it('is replaced by Ringing when an alarm fires', async () => {
    const app = await crashInEditor();

    await app.setClock(FIRST_OCCURRENCE);

    expect(screen.getByRole('button')).toHaveAccessibleName('Start');
  });
});
