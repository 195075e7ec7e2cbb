import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { PREVIEW_API_BASE_URL } from '../../../dev/preview/account/createPreviewAccountServices';
import { PREVIEW_KEYS } from '../../../dev/preview/storageKeys';
import type { PreviewSetup } from './createStorageEntries';
import type { PreviewPage } from './PreviewPage';

/** The server limits requests for each address, so every test needs a new one. */
export function createEmail(prefix = 'sleeper') {
  return `${prefix}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Drives the account screens, and the development server's mailbox and test providers. */
export class AccountPage {
  private readonly page: Page;
  private readonly preview: PreviewPage;

  constructor(page: Page, preview: PreviewPage) {
    this.page = page;
    this.preview = preview;
  }

  get signInRow() {
    return this.page.getByRole('button', { name: /^Sign in/ });
  }

  get profileRow() {
    return this.page.getByRole('button', { name: /Signed in with/ });
  }

  async openSignIn(setup: PreviewSetup = {}) {
    // The server dates its tokens by the real clock.
    await this.preview.open({ now: new Date().toISOString(), ...setup });
    await this.preview.press('Settings');
    await this.signInRow.click();
  }

  async submitEmail(email: string) {
    await this.page.getByRole('textbox', { name: 'Email' }).fill(email);
    await this.preview.press('Email me a code');
  }

  async fetchEmailCode(email: string): Promise<string> {
    const requestCode = () =>
      this.page.request.get(`${PREVIEW_API_BASE_URL}/dev/email-code`, {
        params: { email },
      });
    await expect.poll(async () => (await requestCode()).status()).toBe(200);
    const { code } = await (await requestCode()).json();
    return code;
  }

  async submitCode(code: string) {
    const response = this.page.waitForResponse('**/auth/email/verify');
    await this.page.getByLabel('6-digit code').fill(code);
    await response;
  }

  /** Each call needs another `offset`, since the app verifies only a changed code. */
  async submitWrongCode(email: string, offset: number) {
    const wrongCode =
      (Number(await this.fetchEmailCode(email)) + offset) % 1_000_000;
    await this.submitCode(String(wrongCode).padStart(6, '0'));
  }

  async signInByEmail(email: string) {
    await this.submitEmail(email);
    await this.submitCode(await this.fetchEmailCode(email));
    await this.profileRow.waitFor();
  }

  async openProviderPopup(providerName: string) {
    const popup = this.page.waitForEvent('popup');
    await this.preview.press(`Continue with ${providerName}`);
    return popup;
  }

  async signInWithProvider(
    providerName: string,
    email: string,
    name = 'Test Sleeper',
  ) {
    const popup = await this.openProviderPopup(providerName);
    await popup.getByLabel('Email').fill(email);
    await popup.getByLabel('Name').fill(name);
    await popup
      .getByRole('button', { name: 'Continue' })
      .click({ noWaitAfter: true });
    await this.profileRow.waitFor();
  }

  /** Sends `popup` from the login page to the relay, as a failing provider would. */
  async returnProviderError(popup: Page, provider: string) {
    await popup.getByLabel('Email').waitFor();
    const state = new URL(popup.url()).searchParams.get('state');
    await popup.evaluate(
      url => location.assign(url),
      `${PREVIEW_API_BASE_URL}/auth/${provider}/callback?state=${state}&error=server_error`,
    );
  }

  async deleteAccount() {
    await this.profileRow.click();
    await this.preview.press('Delete account');
    await this.preview.press('Delete');
  }

  async readToken(): Promise<string> {
    const secret = await this.page.evaluate(
      key => localStorage.getItem(key),
      PREVIEW_KEYS.keychain,
    );
    return JSON.parse(String(secret)).token;
  }

  async fetchProfileStatus(token: string) {
    const response = await this.page.request.get(`${PREVIEW_API_BASE_URL}/me`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    return response.status();
  }
}
