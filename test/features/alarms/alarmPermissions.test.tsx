import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../fakes/createFakeDevice';
import {
  DEFAULT_ROW_NAME,
  denyNotifications,
  readStoredState,
} from '../../support/alarms';
import { buildAlarm, buildSettings } from '../../support/builders';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const WARNING_TITLE = 'This alarm may not ring';
const alarms = [buildAlarm({ enabled: false })];

function resetPermissions({ permissions, systemAlarm }: FakeDevice) {
  permissions.statuses.notifications = 'requestable';
  systemAlarm.status.authorization = 'notDetermined';
}

function enableAlarm(app: RenderedApp) {
  return app.press('6:30 AM alarm', 'switch');
}

async function saveAlarm(app: RenderedApp) {
  await app.press(DEFAULT_ROW_NAME);
  await app.press('Save');
}

async function testAlarm(app: RenderedApp) {
  await app.press(DEFAULT_ROW_NAME);
  await app.press('Test in 1 minute');
}

async function isAnythingArmed(app: RenderedApp) {
  const state = await readStoredState(app);
  return state.alarms[0].enabled || state.testAlarm !== null;
}

describe.each([
  ['enabling', enableAlarm],
  ['saving', saveAlarm],
  ['testing', testAlarm],
])('%s an alarm', (_name, armAlarm) => {
  it('first shows the unanswered permission prompts', async () => {
    const app = await renderApp({ alarms, configureDevice: resetPermissions });

    await armAlarm(app);

    expect(app.device.permissions.statuses.notifications).toBe('granted');
    expect(app.device.systemAlarm.status.authorization).toBe('authorized');
    expect(await isAnythingArmed(app)).toBe(true);
  });

  it('proceeds with notifications denied once the warning is confirmed', async () => {
    const app = await renderApp({ alarms, configureDevice: denyNotifications });
    await armAlarm(app);

    await app.press('Set anyway');

    expect(await isAnythingArmed(app)).toBe(true);
  });

  it('changes nothing if the warning is cancelled', async () => {
    const app = await renderApp({ alarms, configureDevice: denyNotifications });
    await armAlarm(app);

    await app.press('Cancel');

    expect(await isAnythingArmed(app)).toBe(false);
  });
});

describe('enabling an alarm with notifications denied', () => {
  it('leaves a warning banner that opens Settings', async () => {
    const app = await renderApp({ alarms, configureDevice: denyNotifications });
    await enableAlarm(app);
    await app.press('Set anyway');

    await app.press('Open Settings');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(app.device.permissions.openedSettings).toEqual(['notifications']);
  });

  it('moves the toggle back when cancelled', async () => {
    const app = await renderApp({ alarms, configureDevice: denyNotifications });
    await enableAlarm(app);

    await app.press('Cancel');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('marks the row as not scheduled if the phone has no system alarm', async () => {
    const app = await renderApp({ alarms, configureDevice: denyNotifications });
    app.device.systemAlarm.status.authorization = 'unsupported';
    await enableAlarm(app);

    await app.press('Set anyway');

    expect(screen.getByText(/^Not scheduled/)).toBeOnTheScreen();
  });
});

describe('the permission prompts', () => {
  it('are followed by the warning if notifications are refused', async () => {
    const app = await renderApp({ alarms, configureDevice: resetPermissions });
    app.device.permissions.promptResponse = 'denied';

    await enableAlarm(app);

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  it('do not block the alarm if the system alarm request fails', async () => {
    const app = await renderApp({ alarms, configureDevice: resetPermissions });
    jest
      .spyOn(app.device.systemAlarm, 'requestAuthorization')
      .mockRejectedValue(new Error());

    await enableAlarm(app);

    expect(await isAnythingArmed(app)).toBe(true);
  });

  it('omit the system alarm if it is switched off in Settings', async () => {
    const app = await renderApp({
      alarms,
      settings: buildSettings({ systemAlarmsEnabled: false }),
      configureDevice: resetPermissions,
    });

    await enableAlarm(app);

    expect(app.device.systemAlarm.status.authorization).toBe('notDetermined');
  });
});
