import { buildAlarm } from '../support/builders';
import { expect, test } from './support/fixtures';

test('deleting all local data returns to a usable onboarding', async ({
  page,
  preview,
}) => {
  await preview.open({ alarms: [buildAlarm()] });
  await preview.press('Settings');

  await preview.press('Delete all local data');
  await preview.press('Delete');
  await preview.press('Next');

  await expect(page.getByRole('heading', { name: /Jump, snap/ })).toBeVisible();
});
