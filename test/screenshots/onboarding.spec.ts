import { DEFAULT_SETTINGS } from '../../src/models/Settings';
import { test } from '../e2e/support/fixtures';
import { performJumps } from '../e2e/support/motion';

test('onboarding', async ({ preview }) => {
  await preview.open({
    settings: DEFAULT_SETTINGS,
    device: { notifications: 'requestable', authorization: 'notDetermined' },
  });
  await preview.captureScreen('onboarding-no-snooze');
  await preview.press('Next');
  await preview.captureScreen('onboarding-tasks');
  await preview.press('Next');
  await preview.captureScreen('onboarding-safety');
  await preview.press('Next');
  await preview.captureScreen('onboarding-permissions');
  await preview.press('Continue');
  await preview.captureScreen('onboarding-practice-intro');
  await preview.press('Start practice');
  await performJumps(preview, 1);
  await preview.captureScreen('onboarding-practice');
  await performJumps(preview, 2);
  await preview.captureScreen('onboarding-practice-success');
});

test('the safety notice and the replay', async ({ preview }) => {
  await preview.open();
  await preview.press('Settings');
  await preview.press('Safety notice');
  await preview.captureScreen('safety-notice');

  await preview.press('Back');
  await preview.press('Replay tutorial');
  await preview.press('Next');
  await preview.captureScreen('onboarding-replay');
});
