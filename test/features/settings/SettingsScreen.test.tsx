import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../fakes/createFakeDevice';
import { buildAlarm, buildSettings } from '../../support/builders';
import { renderSettings } from '../../support/settingsNavigation';

function listReminderInstants({ alarmScheduler }: FakeDevice) {
  return alarmScheduler.pendingTriggers
    .filter(({ kind }) => kind === 'reminder')
    .map(({ timestampMs }) => new Date(timestampMs));
}

describe('system alarm', () => {
  it('is hidden where the OS has none', async () => {
    await renderSettings({
      configureDevice: ({ systemAlarm }) =>
        (systemAlarm.status.authorization = 'unsupported'),
    });

    expect(screen.queryByText('System alarm')).toBeNull();
  });

  it('turning it off removes the system rules', async () => {
    const app = await renderSettings({ alarms: [buildAlarm()] });

    await app.press('System alarm', 'switch');

    expect(app.device.systemAlarm.schedule.rules).toEqual([]);
  });

  it('turning it on asks for authorization and schedules the alarms', async () => {
    const app = await renderSettings({
      alarms: [buildAlarm()],
      settings: buildSettings({ systemAlarmsEnabled: false }),
      configureDevice: ({ systemAlarm }) =>
        (systemAlarm.status.authorization = 'notDetermined'),
    });

    await app.press('System alarm', 'switch');

    expect(screen.getByRole('switch', { name: 'System alarm' })).toBeChecked();
    expect(app.device.systemAlarm.schedule.rules).toHaveLength(1);
  });

  it("a denied authorization keeps it off and links to the phone's settings", async () => {
    const app = await renderSettings({
      configureDevice: ({ systemAlarm }) =>
        (systemAlarm.status.authorization = 'denied'),
    });

    await app.press('System alarm', 'switch');
    await app.press('Open Settings');

    expect(
      screen.getByRole('switch', { name: 'System alarm' }),
    ).not.toBeChecked();
    expect(app.device.systemAlarm.openedSettings).toEqual(['authorization']);
  });
});

describe('evening reminder', () => {
  const NOON = '2027-01-15T12:00';
  const alarms = [buildAlarm({ armedAfter: NOON })];

  it('turning it on schedules it for the displayed time', async () => {
    const app = await renderSettings({
      alarms,
      now: NOON,
      settings: buildSettings({ eveningReminderEnabled: false }),
    });

    await app.press('Evening reminder', 'switch');

    expect(screen.getByText('A silent heads-up at 8:00 PM')).toBeVisible();
    expect(listReminderInstants(app.device)).toEqual([
      new Date('2027-01-15T20:00'),
    ]);
  });

  it('turning it off cancels it', async () => {
    const app = await renderSettings({ alarms, now: NOON });

    await app.press('Evening reminder', 'switch');

    expect(listReminderInstants(app.device)).toEqual([]);
  });
});

describe('readiness row', () => {
  it.each([
    ['Everything looks good', {}],
    ['1 thing needs a look', { isPowerSaveMode: true }],
    ['2 things need a look', { isPowerSaveMode: true, volume: 0 }],
  ])('says "%s" for the status %j', async (expectedText, status) => {
    await renderSettings({
      configureDevice: ({ systemAlarm }) =>
        Object.assign(systemAlarm.status, status),
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

it.each([
  [/Will my alarm ring/, 'Will my alarm ring?'],
  [/Replay tutorial/, /No snooze/],
  [/Safety notice/, 'Safety notice'],
])('the row %s opens its screen', async (rowName, expectedHeading) => {
  const app = await renderSettings();

  await app.press(rowName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});
