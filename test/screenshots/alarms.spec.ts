import { EMPTY_NOTICES } from '../../src/models/Notices';
import { test } from '../e2e/support/fixtures';
import {
  buildAlarm,
  buildCodeSet,
  buildEntitlement,
  buildPhoto,
  buildSession,
  buildSettings,
  WEEKDAYS,
} from '../support/builders';

const LONGEST_LABEL = 'Early flight to Copenhagen with Wolfgang';

const records = { photos: [buildPhoto()], codeSets: [buildCodeSet()] };
const workAlarm = buildAlarm({
  label: 'Work',
  repeatDays: WEEKDAYS,
  jumpGoal: 15,
});
const codeAlarm = buildAlarm({
  id: 'alarm-2',
  time: '07:15',
  label: 'Early flight',
  repeatDays: [],
  enabled: false,
  taskType: 'code',
  codeSetId: 'code-set-1',
});
const photoAlarm = buildAlarm({
  id: 'alarm-3',
  time: '08:30',
  label: 'Run club',
  repeatDays: [6],
  taskType: 'photo',
  photoId: 'photo-1',
});

test('empty alarm list', async ({ preview }) => {
  await preview.open();
  await preview.captureScreen('alarms-empty');

  await preview.operatePanel(panel =>
    panel.getByLabel('Notifications').selectOption('denied'),
  );
  await preview.captureScreen('alarms-notifications-off');

  await preview.press('Add alarm');
  await preview.press('Save');
  await preview.captureScreen('alarms-notification-dialog');
});

test('alarm list and its options', async ({ page, preview }) => {
  await preview.open({
    ...records,
    alarms: [workAlarm, codeAlarm, photoAlarm],
    entitlement: buildEntitlement(),
  });
  await preview.captureScreen('alarms');

  await preview.press('Options for 6:30 AM · Work');
  await preview.captureScreen('alarms-options');

  await preview.press(/^Skip next/);
  await page.getByText(/Rings again/).waitFor();
  await preview.captureScreen('alarms-skipped');

  await preview.press('Options for 6:30 AM · Work');
  await preview.press('Delete');
  await page.getByText('Delete this alarm?').waitFor();
  await preview.captureScreen('alarms-delete-dialog');
});

test('alarm list around the end of Pro', async ({ page, preview }) => {
  await preview.open({
    ...records,
    alarms: [
      {
        ...photoAlarm,
        time: '10:00',
        label: LONGEST_LABEL,
        repeatDays: [0, 1, 2, 3, 4, 6],
      },
    ],
    entitlement: buildEntitlement({
      source: 'localTrial',
      expiresAt: new Date('2027-01-14T23:00').toISOString(),
    }),
  });
  const switchButton = page.getByRole('button', { name: 'Switch to jumps' });
  const hideMessageButton = page.getByRole('button', { name: 'Hide message' });
  await preview.captureScreen('alarms-pro-ending');

  await preview.press(/^10:00 AM/);
  await preview.press('Save');
  await hideMessageButton.waitFor();
  await preview.captureScreen('alarms-longest-snackbar');
  await hideMessageButton.waitFor({ state: 'hidden' });

  await preview.pressControl('+1 h');
  await switchButton.scrollIntoViewIfNeeded();
  await preview.captureScreen('alarms-locked');
});

test('alarm list notices', async ({ page, preview }) => {
  await preview.open({
    alarms: [workAlarm],
    settings: buildSettings({ timeFormat: '24h' }),
    notices: {
      ...EMPTY_NOTICES,
      hasQuarantinedData: true,
      missedSession: buildSession({ state: 'abandoned' }),
    },
    device: { notifications: 'denied', authorization: 'unsupported' },
  });
  await preview.captureScreen('alarms-unreadable-data');

  await preview.press('Dismiss');
  await preview.captureScreen('alarms-missed');

  await preview.press('Dismiss');
  await preview.press('Add alarm');
  await preview.press('Test in 1 minute');
  await preview.press('Set anyway');
  await page.getByText(/The test may ring/).waitFor();
  await preview.press('Close');
  await preview.captureScreen('alarms-not-scheduled');
});
