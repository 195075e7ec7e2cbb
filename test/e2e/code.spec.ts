import { buildCodeAlarmState } from '../support/builders';
import {
  openSetup,
  saveAlarm,
  selectCameraSource,
  startNextTask,
} from './support/camera';
import { expect, test } from './support/fixtures';

test('the backup code stops the alarm, and an unrelated code does not', async ({
  page,
  preview,
}) => {
  await openSetup(preview, 'Code');
  await selectCameraSource(preview, 'Coffee jar code');
  await preview.press(/Scan existing code/);
  await expect(page.getByText('4006381333931')).toBeVisible();
  await selectCameraSource(preview, 'Toothpaste code');
  await preview.press(/Scan existing code/);
  await expect(page.getByText('0036000291452')).toBeVisible();
  await saveAlarm(page, preview);

  await selectCameraSource(preview, 'Cereal box code');
  await startNextTask(preview);
  await expect(page.getByText("That's a different code")).toBeVisible();
  await expect.poll(() => preview.isSoundPlaying()).toBe(true);

  await selectCameraSource(preview, 'Toothpaste code');
  await expect(page.getByText("You're up!")).toBeVisible();
  await expect.poll(() => preview.isSoundPlaying()).toBe(false);
});

test('the saved image of a generated QR stops the alarm', async ({
  page,
  preview,
}, testInfo) => {
  const imagePath = testInfo.outputPath('qr.png');
  await openSetup(preview, 'Code');
  await preview.press(/Generate QR/);
  const downloadEvent = page.waitForEvent('download');
  await preview.press('Save main code');
  await (await downloadEvent).saveAs(imagePath);
  await saveAlarm(page, preview);
  await startNextTask(preview);

  await preview.operatePanel(panel =>
    panel.getByLabel('Upload a picture').setInputFiles(imagePath),
  );

  await expect(page.getByText("You're up!")).toBeVisible();
});

test.describe('at 200% text size on a small phone', () => {
  test.use({ fontScale: 2, viewport: { width: 320, height: 568 } });

  test('the wrong-code message fits below the scan frame', async ({
    page,
    preview,
  }) => {
    await preview.open(buildCodeAlarmState());
    await startNextTask(preview);

    await selectCameraSource(preview, 'Cereal box code');

    const message = page.getByText("That's a different code");
    await expect(message).toBeInViewport({ ratio: 1 });
    const frameBox = (await page.getByTestId('scan-frame').boundingBox())!;
    const messageBox = (await message.boundingBox())!;
    expect(messageBox.y).toBeGreaterThan(frameBox.y + frameBox.height);
  });
});
