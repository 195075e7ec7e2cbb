import type { Locator } from '@playwright/test';

import { buildCodeAlarmState, buildEntitlement } from '../support/builders';
import { expect, test } from './support/fixtures';

/** The default viewport's height less its bottom safe-area inset. */
const HOME_INDICATOR_TOP = 844 - 34;

function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate(element => element.getBoundingClientRect());
}

test("a snackbar stays above a screen's footer", async ({ page, preview }) => {
  await preview.open();
  await preview.press('Settings');
  await preview.press(/Free plan/);
  await preview.operatePanel(panel =>
    panel.getByLabel('Storage is full').check(),
  );
  const footerButton = page.getByRole('button', { name: /^Start 7-day/ });

  await footerButton.click();

  const messageBounds = await getBounds(page.getByText(/^Couldn't save\. /));
  const buttonBounds = await getBounds(footerButton);
  expect(messageBounds.bottom).toBeLessThan(buttonBounds.top);
});

test('content scrolls under the home indicator', async ({ page, preview }) => {
  await preview.open();

  await preview.press('Settings');

  const textUnderIndicator = await page.evaluate(
    y => document.elementFromPoint(100, y)?.closest('button')?.textContent,
    HOME_INDICATOR_TOP + 10,
  );
  expect(textUnderIndicator).toBeDefined();
});

test('scrolled content ends above the home indicator', async ({
  page,
  preview,
}) => {
  await preview.open();
  await preview.press('Settings');
  const lastRow = page.getByRole('button', { name: 'Delete all local data' });

  await lastRow.evaluate(element => element.scrollIntoView());

  expect((await getBounds(lastRow)).bottom).toBeLessThan(HOME_INDICATOR_TOP);
});

test.describe('with large text on a small phone', () => {
  test.use({ fontScale: 2, viewport: { width: 320, height: 568 } });

  test('a long dialog keeps its buttons in view', async ({ page, preview }) => {
    await preview.open();
    await preview.press('Settings');

    await preview.press('Delete all local data');

    await expect(
      page.getByRole('button', { name: 'Delete', exact: true }),
    ).toBeInViewport({ ratio: 1 });
  });

  test("a snackbar's long action wraps below its message", async ({
    page,
    preview,
  }) => {
    const expiresAt = new Date('2027-01-14T23:00').toISOString();
    const entitlement = buildEntitlement({ source: 'localTrial', expiresAt });
    await preview.open(buildCodeAlarmState({ entitlement }));
    await preview.press(/^6:30 AM/);

    await preview.press('Save');

    // Hovering waits for the entry animation to end.
    await page.getByRole('button', { name: 'Hide message' }).hover();
    const message = page.getByText('Pro ends before this alarm').last();
    const action = page.getByRole('button', { name: 'Switch to jumps' }).last();
    await expect(action).toBeInViewport({ ratio: 1 });
    expect((await getBounds(action)).top).toBeGreaterThanOrEqual(
      (await getBounds(message)).bottom,
    );
  });
});
