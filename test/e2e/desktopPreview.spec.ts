import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 800 } });

function getApp(page: Page) {
  return page.getByTitle('Jump Wake').contentFrame();
}

async function pressAppButtons(page: Page, names: string[]) {
  for (const name of names) {
    await getApp(page).getByRole('button', { name, exact: true }).click();
  }
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressAppButtons(page, ['Next', 'Next', 'Next', 'Continue', 'Skip']);
});

test("the panel rings a newcomer's first alarm", async ({ page }) => {
  await pressAppButtons(page, ['Add alarm', 'Save']);
  await expect(getApp(page).getByRole('switch')).toBeChecked();

  await page.getByRole('button', { name: 'Ring next alarm' }).click();

  await expect(getApp(page).getByText(/^Jump 10 times/)).toBeVisible();
});

test('Open Settings points to the panel', async ({ page }) => {
  await page.getByLabel('Low Power Mode').check();

  await pressAppButtons(page, ['Open Settings']);

  await expect(getApp(page).getByText('Permissions and phone')).toBeVisible();
});

test('Reset everything returns to onboarding', async ({ page }) => {
  await page.getByRole('button', { name: 'Reset everything' }).click();

  await expect(
    getApp(page).getByRole('heading', { name: 'No snooze' }),
  ).toBeVisible();
});
