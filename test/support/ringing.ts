import { screen } from '@testing-library/react-native';

import { buildAlarm, FIRST_OCCURRENCE } from './builders';
import type { DeviceSetup } from './prepareDevice';
import { renderApp, type RenderedApp } from './renderApp';

/** Launches the app in the evening and lets its 06:30 alarm fire in the foreground. */
export async function renderRingingApp(setup: DeviceSetup = {}) {
  const app = await renderApp({ alarms: [buildAlarm()], ...setup });
  await app.setClock(FIRST_OCCURRENCE);
  return app;
}

export async function renderJumpTask(setup: DeviceSetup = {}) {
  const app = await renderRingingApp(setup);
  await app.press('Start');
  return app;
}

export function isAlarmSounding({ device }: RenderedApp) {
  return (
    device.alarmPlayer.playingFileName !== null || device.systemAlarm.isSounding
  );
}

export function getJumpCounter() {
  return screen.getByRole('progressbar', { name: /jumps$/ });
}
