import type { Locator } from '@playwright/test';

import { buildAlarm } from '../support/builders';
import { expect, test } from './support/fixtures';
import { performJumps } from './support/motion';

async function dragElement(element: Locator, deltaX: number, deltaY: number) {
  // Hovering waits for an entry animation to end.
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  const { mouse } = element.page();
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 12,
  });
  await mouse.up();
}

test('a new alarm rings and stops after its jumps', async ({
  page,
  preview,
}) => {
  await preview.open();
  await expect(page.getByText('No alarms yet')).toBeVisible();
  await preview.press('Add alarm');
  await page.getByRole('textbox', { name: 'Label' }).fill('Work');
  await preview.press('Save');
  const toggle = page.getByRole('switch', { name: '7:00 AM · Work alarm' });
  await expect(toggle).toBeChecked();

  await preview.pressControl('Ring next alarm');
  await preview.press('Start');
  await expect.poll(() => preview.isSoundPlaying()).toBe(true);
  await performJumps(preview, 10);

  await expect(page.getByText("You're up!")).toBeVisible();
  await expect.poll(() => preview.isSoundPlaying()).toBe(false);
  await preview.press('Done');
  await expect(toggle).not.toBeChecked();
});

test('the time wheel follows keys, dragging and clicks', async ({
  page,
  preview,
}) => {
  await preview.open();
  await preview.press('Add alarm');
  await preview.press('Time, 7:00 AM');

  await page.getByRole('spinbutton', { name: 'Hour' }).press('Home');
  await dragElement(page.getByRole('spinbutton', { name: 'Minute' }), 0, -240);
  await preview.press('Done');
  await preview.press('Time, 12:05 AM');
  await page.getByRole('spinbutton').getByText('PM').click();
  await preview.press('Done');

  await expect(
    page.getByRole('button', { name: 'Time, 12:05 PM' }),
  ).toBeVisible();
});

test('holding the stepper raises the goal to its limit', async ({
  page,
  preview,
}) => {
  await preview.open();
  await preview.press('Add alarm');
  const increaseButton = page.getByRole('button', { name: 'More jumps' });

  await increaseButton.hover();
  await page.mouse.down();

  await expect(increaseButton).toBeDisabled();
  await expect(page.getByText('50', { exact: true })).toBeVisible();
});

test('a swipe deletes an alarm after confirmation', async ({
  page,
  preview,
}) => {
  await preview.open({ alarms: [buildAlarm()] });

  await dragElement(page.getByRole('button', { name: /^6:30 AM/ }), -120, 0);
  await preview.press('Delete');

  await expect(page.getByText('No alarms yet')).toBeVisible();
});
