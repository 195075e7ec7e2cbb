import { buildCodeAlarmState } from '../support/builders';
import { expect, test } from './support/fixtures';

test('an upgrade unlocks an alarm and survives a reload', async ({
  page,
  preview,
}) => {
  await preview.open(buildCodeAlarmState());
  await preview.pressControl('End Pro');

  await preview.press('Upgrade');
  await preview.press('Buy Yearly');
  await expect(page.getByText('Welcome to Pro')).toBeVisible();
  await page.reload();

  await expect(page.getByText(/Next alarm in/)).toBeVisible();
});

test('Lifetime is a purchase once its trial has ended', async ({
  page,
  preview,
}) => {
  await preview.open();
  await preview.press('Settings');
  await preview.press(/Free plan/);
  await preview.press(/Lifetime/, 'radio');
  await preview.press('Start 7-day trial');

  await preview.pressControl('End Pro');
  await preview.press(/Pro ended January 21/);
  await preview.press(/Lifetime/, 'radio');

  await expect(
    page.getByRole('button', { name: 'Buy Lifetime' }),
  ).toBeVisible();
});
