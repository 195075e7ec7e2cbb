import Papa from 'papaparse';

import {
  JUMP_SEGMENTS,
  sampleSegments,
} from '../../dev/motion/syntheticMotion';
import { buildAlarm, FIRST_OCCURRENCE } from '../support/builders';
import { expect, test } from './support/fixtures';
import { performJumps } from './support/motion';

function buildCsvFile(name: string, csvText: string) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(csvText) };
}

test('after a force-quit, a notification sounds and its tap resumes the task', async ({
  page,
  preview,
}) => {
  await preview.open({ alarms: [buildAlarm()] });
  await preview.pressControl('Ring next alarm');
  await preview.press('Start');
  await performJumps(preview, 6);

  await preview.pressControl('Force-quit');
  await preview.pressControl('+30 s');
  await expect.poll(() => preview.isSoundPlaying()).toBe(true);
  await page.getByRole('button', { name: 'Time to get up' }).first().click();

  await expect(page.getByRole('progressbar')).toHaveAccessibleName(
    '6 of 10 jumps',
  );
  await expect.poll(() => preview.isSoundPlaying()).toBe(true);

  await performJumps(preview, 4);
  await expect(page.getByText("You're up!")).toBeVisible();
  await expect.poll(() => preview.isSoundPlaying()).toBe(false);
});

test('the panel refuses a malformed recording and replays a valid one', async ({
  page,
  preview,
}) => {
  const csvText = Papa.unparse({
    fields: ['timestamp_ms', 'x', 'y', 'z'],
    data: sampleSegments([...JUMP_SEGMENTS, ...JUMP_SEGMENTS]).map(
      ({ timestampMs, x, y, z }) => [timestampMs, x, y, z],
    ),
  });
  await preview.open({ now: FIRST_OCCURRENCE, alarms: [buildAlarm()] });
  await preview.press('Start');

  await preview.operatePanel(async panel => {
    const fileInput = panel.getByLabel('Replay a recording (CSV)');
    await fileInput.setInputFiles(buildCsvFile('notes.csv', 'x,y\n1,2'));
    await expect(panel.getByRole('alert')).toContainText(
      'missing: timestamp_ms, z',
    );
    await fileInput.setInputFiles(buildCsvFile('jumps.csv', csvText));
  });

  await expect(page.getByRole('progressbar')).toHaveAccessibleName(
    '2 of 10 jumps',
  );
});

test('Success keeps its height when it is narrower than the window', async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 400, height: 640 });
  await preview.open({ now: FIRST_OCCURRENCE, alarms: [buildAlarm()] });
  // A display cutout at the side has the same effect.
  await page.addStyleTag({ content: '#root { padding-left: 60px }' });
  await preview.press('Start');

  await performJumps(preview, 10);

  await expect(page.getByText('Wake time')).toBeVisible();
  const nearHill = page.locator('svg path').last();
  // This waits until the bounding box is the same in two consecutive frames.
  await (await nearHill.elementHandle())!.waitForElementState('stable');
  await expect(nearHill).toBeInViewport();
});
