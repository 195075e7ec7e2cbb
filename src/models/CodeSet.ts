import * as z from 'zod/mini';

export const codeSetSchema = z.object({
  id: z.string(),
  primaryPayload: z.string().check(z.minLength(1)),
  primaryFormat: z.string(),
  backupPayload: z.nullable(z.string()),
  backupFormat: z.nullable(z.string()),
  /** Whether the app generated the primary code. */
  generated: z.boolean(),
  backupGenerated: z.boolean(),
});

export type CodeSet = z.infer<typeof codeSetSchema>;
