import { test } from '../e2e/support/fixtures';

test('settings', async ({ preview }) => {
  await preview.open();
  await preview.press('Settings');
  await preview.captureScreen('settings');

  await preview.press('Delete all local data');
  await preview.captureScreen('settings-delete-data');
  await preview.press('Cancel');

  await preview.press('Appearance');
  await preview.captureScreen('settings-appearance');
  await preview.press('Back');

  await preview.operatePanel(panel =>
    panel.getByLabel('Alarm permission').selectOption('denied'),
  );
  await preview.press('System alarm', 'switch');
  await preview.captureScreen('settings-system-alarm-denied');
});

test('about', async ({ preview }) => {
  await preview.open();
  await preview.press('Settings');
  await preview.press('About');
  await preview.captureScreen('about');

  await preview.press('Privacy');
  await preview.captureScreen('about-privacy');
  await preview.press('Back');

  await preview.press('Licenses');
  await preview.captureScreen('about-licenses');
  await preview.press(/^@react-native-async-storage/);
  await preview.captureScreen('about-license-text');
});
