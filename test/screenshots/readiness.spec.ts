import { test } from '../e2e/support/fixtures';
import { buildAlarm, buildCodeAlarmState } from '../support/builders';

test('readiness of a healthy phone', async ({ preview }) => {
  await preview.open({ alarms: [buildAlarm()] });
  await preview.press('Will my alarm ring?');
  await preview.captureScreen('readiness');

  await preview.press('Back');
  await preview.press('6:30 AM alarm', 'switch');
  await preview.press('Will my alarm ring?');
  await preview.captureScreen('readiness-no-alarm');
});

test('readiness problems', async ({ preview }) => {
  await preview.open({
    ...buildCodeAlarmState(),
    device: {
      authorization: 'notDetermined',
      camera: 'denied',
      isPowerSaveMode: true,
    },
  });
  await preview.press('See all 3');
  await preview.captureScreen('readiness-problems');
});
