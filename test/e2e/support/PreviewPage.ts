import type { Locator, Page } from '@playwright/test';

import {
  createStorageEntries,
  type PreviewSetup,
} from './createStorageEntries';

type Role = Parameters<Page['getByRole']>[0];

/** The last one is the default viewport, so a capture leaves the page as it was. */
const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 500;

/** Drives the app in the browser preview, and the phone through the preview's panel. */
export class PreviewPage {
  private readonly page: Page;
  private readonly fontScale: number;

  constructor(page: Page, fontScale: number) {
    this.page = page;
    this.fontScale = fontScale;
  }

  async open(setup: PreviewSetup = {}) {
    await this.page.addInitScript(
      entries => {
        // A reload keeps what the app has stored since.
        if (sessionStorage.getItem('isSeeded') === null) {
          sessionStorage.setItem('isSeeded', 'true');
          Object.entries(entries).forEach(([key, value]) =>
            localStorage.setItem(key, value),
          );
        }
      },
      await createStorageEntries(setup),
    );
    await this.page.goto(
      this.fontScale === 1 ? '/' : `/?fontScale=${this.fontScale}`,
    );
    await this.page
      .getByRole('button', { name: 'Show controls' })
      .waitFor({ timeout: 120_000 });
  }

  async press(name: string | RegExp, role: Role = 'button') {
    await this.page.getByRole(role, { name, exact: true }).click();
  }

  /** Opens the panel for the duration of `action`. */
  async operatePanel(action: (panel: Locator) => Promise<unknown>) {
    await this.press('Show controls');
    await action(
      this.page.getByRole('complementary', { name: 'Preview controls' }),
    );
    await this.press('Hide controls');
  }

  async pressControl(name: string) {
    await this.operatePanel(panel =>
      panel.getByRole('button', { name, exact: true }).click(),
    );
  }

  isSoundPlaying() {
    return this.page
      .locator('audio')
      .evaluateAll((elements: HTMLAudioElement[]) =>
        elements.some(audio => !audio.paused),
      );
  }

  /** Saves the current screen to screenshots/, light and dark, on a small and a regular phone. */
  async captureScreen(name: string) {
    const suffix = this.fontScale === 1 ? '' : '.large-text';
    for (const viewport of SCREENSHOT_VIEWPORTS) {
      await this.page.setViewportSize(viewport);
      for (const colorScheme of ['dark', 'light'] as const) {
        await this.page.emulateMedia({ colorScheme });
        await this.page.waitForTimeout(ANIMATION_DURATION_MS);
        await this.page.screenshot({
          path: `screenshots/${name}.${viewport.width}.${colorScheme}${suffix}.png`,
          style: '.panel-handle { display: none }',
        });
      }
    }
  }
}
