import { screen } from '@testing-library/react-native';

import type { PermissionStatus } from '../../../src/core/platform/Permissions';
import type { SystemAlarmStatus } from '../../../src/core/platform/SystemAlarm';
import { buildSettings } from '../../support/builders';
import { advanceCards, renderOnboarding } from '../../support/onboarding';

interface PermissionSetup {
  notifications?: PermissionStatus;
  authorization?: SystemAlarmStatus['authorization'];
  systemAlarmsEnabled?: boolean;
}

const NEXT_STEP_TITLE = 'Try 3 jumps.';

async function renderStepAfterCards({
  notifications = 'requestable',
  authorization = 'notDetermined',
  systemAlarmsEnabled = true,
}: PermissionSetup = {}) {
  const app = await renderOnboarding({
    settings: buildSettings({ tutorialDone: false, systemAlarmsEnabled }),
    configureDevice: ({ permissions, systemAlarm }) => {
      permissions.statuses = { notifications, camera: 'requestable' };
      systemAlarm.status.authorization = authorization;
    },
  });
  await advanceCards(app);
  return app;
}

describe('the permissions step', () => {
  it('explains both permissions before any prompt', async () => {
    const { device } = await renderStepAfterCards();

    expect(screen.getByText('Notifications')).toBeOnTheScreen();
    expect(screen.getByText('Alarms')).toBeOnTheScreen();
    expect(device.permissions.statuses.notifications).toBe('requestable');
    expect(device.systemAlarm.status.authorization).toBe('notDetermined');
  });

  it('requests notifications and the system alarm, but not the camera', async () => {
    const app = await renderStepAfterCards();

    await app.press('Continue');

    expect(app.device.permissions.statuses).toEqual({
      notifications: 'granted',
      camera: 'requestable',
    });
    expect(app.device.systemAlarm.status.authorization).toBe('authorized');
  });

  it.each<[string, PermissionSetup]>([
    ['Alarms', { authorization: 'unsupported' }],
    ['Notifications', { notifications: 'granted' }],
  ])('omits %s with %j', async (permissionTitle, setup) => {
    await renderStepAfterCards(setup);

    expect(screen.getByText('Let it wake you.')).toBeOnTheScreen();
    expect(screen.queryByText(permissionTitle)).not.toBeOnTheScreen();
  });

  it.each<PermissionSetup>([
    { notifications: 'granted', authorization: 'authorized' },
    { notifications: 'denied', authorization: 'unsupported' },
    { notifications: 'granted', systemAlarmsEnabled: false },
  ])('is skipped with %j', async setup => {
    await renderStepAfterCards(setup);

    expect(screen.getByText(NEXT_STEP_TITLE)).toBeOnTheScreen();
  });

  it('continues after both are refused', async () => {
    const app = await renderStepAfterCards();
    app.device.permissions.promptResponse = 'denied';
    app.device.systemAlarm.promptResponse = 'denied';

    await app.press('Continue');

    expect(app.device.systemAlarm.status.authorization).toBe('denied');
    expect(screen.getByText(NEXT_STEP_TITLE)).toBeOnTheScreen();
  });

  it('reports a failed request and continues', async () => {
    const app = await renderStepAfterCards();
    jest
      .spyOn(app.device.systemAlarm, 'requestAuthorization')
      .mockRejectedValue(new Error('Authorization failed'));

    await app.press('Continue');

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByText(NEXT_STEP_TITLE)).toBeOnTheScreen();
  });
});
