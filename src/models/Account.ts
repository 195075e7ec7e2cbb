import * as z from 'zod/mini';

import type { Profile } from './Profile';

export const credentialsSchema = z.object({
  token: z.string(),
  /** Kept only because Apple requires its revocation at account deletion. */
  appleRefreshToken: z.optional(z.string()),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export interface Account {
  profile: Profile;
  credentials: Credentials;
}
