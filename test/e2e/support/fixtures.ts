import { expect, test as baseTest } from '@playwright/test';

import { PreviewPage } from './PreviewPage';

export interface PreviewOptions {
  fontScale: number;
}

const IGNORED_ERRORS = [
  // The browser logs each failed request, which tests of error states cause on purpose.
  /^Failed to load resource/,
  // The app logs the failures that a test enables in the panel.
  /Injected fault: /,
  // react-native-modal logs these two in a browser.
  /^BackHandler is not supported on web/,
  /^Accessing element\.ref was removed/,
];

export const test = baseTest.extend<PreviewOptions & { preview: PreviewPage }>({
  fontScale: [1, { option: true }],

  /** Fails the test on any uncaught or logged error. */
  preview: async ({ page, fontScale }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !IGNORED_ERRORS.some(pattern => pattern.test(message.text()))
      ) {
        errors.push(message.text());
      }
    });
    await runTest(new PreviewPage(page, fontScale));
    expect(errors).toEqual([]);
  },
});

export { expect };
