import { screen } from '@testing-library/react-native';

import { advanceCards, renderOnboarding } from '../../support/onboarding';
import { renderSettings } from '../../support/settingsNavigation';

const EXPECTED_WARNINGS = [
  /Not a medical device/,
  /medication, emergency or safety alarms/,
  /Phone settings, Focus, Low Power Mode or denied notifications can delay or silence/,
  /Test an alarm before/,
  /only where it's safe/,
  /Switch off unused alarms/,
  /camera is denied, a photo or code alarm keeps ringing/,
  /last resort, switch your phone off/,
];

function getMissingWarnings() {
  return EXPECTED_WARNINGS.filter(
    warning => screen.queryByText(warning) === null,
  );
}

async function renderSafetyNotice() {
  const app = await renderSettings();
  await app.press('Safety notice');
  return app;
}

describe('the safety notice', () => {
  it('shows every warning', async () => {
    await renderSafetyNotice();

    expect(getMissingWarnings()).toEqual([]);
  });

  it('returns to Settings with Back', async () => {
    const app = await renderSafetyNotice();

    await app.press('Back');

    expect(screen.getByText('Replay tutorial')).toBeOnTheScreen();
  });
});

describe("onboarding's safety card", () => {
  it('shows every warning', async () => {
    const app = await renderOnboarding();

    await advanceCards(app, 2);

    expect(getMissingWarnings()).toEqual([]);
  });
});
