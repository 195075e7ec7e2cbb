import { test } from '../e2e/support/fixtures';
import type { PreviewPage } from '../e2e/support/PreviewPage';
import { buildAlarm } from '../support/builders';

function enableFault(preview: PreviewPage, label: string) {
  return preview.operatePanel(panel => panel.getByLabel(label).check());
}

test('scheduling failure', async ({ page, preview }) => {
  await preview.open({ alarms: [buildAlarm({ enabled: false })] });
  await enableFault(preview, 'Scheduling fails');
  await preview.press('6:30 AM alarm', 'switch');
  await page.getByText("Couldn't schedule your alarms").waitFor();
  await preview.captureScreen('failure-scheduling');
});

test('storage failures', async ({ page, preview }) => {
  await preview.open({ alarms: [buildAlarm()] });
  await enableFault(preview, 'Storage is full');
  // This changes the alarm's registrations, which the app then fails to save.
  await preview.operatePanel(panel =>
    panel.getByLabel('Alarm permission').selectOption('denied'),
  );
  await page.getByText("Couldn't save recent changes").waitFor();
  await preview.captureScreen('failure-storage');

  await preview.press('Settings');
  await preview.press(/Free plan/);
  await preview.press('Start 7-day free trial');
  await page.getByText(/^Couldn't save\. /).waitFor();
  await preview.captureScreen('failure-snackbar-above-footer');

  await enableFault(preview, 'Storage is unreadable');
  await page.reload();
  await page.getByText("Couldn't open your alarms").waitFor();
  await preview.captureScreen('failure-load');
});

test('render failure', async ({ page, preview }) => {
  await preview.open();
  await enableFault(preview, 'The alarm editor crashes');
  await preview.press('Add alarm');
  await page.getByText('Something went wrong').waitFor();
  await preview.captureScreen('failure-crash');
});
