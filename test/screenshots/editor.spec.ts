import { readFileSync } from 'node:fs';

import { PREVIEW_KEYS } from '../../dev/preview/storageKeys';
import { test } from '../e2e/support/fixtures';
import {
  buildAlarm,
  buildCodeAlarmState,
  buildPhoto,
  buildPhotoAlarmState,
  WEEKDAYS,
} from '../support/builders';

test('editor of a jump alarm', async ({ page, preview }) => {
  await preview.open({
    alarms: [buildAlarm({ label: 'Work', repeatDays: WEEKDAYS, jumpGoal: 15 })],
  });
  await preview.press(/^6:30 AM/);
  await preview.captureScreen('editor');

  await preview.press('Time, 6:30 AM');
  await preview.captureScreen('editor-time-wheel');
  await preview.press('Cancel');

  await preview.press(/^Sound/);
  await preview.press(/^Sunrise/, 'radio');
  await preview.captureScreen('editor-sounds');
  await preview.press('Done');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await page
    .getByRole('textbox', { name: 'Label' })
    .fill('Early flight to Copenhagen with Wolfgang');
  await page.getByText('Delete alarm').scrollIntoViewIfNeeded();
  await preview.captureScreen('editor-longest-label');

  await preview.press('Close');
  await preview.captureScreen('editor-discard-dialog');
});

test('editor without a motion sensor', async ({ preview }) => {
  await preview.open({ device: { motionSensor: 'missing' } });
  await preview.press('Add alarm');
  await preview.captureScreen('editor-new');

  await preview.press('Save');
  await preview.captureScreen('editor-no-motion-sensor');
});

test('editor of a code alarm', async ({ preview }) => {
  await preview.open(buildCodeAlarmState());
  await preview.press(/^6:30 AM/);
  await preview.captureScreen('editor-code');

  await preview.press('Photo', 'radio');
  await preview.press('Save');
  await preview.captureScreen('editor-photo-missing');
});

test('editor of a photo alarm', async ({ page, preview }) => {
  const hint =
    'The kitchen sink from the doorway, with the kettle and the window in the frame';
  const photo = buildPhoto({ hint });
  await page.addInitScript(
    ([key, jpegBase64]) => localStorage.setItem(key, jpegBase64),
    [
      PREVIEW_KEYS.photoFilePrefix + photo.fileUri,
      readFileSync('dev/scenes/desk.jpg', 'base64'),
    ],
  );
  await preview.open(buildPhotoAlarmState({ photos: [photo] }));
  await preview.press(/^6:30 AM/);
  await page.getByText('Reference photo').scrollIntoViewIfNeeded();
  await preview.captureScreen('editor-photo');
});
