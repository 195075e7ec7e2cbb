import * as z from 'zod/mini';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  source: z.enum(['monthly', 'yearly', 'lifetime', 'localTrial', 'none']),
  /** End of the current period. Once `pro` is false, the instant at which Pro ended. */
  expiresAt: z.nullable(z.iso.datetime()),
  /** A renewing subscription outlasts `expiresAt` until the store reports its end. */
  willRenew: z.boolean(),
  lifetimeTrialStartedAt: z.nullable(z.iso.datetime()),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  source: 'none',
  expiresAt: null,
  willRenew: false,
  lifetimeTrialStartedAt: null,
};
