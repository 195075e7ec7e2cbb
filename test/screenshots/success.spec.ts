import { expect, test } from '../e2e/support/fixtures';
import { performJumps } from '../e2e/support/motion';
import { PreviewPage } from '../e2e/support/PreviewPage';
import { failNextHistoryRead } from '../e2e/support/progress';
import { buildAlarm, FIRST_OCCURRENCE } from '../support/builders';
import { buildDailySessions } from '../support/history';

const JUMP_GOAL = 5;

async function completeTask(preview: PreviewPage) {
  await preview.press('Start');
  await performJumps(preview, JUMP_GOAL);
}

test('success', async ({ page, preview }) => {
  await preview.open({
    now: FIRST_OCCURRENCE,
    alarms: [buildAlarm({ jumpGoal: JUMP_GOAL })],
    history: buildDailySessions('2027-01-11', '2027-01-14'),
    testAlarm: {
      id: 'test-1',
      firesAt: new Date('2027-01-15T07:30').toISOString(),
      label: '',
      soundId: 'risingLoop',
      task: { type: 'jump', jumpGoal: JUMP_GOAL, difficulty: 'balanced' },
    },
  });
  await completeTask(preview);
  await expect(page.getByText('5 days')).toBeVisible();
  await preview.captureScreen('success');

  await preview.pressControl('+1 h');
  await completeTask(preview);
  await expect(page.getByText('It works!')).toBeVisible();
  await preview.captureScreen('success-test');
});

test('success with the longest texts', async ({ page, preview }) => {
  await preview.open({
    now: '2027-01-15T10:40',
    alarms: [buildAlarm({ time: '10:40', jumpGoal: JUMP_GOAL })],
    history: buildDailySessions('2024-01-01', '2027-01-14'),
  });
  await completeTask(preview);
  await expect(page.getByText('1111 days')).toBeVisible();
  await preview.captureScreen('success-long');
});

// The `preview` fixture would fail on the error that this state logs.
test('success without the history', async ({ page, fontScale }) => {
  const preview = new PreviewPage(page, fontScale);
  await preview.open({
    now: FIRST_OCCURRENCE,
    alarms: [buildAlarm({ jumpGoal: JUMP_GOAL })],
    history: buildDailySessions('2026-12-31'),
  });
  await failNextHistoryRead(page, '2026-12');
  await completeTask(preview);
  await expect(page.getByText('Wake time')).toBeVisible();
  await preview.captureScreen('success-without-history');
});
