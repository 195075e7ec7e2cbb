import { createSampleHistory } from '../../dev/preview/progress/createSampleHistory';
import { expect, test } from '../e2e/support/fixtures';
import { PreviewPage } from '../e2e/support/PreviewPage';
import { failNextHistoryRead, shareCard } from '../e2e/support/progress';
import { buildSession, DEFAULT_NOW } from '../support/builders';
import { buildDailySessions, buildTimedSession } from '../support/history';

const SAMPLE_HISTORY = createSampleHistory(new Date(DEFAULT_NOW), 60);

test('progress', async ({ page, preview }) => {
  await preview.open({ history: SAMPLE_HISTORY });
  await preview.press('Progress', 'tab');
  await expect(page.getByText('Current streak')).toBeVisible();
  await preview.captureScreen('progress');

  await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await preview.captureScreen('progress-recent');

  await shareCard(page);
  await preview.captureScreen('progress-share');

  await preview.pressControl('Clear history');
  await preview.press('Progress', 'tab');
  await expect(page.getByText('Complete your first alarm')).toBeVisible();
  await preview.captureScreen('progress-empty');
});

test('progress with the longest texts', async ({ page, preview }) => {
  await preview.open({
    now: '2027-09-30T05:00',
    history: [
      ...buildDailySessions('2024-09-01', '2027-09-27'),
      buildTimedSession('2027-09-28T10:30', 3599),
      buildTimedSession('2027-09-29T10:30', 6900),
    ].map(session => ({
      ...session,
      jumpsCounted: 50,
      label: 'Catch the early train to the Munich fair',
    })),
  });
  await preview.press('Progress', 'tab');
  await expect(page.getByText('Current streak')).toBeVisible();
  await preview.captureScreen('progress-long');

  await page.getByRole('listitem').nth(1).scrollIntoViewIfNeeded();
  await preview.captureScreen('progress-long-recent');

  await shareCard(page);
  await preview.captureScreen('progress-long-share');
});

// The `preview` fixture would fail on the errors that these states log.
test('progress failures', async ({ page, fontScale }) => {
  const preview = new PreviewPage(page, fontScale);
  await preview.open({ history: [buildSession()] });
  await failNextHistoryRead(page, '2027-01');
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error('Simulated failure to encode a PNG');
    };
  });

  await preview.press('Progress', 'tab');
  await expect(page.getByText("Couldn't load your progress")).toBeVisible();
  await preview.captureScreen('progress-load-failed');

  await preview.press('Retry');
  await preview.press('Share');
  await expect(page.getByText("Couldn't share your card.")).toBeVisible();
  await preview.captureScreen('progress-share-failed');
});
