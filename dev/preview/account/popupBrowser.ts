import { fromByteArray } from 'base64-js';

import type { AuthorizationBrowser } from '../../../src/core/platform/AccountServices';

const POLL_INTERVAL_MS = 100;
const RANDOM_BYTE_COUNT = 32;

function encodeBase64Url(bytes: Uint8Array): string {
  return fromByteArray(bytes)
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function createRandomString(): string {
  return encodeBase64Url(
    crypto.getRandomValues(new Uint8Array(RANDOM_BYTE_COUNT)),
  );
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  return encodeBase64Url(new Uint8Array(digest));
}

/** Returns null while `popup` shows another origin, whose location is unreadable. */
function readUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    return null;
  }
}

/** Resolves to the query at `redirectUri`, or to null if the user closes the popup. */
function openPopup(
  url: string,
  redirectUri: string,
): Promise<URLSearchParams | null> {
  const popup = window.open(url, '_blank', 'popup,width=420,height=640');
  if (popup === null) {
    throw new Error('The browser blocked the sign-in popup');
  }
  return new Promise(resolve => {
    const interval = setInterval(() => {
      const currentUrl = readUrl(popup);
      if (currentUrl?.startsWith(redirectUri)) {
        clearInterval(interval);
        popup.close();
        resolve(new URL(currentUrl).searchParams);
      } else if (popup.closed) {
        clearInterval(interval);
        resolve(null);
      }
    }, POLL_INTERVAL_MS);
  });
}

/** Sends the authorization request that AppAuth sends on a phone. */
export const popupBrowser: AuthorizationBrowser = {
  async requestGrant({ authorizationEndpoint, clientId, nonce }) {
    const redirectUri = `${window.location.origin}/oauth/callback`;
    const codeVerifier = createRandomString();
    const state = createRandomString();
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: clientId,
      redirect_uri: redirectUri,
      scope: 'openid',
      state,
      nonce,
      code_challenge: await createCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });

    const response = await openPopup(
      `${authorizationEndpoint}?${query}`,
      redirectUri,
    );
    if (response === null || response.get('error') === 'access_denied') {
      return null;
    }
    if (response.get('state') !== state) {
      throw new Error('The redirect has a different state than the request');
    }
    const code = response.get('code');
    if (code === null) {
      throw new Error(response.get('error') ?? 'The redirect has no code');
    }
    return { code, codeVerifier, redirectUri };
  },
};
