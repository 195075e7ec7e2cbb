import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { version } from '../../../package.json';
import { renderSettings } from '../../support/settingsNavigation';

async function renderAbout() {
  const app = await renderSettings();
  await app.press('About');
  return app;
}

afterEach(() => {
  Platform.OS = 'ios';
});

it('shows the app version', async () => {
  await renderAbout();

  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});

it('Privacy says what stays on the phone', async () => {
  const app = await renderAbout();

  await app.press('Privacy');

  expect(screen.getByText(/never uploads your alarms/)).toBeVisible();
});

it.each([
  ['android', 1],
  ['ios', 0],
] as const)(
  'on %s, Privacy has %d ML Kit notices',
  async (platform, expectedCount) => {
    const app = await renderAbout();
    Platform.OS = platform;

    await app.press('Privacy');

    expect(screen.queryAllByText(/ML Kit/)).toHaveLength(expectedCount);
  },
);

it("Licenses shows a package's copyright and license text", async () => {
  const app = await renderAbout();
  await app.press('Licenses');

  await app.press('@babel/runtime');

  expect(screen.getByText(/^Copyright \(c\) 2014-present/)).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
