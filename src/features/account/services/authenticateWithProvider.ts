import type { AccountApi } from '../../../core/api/AccountApi';
import { convertRedirectError } from '../../../core/api/ApiError';
import type { IdentityProvider } from '../../../core/api/types';
import type { AuthorizationBrowser } from '../../../core/platform/AccountServices';
import type { Account } from '../../../models/Account';

/** Runs the provider's flow through the server's relay. Resolves to null if the user cancels. */
export async function authenticateWithProvider(
  api: AccountApi,
  browser: AuthorizationBrowser,
  provider: IdentityProvider,
): Promise<Account | null> {
  const request = await api.createAuthorizationRequest(provider);
  const grant = await browser.requestGrant(request).catch(error => {
    throw convertRedirectError(error);
  });
  if (grant === null) {
    return null;
  }

  const providerTokens = await api.exchangeGrant(request, grant);
  const { token, profile } = await api.verifyIdToken(provider, {
    idToken: providerTokens.id_token,
  });
  return {
    profile,
    // The relay returns a refresh token for Apple only.
    credentials: { token, appleRefreshToken: providerTokens.refresh_token },
  };
}
