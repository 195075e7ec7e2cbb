import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { SystemAlarmStatus } from '../../../src/core/platform/SystemAlarm';
import { FREE_ENTITLEMENT } from '../../../src/models/Entitlement';
import type { FakePermissions } from '../../fakes/FakePermissions';
import {
  buildAlarm,
  buildCodeAlarmState,
  buildSettings,
} from '../../support/builders';
import type { DeviceSetup } from '../../support/prepareDevice';
import { renderApp } from '../../support/renderApp';

const READY_TITLE = "You're all set";
const SENSOR_PROBLEM = "The motion sensor isn't responding";

async function renderReadiness(setup: DeviceSetup = {}) {
  const app = await renderApp({ alarms: [buildAlarm()], ...setup });
  await app.press('Will my alarm ring?');
  return app;
}

function renderWithStatus(status: Partial<SystemAlarmStatus>) {
  return renderReadiness({
    configureDevice: ({ systemAlarm }) =>
      Object.assign(systemAlarm.status, status),
  });
}

function renderWithPermissions(statuses: Partial<FakePermissions['statuses']>) {
  return renderReadiness({
    ...buildCodeAlarmState(),
    configureDevice: ({ permissions }) =>
      Object.assign(permissions.statuses, statuses),
  });
}

function renderWithSensor(state: 'missing' | 'silent') {
  return renderReadiness({
    configureDevice({ accelerometer }) {
      accelerometer.state = state;
    },
  });
}

describe('"Will my alarm ring?"', () => {
  it('confirms the next alarm if every check passes', async () => {
    await renderReadiness();

    expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Next alarm in 7 h 48 min')).toBeOnTheScreen();
    expect(screen.getByText('Ready to count jumps')).toBeOnTheScreen();
  });

  it('says when no alarm is set', async () => {
    await renderReadiness({ alarms: [] });

    expect(screen.getByText('No alarm will ring')).toBeOnTheScreen();
  });

  it('reads the phone again on request', async () => {
    const app = await renderWithStatus({ volume: 0 });
    app.device.systemAlarm.status.volume = 1;

    await app.press('Check again');

    expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
  });

  it('calls power saving "Battery Saver" on Android', async () => {
    const app = await renderReadiness();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    app.device.systemAlarm.status.isPowerSaveMode = true;

    await app.setAppState('foreground').finally(() => platform.restore());

    expect(screen.getByText('Battery Saver is on')).toBeOnTheScreen();
  });

  it('ignores the camera for an alarm that is locked', async () => {
    await renderReadiness({
      ...buildCodeAlarmState({ entitlement: FREE_ENTITLEMENT }),
      configureDevice({ permissions }) {
        permissions.statuses.camera = 'denied';
      },
    });

    expect(screen.queryByText(/camera/i)).not.toBeOnTheScreen();
  });
});

describe('the fix of a problem', () => {
  it.each([
    ['System alarms are blocked', 'authorization', { authorization: 'denied' }],
    [
      'Full-screen alarms are off',
      'fullScreenIntent',
      { canUseFullScreenIntent: false },
    ],
    [
      'Do Not Disturb mutes alarms',
      'doNotDisturb',
      { isMutedByDoNotDisturb: true },
    ],
    ['Low Power Mode is on', 'powerSave', { isPowerSaveMode: true }],
    ['Battery use is restricted', 'battery', { isBatteryRestricted: true }],
    ['The volume is low', 'volume', { volume: 0 }],
  ] as const)('for "%s" opens the %s settings', async (title, page, status) => {
    const app = await renderWithStatus(status);

    await app.press('Open Settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(app.device.systemAlarm.openedSettings).toEqual([page]);
  });

  it.each(['notifications', 'camera'])(
    'opens Settings for denied %s access',
    async name => {
      const app = await renderWithPermissions({ [name]: 'denied' });

      await app.press('Open Settings');

      expect(app.device.permissions.openedSettings).toEqual([name]);
    },
  );

  it.each(['notifications', 'camera'])(
    'prompts for unrequested %s access',
    async name => {
      const app = await renderWithPermissions({ [name]: 'requestable' });

      await app.press('Allow');

      expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
    },
  );

  it('prompts for an unrequested system alarm', async () => {
    const app = await renderWithStatus({ authorization: 'notDetermined' });

    await app.press('Allow');

    expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
  });

  it('turns the system alarm back on', async () => {
    const app = await renderReadiness({
      settings: buildSettings({ systemAlarmsEnabled: false }),
    });

    await app.press('Turn on');

    expect(app.device.systemAlarm.schedule.rules).toHaveLength(1);
  });

  it('shows the safety notice for an unsupported system alarm', async () => {
    const app = await renderWithStatus({ authorization: 'unsupported' });

    await app.press('Learn more');

    expect(screen.getByText('Safety notice')).toBeOnTheScreen();
  });
});

describe('the motion sensor check', () => {
  it('gives no verdict while it waits for a sample', async () => {
    await renderWithSensor('silent');

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
  });

  it.each(['missing', 'silent'] as const)(
    'reports a %s sensor',
    async state => {
      const app = await renderWithSensor(state);

      await app.advanceClock(10_000);

      expect(screen.getByText(SENSOR_PROBLEM)).toBeOnTheScreen();
    },
  );

  it('shares its result with the banner of the list', async () => {
    const app = await renderWithSensor('missing');

    await app.press('Back');

    expect(screen.getByText(SENSOR_PROBLEM)).toBeOnTheScreen();
  });

  it('passes on retry once the sensor responds', async () => {
    const app = await renderWithSensor('missing');
    app.device.accelerometer.state = 'working';

    await app.press('Retry');

    expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
  });
});
