import * as z from 'zod/mini';

import { profileSchema } from '../../models/Profile';
import { ApiError } from './ApiError';

export const emailCodeResponseSchema = z.object({
  expiresInSeconds: z.int(),
  resendAfterSeconds: z.int(),
});

export const nonceResponseSchema = z.object({
  nonce: z.string(),
  clientId: z.string(),
});

export const tokenResponseSchema = z.object({
  id_token: z.string(),
  refresh_token: z.optional(z.string()),
});

export const signInResponseSchema = z.object({
  token: z.string(),
  profile: profileSchema,
});

export function parseResponse<Body>(
  schema: z.ZodMiniType<Body>,
  response: { data: unknown },
): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw new ApiError('unexpected_response');
  }
  return result.data;
}
