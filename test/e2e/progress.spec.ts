import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { buildDailySessions } from '../support/history';
import { expect, test } from './support/fixtures';
import { shareCard } from './support/progress';

const THREE_MORNINGS = buildDailySessions('2027-01-12', '2027-01-14');
/** A difference of brightness, out of 255, that anti-aliasing does not reach in a thumbnail. */
const MAX_PIXEL_DIFFERENCE = 40;

async function downloadCard(page: Page) {
  await page.getByRole('tab', { name: 'Progress' }).click();
  return (await shareCard(page)).path();
}

async function getMaxPixelDifference(...images: (string | Buffer)[]) {
  const [first, second] = await Promise.all(
    images.map(image =>
      sharp(image)
        .resize(72, 90, { fit: 'fill' })
        // The card has round corners on the screen only.
        .extract({ left: 4, top: 4, width: 64, height: 82 })
        .removeAlpha()
        .grayscale()
        .raw()
        .toBuffer(),
    ),
  );
  return Math.max(
    ...first.map((value, index) => Math.abs(value - second[index])),
  );
}

test('three completed mornings mark three days and sum their jumps', async ({
  page,
  preview,
}) => {
  await preview.open({ history: THREE_MORNINGS });

  await preview.press('Progress', 'tab');

  await expect(page.getByRole('img', { name: /, woke$/ })).toHaveCount(3);
  await expect(
    page.getByRole('heading', { name: 'Jumps in January 30' }),
  ).toBeVisible();
});

test('Share saves the card on the screen as a 1080 × 1350 PNG', async ({
  page,
  preview,
}) => {
  // At this size the card is unscaled and lies on whole pixels.
  await page.setViewportSize({ width: 392, height: 845 });
  await preview.open({ history: THREE_MORNINGS });

  const imagePath = await downloadCard(page);

  const card = page.getByTestId('share-card');
  await expect(card).toContainText(/30.*jumps in January.*3-day streak/);
  expect(await sharp(imagePath).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1350,
  });
  expect(
    await getMaxPixelDifference(imagePath, await card.screenshot()),
  ).toBeLessThan(MAX_PIXEL_DIFFERENCE);
});

test('the PNG is the same on a small, dark screen with large text', async ({
  page,
  preview,
}) => {
  await preview.open({ history: THREE_MORNINGS });
  const expectedImagePath = await downloadCard(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/?fontScale=2');

  const imagePath = await downloadCard(page);

  expect(await getMaxPixelDifference(imagePath, expectedImagePath)).toBe(0);
});

test("the panel loads a sample history that ends at the preview's clock", async ({
  page,
  preview,
}) => {
  await preview.open({ now: '2027-06-10T12:00' });

  await preview.pressControl('Load sample history');
  await preview.press('Progress', 'tab');

  await expect(page.getByRole('listitem').first()).toContainText('Today');
  await expect(page.getByText('Best: 12 days')).toBeVisible();
});
