import type { Page } from '@playwright/test';

import { PREVIEW_KEYS } from '../../dev/preview/storageKeys';
import {
  captureScene,
  openSetup,
  saveAlarm,
  startNextTask,
} from './support/camera';
import { expect, test } from './support/fixtures';

function countPhotoFiles(page: Page) {
  return page.evaluate(
    prefix =>
      Object.keys(localStorage).filter(key => key.startsWith(prefix)).length,
    PREVIEW_KEYS.photoFilePrefix,
  );
}

test('only the reference scene stops a photo alarm', async ({
  page,
  preview,
}) => {
  await openSetup(preview, 'Photo');
  await captureScene(preview, 'Armchair');
  await page.getByRole('textbox', { name: 'Hint' }).fill('kitchen sink');
  await saveAlarm(page, preview);
  await startNextTask(preview);
  await expect(page.getByText('kitchen sink')).toBeVisible();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(0);

  await captureScene(preview, 'Desk');
  await expect(page.getByText("Doesn't match")).toBeVisible();
  await expect.poll(() => preview.isSoundPlaying()).toBe(true);

  await captureScene(preview, 'Armchair, next morning');
  await expect(page.getByText("You're up!")).toBeVisible();
  await expect.poll(() => preview.isSoundPlaying()).toBe(false);
});

test('setup refuses a dark room and a blank wall', async ({
  page,
  preview,
}) => {
  await openSetup(preview, 'Photo');

  await captureScene(preview, 'Dark room');
  await expect(page.getByText('Too dark')).toBeVisible();
  await captureScene(preview, 'Blank wall');
  await expect(page.getByText('Not enough detail')).toBeVisible();

  expect(await countPhotoFiles(page)).toBe(0);
});

test('only the last capture is kept over a reload', async ({
  page,
  preview,
}) => {
  await openSetup(preview, 'Photo');
  await captureScene(preview, 'Armchair');
  await preview.press('Retake');
  await captureScene(preview, 'Desk');
  await saveAlarm(page, preview);

  await page.reload();

  await expect(page.getByText('Photo match')).toBeVisible();
  expect(await countPhotoFiles(page)).toBe(1);
});
