import { expect, test } from './support/fixtures';
import { performJumps } from './support/motion';

test('a fresh start leads through onboarding to an empty alarm list', async ({
  page,
  preview,
}) => {
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'No snooze' })).toBeVisible();
  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(80, 300, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByLabel('Card 2 of 3')).toBeVisible();
  await preview.press('Next');
  await expect(page.getByText('Not a medical device')).toBeVisible();
  await preview.press('Next');
  await preview.press('Continue');
  await preview.press('Start practice');
  await performJumps(preview, 3);
  await preview.press('Get started');

  await expect(page.getByText('No alarms yet')).toBeVisible();
  await expect(page.getByLabel('Notifications', { exact: true })).toHaveValue(
    'granted',
  );
  await expect(page.getByLabel('Alarm permission')).toHaveValue('authorized');

  await page.reload();
  await expect(page.getByText('No alarms yet')).toBeVisible();
});
