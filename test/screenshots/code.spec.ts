import {
  openSetup,
  selectCameraSource,
  startNextTask,
} from '../e2e/support/camera';
import { expect, test } from '../e2e/support/fixtures';

test('code setup and task', async ({ page, preview }) => {
  await openSetup(preview, 'Code');
  await preview.captureScreen('code-setup-empty');
  await preview.press(/Generate QR/);
  await preview.captureScreen('code-setup-generated');
  await preview.press('Done');
  await preview.captureScreen('code-setup-unexported');
  await preview.press('Not yet');

  await selectCameraSource(preview, 'Coffee jar code');
  await preview.press(/Scan existing code/);
  await page.getByText('4006381333931').scrollIntoViewIfNeeded();
  await preview.captureScreen('code-setup-backup');
  await preview.press('Remove backup code');
  await preview.captureScreen('code-setup-remove');
  await preview.press('Keep it');
  await preview.press('Replace main code');
  await preview.captureScreen('code-setup-replace');
  await preview.press(/Scan existing code/);
  await expect(page.getByText("That's your backup code")).toBeVisible();
  await preview.captureScreen('code-setup-duplicate');

  await selectCameraSource(preview, 'Toothpaste code');
  await preview.press('Done');
  await preview.press('Save');
  await selectCameraSource(preview, 'Desk');
  await startNextTask(preview);
  await preview.captureScreen('scan-task');
  await selectCameraSource(preview, 'Cereal box code');
  await expect(page.getByText("That's a different code")).toBeVisible();
  await preview.captureScreen('scan-task-wrong-code');
});
