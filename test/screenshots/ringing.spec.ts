import { expect, test } from '../e2e/support/fixtures';
import { performJumps } from '../e2e/support/motion';
import { buildAlarm, FIRST_OCCURRENCE } from '../support/builders';

test('ringing and the jump task', async ({ page, preview }) => {
  await preview.open({
    now: FIRST_OCCURRENCE,
    alarms: [buildAlarm({ label: 'Work', jumpGoal: 15 })],
  });
  await preview.captureScreen('ringing');

  await preview.press('Start');
  await preview.captureScreen('jump-start');

  await performJumps(preview, 9);
  await preview.operatePanel(async panel => {
    await panel.getByLabel('Play motion at 20× speed').uncheck();
    await panel
      .getByRole('button', { name: 'Shake' })
      .click({ clickCount: 20 });
  });
  await expect(page.getByText('Not a jump')).toBeVisible();
  await preview.captureScreen('jump-rejected');

  await preview.pressControl('Stop moving');
  await performJumps(preview, 5);
  await preview.captureScreen('jump-last');

  await preview.operatePanel(panel =>
    panel.getByLabel('Motion sensor').selectOption('silent'),
  );
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await preview.captureScreen('jump-sensor-failure');
});

test('a late test alarm with others waiting', async ({ preview }) => {
  await preview.open({
    now: '2027-01-15T10:08',
    testAlarm: {
      id: 'test-1',
      firesAt: new Date('2027-01-15T10:00').toISOString(),
      label: 'Wednesday morning swim with Wilhelmina 🏊',
      soundId: 'risingLoop',
      task: { type: 'jump', jumpGoal: 5, difficulty: 'forgiving' },
    },
    alarms: [
      buildAlarm({ time: '10:04', jumpGoal: 50 }),
      buildAlarm({ id: 'alarm-2', time: '10:06' }),
    ],
  });
  await preview.captureScreen('ringing-test-with-queue');

  await preview.press('Start');
  await performJumps(preview, 5);
  await preview.captureScreen('ringing-next-in-queue');
});

test('trying a task from the editor', async ({ preview }) => {
  await preview.open();
  await preview.press('Add alarm');
  await preview.press('Forgiving', 'radio');
  await preview.press('Try the task now');
  await performJumps(preview, 8);
  await preview.captureScreen('jump-practice');

  await performJumps(preview, 2);
  await preview.captureScreen('jump-practice-success');
});
