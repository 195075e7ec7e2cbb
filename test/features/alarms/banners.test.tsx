import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { screen } from '@testing-library/react-native';

import { EMPTY_NOTICES } from '../../../src/models/Notices';
import {
  denyNotifications,
  rejectScheduling,
  rejectWrites,
} from '../../support/alarms';
import { buildAlarm, FIRST_OCCURRENCE } from '../../support/builders';
import { completeJumpTask } from '../../support/motion';
import { renderApp } from '../../support/renderApp';

const SCHEDULING_FAILURE = "Couldn't schedule your alarms";
const NOT_SCHEDULED = 'Not scheduled. It may not ring.';
const missedAlarmSetup = { alarms: [buildAlarm()], now: '2027-01-15T09:00' };

describe('a scheduling failure', () => {
  async function renderSchedulingFailure() {
    const app = await renderApp({ alarms: [buildAlarm({ enabled: false })] });
    const restoreScheduling = rejectScheduling(app.device);
    await app.press('6:30 AM alarm', 'switch');
    return { app, restoreScheduling };
  }

  it('shows a banner and marks the row', async () => {
    await renderSchedulingFailure();

    expect(screen.getByText(SCHEDULING_FAILURE)).toBeOnTheScreen();
    expect(screen.getByText(NOT_SCHEDULED)).toBeOnTheScreen();
  });

  it('does not claim that the alarm will ring', async () => {
    await renderSchedulingFailure();

    expect(screen.getByText(/^Saved, but not scheduled/)).toBeOnTheScreen();
    expect(screen.queryByText(/Rings in|Next alarm in/)).not.toBeOnTheScreen();
  });

  it('clears after a successful retry', async () => {
    const { app, restoreScheduling } = await renderSchedulingFailure();
    restoreScheduling();

    await app.press('Retry');

    expect(screen.queryByText(SCHEDULING_FAILURE)).not.toBeOnTheScreen();
    expect(screen.getByText('Next alarm in 7 h 48 min')).toBeOnTheScreen();
  });

  it('does not mark a row that the system alarm has registered', async () => {
    await renderApp({
      alarms: [buildAlarm()],
      configureDevice: ({ alarmScheduler }) =>
        jest.spyOn(alarmScheduler, 'schedule').mockRejectedValue(new Error()),
    });

    expect(screen.getByText(SCHEDULING_FAILURE)).toBeOnTheScreen();
    expect(screen.queryByText(NOT_SCHEDULED)).not.toBeOnTheScreen();
  });

  it('outranks a missed alarm', async () => {
    await renderApp({ ...missedAlarmSetup, configureDevice: rejectScheduling });

    expect(screen.getByText(SCHEDULING_FAILURE)).toBeOnTheScreen();
    expect(screen.queryByText('You missed an alarm')).not.toBeOnTheScreen();
  });
});

describe('unsaved state', () => {
  const TITLE = "Couldn't save recent changes";

  async function renderUnsavedSession() {
    const app = await renderApp({ alarms: [buildAlarm()] });
    const writeSpy = rejectWrites(app.device);
    await app.setClock(FIRST_OCCURRENCE);
    await completeJumpTask(app);
    await app.press('Done');
    return { app, writeSpy };
  }

  it('shows a banner', async () => {
    await renderUnsavedSession();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('clears after a successful retry', async () => {
    const { app, writeSpy } = await renderUnsavedSession();
    writeSpy.mockRestore();

    await app.press('Retry');

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });
});

describe('several warnings', () => {
  function renderTwoWarnings() {
    return renderApp({
      configureDevice(device) {
        denyNotifications(device);
        device.systemAlarm.status.isPowerSaveMode = true;
      },
    });
  }

  it('show only the most serious one', async () => {
    await renderTwoWarnings();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.queryByText('Low Power Mode is on')).not.toBeOnTheScreen();
  });

  it('show the next one after a fix in Settings', async () => {
    const app = await renderTwoWarnings();
    app.device.permissions.statuses.notifications = 'granted';

    await app.setAppState('foreground');

    expect(screen.getByText('Low Power Mode is on')).toBeOnTheScreen();
  });

  it('lead to the full list of checks', async () => {
    const app = await renderTwoWarnings();

    await app.press('See all 2');

    expect(screen.getByText('2 things to check')).toBeOnTheScreen();
  });
});

describe('a missed alarm', () => {
  const setup = { ...missedAlarmSetup, configureDevice: denyNotifications };

  it('is reported ahead of a standing warning', async () => {
    await renderApp(setup);

    expect(
      screen.getByText("Your 6:30 AM alarm on January 15 wasn't completed."),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('is replaced by the warning once dismissed', async () => {
    const app = await renderApp(setup);

    await app.press('Dismiss');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('leads to the readiness checks', async () => {
    const app = await renderApp(setup);

    await app.press('Check my phone');

    expect(screen.getByText('1 thing to check')).toBeOnTheScreen();
  });
});

describe('unreadable data', () => {
  const TITLE = "Some saved data couldn't be read";
  const setup = { notices: { ...EMPTY_NOTICES, hasQuarantinedData: true } };

  it('is reported', async () => {
    await renderApp(setup);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderApp(setup);
    await app.press('Dismiss');

    app.killApp();
    await app.launchApp();

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });
});

describe("the header's readiness button", () => {
  it.each([
    ['shield-check-outline', false],
    ['shield-alert-outline', true],
  ] as const)(
    'shows %s if isPowerSaveMode is %s',
    async (expectedIcon, isPowerSaveMode) => {
      await renderApp({
        configureDevice: ({ systemAlarm }) =>
          Object.assign(systemAlarm.status, { isPowerSaveMode }),
      });

      expect(
        screen.getByRole('button', { name: 'Will my alarm ring?' }),
      ).toHaveTextContent(String.fromCodePoint(glyphMap[expectedIcon]));
    },
  );
});
