import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../../../src/app/App';
import { createAppStore } from '../../../../src/atoms/servicesAtom';
import { SENSOR_TIMEOUT_MS } from '../../../../src/core/motion/watchMotionSensor';
import type { FakeAccelerometer } from '../../../fakes/FakeAccelerometer';
import { holdPhoneStill, performJumps } from '../../../support/motion';
import { type RenderedApp, runAndSettle } from '../../../support/renderApp';
import {
  getJumpCounter,
  isAlarmSounding,
  renderJumpTask,
  renderRingingApp,
} from '../../../support/ringing';

const FAILURE_TITLE = "Can't sense your jumps";

function renderWithSensor(state: FakeAccelerometer['state']) {
  return renderJumpTask({
    configureDevice: ({ accelerometer }) => {
      accelerometer.state = state;
    },
  });
}

/** The first timeout period still has samples, so the second one detects the silence. */
async function silenceSensor(app: RenderedApp) {
  app.device.accelerometer.state = 'silent';
  await app.advanceClock(SENSOR_TIMEOUT_MS);
  await app.advanceClock(SENSOR_TIMEOUT_MS);
}

describe('the motion sensor during a jump task', () => {
  it('is reported at once when it is missing, and the alarm keeps ringing', async () => {
    const app = await renderWithSensor('missing');

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/Switch your phone off/)).toBeOnTheScreen();
    expect(isAlarmSounding(app)).toBe(true);
  });

  it('is reported when it sends no first sample', async () => {
    const app = await renderWithSensor('silent');

    await app.advanceClock(SENSOR_TIMEOUT_MS);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('is reported when it goes silent mid-task', async () => {
    const app = await renderJumpTask();
    await performJumps(app, 4);

    await silenceSensor(app);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('is not reported while the phone is at rest', async () => {
    const app = await renderJumpTask();
    await app.advanceClock(SENSOR_TIMEOUT_MS);

    await holdPhoneStill(app);
    await app.advanceClock(SENSOR_TIMEOUT_MS);

    expect(screen.queryByText(FAILURE_TITLE)).not.toBeOnTheScreen();
  });

  it('continues the count without Retry when samples return', async () => {
    const app = await renderJumpTask();
    await performJumps(app, 4);
    await silenceSensor(app);

    app.device.accelerometer.state = 'working';
    await performJumps(app, 1);

    expect(getJumpCounter()).toHaveAccessibleName('5 of 10 jumps');
  });

  it('gets one new subscription on Retry', async () => {
    const app = await renderWithSensor('missing');
    const { accelerometer } = app.device;
    const subscribe = jest.spyOn(accelerometer, 'subscribe');
    accelerometer.state = 'working';

    await app.press('Retry');

    expect(subscribe).toHaveBeenCalledTimes(1);
    expect(accelerometer.subscriberCount).toBe(1);
    expect(getJumpCounter()).toBeOnTheScreen();
  });

  it('is reported again when Retry fails', async () => {
    const app = await renderWithSensor('missing');

    await app.press('Retry');

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('is released when the task ends', async () => {
    const app = await renderJumpTask();

    await performJumps(app, 10);

    expect(app.device.accelerometer.subscriberCount).toBe(0);
  });

  it('causes no render unless the count or the feedback changes', async () => {
    const app = await renderRingingApp();
    const onRender = jest.fn();
    app.killApp();
    render(
      <Profiler id="app" onRender={onRender}>
        <App store={createAppStore(app.device)} />
      </Profiler>,
    );
    await runAndSettle();
    await app.press('Start');
    await performJumps(app, 1);
    const renderCount = onRender.mock.calls.length;

    for (let second = 0; second < 15; second += 1) {
      await holdPhoneStill(app);
      await app.advanceClock(1000);
    }

    expect(renderCount).toBeGreaterThan(0);
    expect(onRender).toHaveBeenCalledTimes(renderCount);
  });
});
