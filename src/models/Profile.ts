import * as z from 'zod/mini';

export const profileSchema = z.object({
  userId: z.string(),
  email: z.optional(z.string()),
  displayName: z.optional(z.string()),
  provider: z.enum(['apple', 'google', 'email']),
});

export type Profile = z.infer<typeof profileSchema>;
