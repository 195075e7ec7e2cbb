import { createLifetimeTrial } from '../../src/core/entitlement/lifetimeTrial';
import { expect, test } from '../e2e/support/fixtures';
import { DEFAULT_NOW } from '../support/builders';

const START_TRIAL = 'Start 7-day free trial';

test('paywall outcomes', async ({ page, preview }) => {
  await preview.open();
  await preview.press('Settings');
  await preview.press(/Free plan/);
  await preview.captureScreen('paywall');

  await preview.press('Restore');
  await preview.captureScreen('paywall-nothing-to-restore');

  for (const outcome of ['cancelled', 'pending', 'unavailable']) {
    await preview.operatePanel(panel =>
      panel.getByLabel('A purchase').selectOption(outcome),
    );
    await preview.press(START_TRIAL);
    await preview.captureScreen(`paywall-${outcome}`);
  }

  await preview.operatePanel(panel =>
    panel.getByLabel('Store offline').check(),
  );
  await preview.press(START_TRIAL);
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await preview.captureScreen('paywall-offline');
});

test('paywall with a slow store', async ({ page, preview }) => {
  await preview.open();
  await preview.operatePanel(panel =>
    panel.getByLabel('Plans fail to load').check(),
  );
  await preview.press('Settings');
  await preview.press(/Free plan/);
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await preview.captureScreen('paywall-load-failed');

  await preview.operatePanel(async panel => {
    await panel.getByLabel('Plans fail to load').uncheck();
    await panel.getByLabel('Slow store').check();
  });
  await preview.press('Retry');
  await preview.captureScreen('paywall-loading');

  await preview.press(START_TRIAL);
  await preview.captureScreen('paywall-purchasing');
});

test('paywall with Pro', async ({ page, preview }) => {
  await preview.open({
    entitlement: createLifetimeTrial(new Date(DEFAULT_NOW)),
  });
  await preview.press('Settings');
  await preview.press(/Pro trial/);
  await preview.press(/Lifetime/, 'radio');
  await preview.captureScreen('paywall-trial-used');

  await preview.press(/Monthly/, 'radio');
  await preview.press(START_TRIAL);
  await preview.press(/Pro Monthly/);
  await expect(page.getByText('Welcome to Pro')).toBeHidden();
  await page.getByText('You have Pro').scrollIntoViewIfNeeded();
  await preview.captureScreen('paywall-already-pro');
});
