import { screen } from '@testing-library/react-native';

import {
  readStoredAlarms,
  readStoredState,
  rejectWrites,
} from '../../support/alarms';
import {
  buildAlarm,
  buildCodeAlarmState,
  buildPhotoAlarmState,
  buildSettings,
  EVERY_DAY,
  WEEKDAYS,
} from '../../support/builders';
import { renderApp } from '../../support/renderApp';

describe('the clock', () => {
  it('shows the current time and date', async () => {
    await renderApp();

    expect(screen.getByText('10:42 PM')).toBeOnTheScreen();
    expect(screen.getByText('Thursday, January 14')).toBeOnTheScreen();
  });

  it('rolls over at midnight', async () => {
    const app = await renderApp();

    await app.setClock('2027-01-15T00:00');

    expect(screen.getByText('12:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
  });

  it('counts down to the soonest enabled alarm', async () => {
    await renderApp({
      alarms: [
        buildAlarm({ id: 'later', time: '09:00' }),
        buildAlarm({ id: 'disabled', time: '05:00', enabled: false }),
        buildAlarm(),
      ],
    });

    expect(screen.getByText('Next alarm in 7 h 48 min')).toBeOnTheScreen();
  });

  it('says when every alarm is off', async () => {
    await renderApp({ alarms: [buildAlarm({ enabled: false })] });

    expect(screen.getByText('No upcoming alarms')).toBeOnTheScreen();
  });
});

describe('the alarm list', () => {
  it('starts empty, with no demo alarms', async () => {
    await renderApp();

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add alarm' })).toBeEnabled();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('sorts by time, then by creation', async () => {
    await renderApp({
      settings: buildSettings({ timeFormat: '24h' }),
      alarms: [
        buildAlarm({ id: 'a', time: '12:05' }),
        buildAlarm({ id: 'b', label: 'Newer' }),
        buildAlarm({
          id: 'c',
          label: 'Older',
          createdAt: '2026-01-01T00:00:00.000Z',
        }),
        buildAlarm({ id: 'd', time: '00:05' }),
      ],
    });

    const names = screen
      .getAllByRole('switch')
      .map(({ props }) => props.accessibilityLabel);
    expect(names).toEqual([
      '00:05 alarm',
      '06:30 · Older alarm',
      '06:30 · Newer alarm',
      '12:05 alarm',
    ]);
  });

  it.each([
    [[], 'Once'],
    [EVERY_DAY, 'Every day'],
    [WEEKDAYS, 'Weekdays'],
    [[6, 0], 'Weekends'],
    [[0, 1, 3], 'Mon, Wed, Sun'],
  ])('describes the repeat days %j as "%s"', async (repeatDays, expected) => {
    await renderApp({ alarms: [buildAlarm({ label: 'Work', repeatDays })] });

    expect(screen.getByText(`Work · ${expected}`)).toBeOnTheScreen();
  });

  it.each([
    ['10 jumps · Balanced', { alarms: [buildAlarm()] }],
    ['Photo match', buildPhotoAlarmState()],
    ['Scan a code', buildCodeAlarmState()],
  ])('describes the task as "%s"', async (expected, setup) => {
    await renderApp(setup);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('leads to Settings', async () => {
    const app = await renderApp();

    await app.press('Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('the toggle of an alarm', () => {
  it('enables the alarm and says when it rings', async () => {
    const app = await renderApp({ alarms: [buildAlarm({ enabled: false })] });

    await app.press('6:30 AM alarm', 'switch');

    expect(screen.getByText('Rings in 7 h 48 min')).toBeOnTheScreen();
    expect(await readStoredAlarms(app)).toMatchObject([{ enabled: true }]);
  });

  it('cancels the registrations when switched off', async () => {
    const app = await renderApp({ alarms: [buildAlarm()] });

    await app.press('6:30 AM alarm', 'switch');

    expect(app.device.alarmScheduler.pendingTriggers).toEqual([]);
    expect(app.device.systemAlarm.schedule.rules).toEqual([]);
  });

  it('withdraws "Rings in" when switched off again', async () => {
    const app = await renderApp({ alarms: [buildAlarm({ enabled: false })] });
    await app.press('6:30 AM alarm', 'switch');

    await app.press('6:30 AM alarm', 'switch');

    expect(screen.queryByText(/^Rings in/)).not.toBeOnTheScreen();
  });

  it('moves before the change is stored', async () => {
    const app = await renderApp({ alarms: [buildAlarm({ enabled: false })] });
    jest
      .spyOn(app.device.keyValueStore, 'setMany')
      .mockReturnValue(new Promise(() => {}));

    await app.press('6:30 AM alarm', 'switch');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('moves back and says why if the change cannot be stored', async () => {
    const app = await renderApp({ alarms: [buildAlarm({ enabled: false })] });
    rejectWrites(app.device);

    await app.press('6:30 AM alarm', 'switch');

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText(/^Couldn't save\. /)).toBeOnTheScreen();
  });
});

describe('a pending test', () => {
  async function renderPendingTest() {
    const app = await renderApp();
    await app.press('Add alarm');
    await app.press('Test in 1 minute');
    await app.press('Close');
    return app;
  }

  it('shows its time', async () => {
    await renderPendingTest();

    expect(screen.getByText('Test rings at 10:43 PM')).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    const app = await renderPendingTest();

    await app.press('Cancel test');

    expect(screen.queryByText(/^Test rings/)).not.toBeOnTheScreen();
    expect((await readStoredState(app)).testAlarm).toBeNull();
  });
});
