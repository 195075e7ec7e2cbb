import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import {
  captureScene,
  openSetup,
  saveAlarm,
  selectPanelOption,
  startNextTask,
} from '../e2e/support/camera';
import { expect, test } from '../e2e/support/fixtures';
import { buildPhoto, buildPhotoAlarmState } from '../support/builders';

const LONGEST_HINT =
  'The bathroom mirror with the toothbrushes on the left, seen from the hallway mat';

/** Keeps the next capture pending. Returns a function that resumes it. */
async function pauseModelDownload(page: Page) {
  const events = new EventEmitter();
  const resumeEvent = once(events, 'resume');
  await page.route('**/*.tflite', route =>
    resumeEvent.then(() => route.fallback()),
  );
  return () => events.emit('resume');
}

test('photo setup and task', async ({ page, preview }) => {
  await openSetup(preview, 'Photo', { device: { camera: 'requestable' } });
  await preview.captureScreen('camera-permission');
  await preview.press('Continue');
  await preview.captureScreen('photo-setup-camera');
  await captureScene(preview, 'Blank wall');
  await expect(page.getByText('Not enough detail')).toBeVisible();
  await preview.captureScreen('photo-setup-featureless');

  const resumeSetup = await pauseModelDownload(page);
  await captureScene(preview, 'Armchair');
  await preview.captureScreen('photo-setup-capturing');
  resumeSetup();
  await page.getByRole('textbox', { name: 'Hint' }).fill('the armchair');
  await page.getByRole('textbox', { name: 'Hint' }).blur();
  await preview.captureScreen('photo-setup-review');
  await preview.press(/Check that it matches/);
  await captureScene(preview, 'Armchair, next morning');
  await expect(page.getByText('It matches', { exact: true })).toBeVisible();
  await preview.captureScreen('photo-setup-check');

  await preview.press('Done');
  await saveAlarm(page, preview);
  await page.reload();
  await startNextTask(preview);
  await preview.captureScreen('photo-task');
  const resumeTask = await pauseModelDownload(page);
  await captureScene(preview, 'Desk');
  await preview.captureScreen('photo-task-comparing');
  resumeTask();
  await expect(page.getByText("Doesn't match")).toBeVisible();
  await preview.captureScreen('photo-task-mismatch');
  await captureScene(preview, 'Dark room');
  await preview.press('Turn on the light');
  await preview.captureScreen('photo-task-dark');
});

test('unreadable reference and camera problems', async ({ page, preview }) => {
  const photo = buildPhoto({ hint: LONGEST_HINT, modelVersion: 0 });
  await preview.open(buildPhotoAlarmState({ photos: [photo] }));
  // The app logs each simulated failure, which would otherwise fail this test.
  await page.evaluate(() => {
    console.error = console.debug;
  });
  await page.getByText('Photo match').click();
  await preview.press(/Reference photo/);
  await expect(page.getByText(/can't be opened/)).toBeVisible();
  await preview.captureScreen('photo-setup-unreadable');

  await startNextTask(preview);
  await preview.press('Capture');
  await expect(page.getByText("Couldn't compare")).toBeVisible();
  await preview.press('Capture');
  await expect(page.getByText('Jump 10 times instead')).toBeVisible();
  await preview.captureScreen('photo-task-failed');

  await selectPanelOption(preview, 'Camera hardware', 'Missing');
  await preview.captureScreen('camera-missing');
  await selectPanelOption(preview, 'Camera hardware', 'Failing');
  await preview.press('Retry');
  await preview.captureScreen('camera-error');
  await selectPanelOption(preview, 'Camera permission', 'Denied');
  await preview.captureScreen('camera-denied');
});
