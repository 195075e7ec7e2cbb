import type { Page } from '@playwright/test';

import { PREVIEW_KEYS } from '../../../dev/preview/storageKeys';
import { KEY_PREFIXES } from '../../../src/core/storage/keys';

/** Presses Share on Progress and returns the download that stands in for the share sheet. */
export async function shareCard(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  return download;
}

/** Makes the next read of the sessions of `month` (yyyy-MM) throw. */
export async function failNextHistoryRead(page: Page, month: string) {
  await page.evaluate(
    failingKey => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key === failingKey) {
          Storage.prototype.getItem = getItem;
          throw new Error(`Simulated failure to read ${key}`);
        }
        return getItem.call(this, key);
      };
    },
    PREVIEW_KEYS.appDataPrefix + KEY_PREFIXES.sessions + month,
  );
}
