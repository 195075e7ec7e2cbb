import type { AccountApi } from '../../../core/api/AccountApi';
import { hasErrorCode } from '../../../core/api/ApiError';
import type { Credentials } from '../../../models/Account';

async function revokeAppleToken(api: AccountApi, token: string): Promise<void> {
  try {
    await api.revokeAppleToken({ token });
  } catch (error) {
    // No retry could succeed on a server that has stopped offering Apple sign-in.
    if (!hasErrorCode(error, 'provider_not_configured')) {
      throw error;
    }
  }
}

/** Revokes first, because deletion signs out and so discards the Apple token. */
export async function deleteAccount(
  api: AccountApi,
  { token, appleRefreshToken }: Credentials,
): Promise<void> {
  if (appleRefreshToken !== undefined) {
    await revokeAppleToken(api, appleRefreshToken);
  }
  await api.deleteProfile(token);
}
