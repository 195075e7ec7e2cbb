import * as z from 'zod/mini';

export const FEATURE_VECTOR_LENGTH = 256;
export const MAX_HINT_LENGTH = 80;

export const photoRefSchema = z.object({
  id: z.string(),
  /** Relative to the photo directory, because iOS moves the app's container on update. */
  fileUri: z.string(),
  featureVector: z.array(z.number()).check(z.length(FEATURE_VECTOR_LENGTH)),
  modelVersion: z.int(),
  hint: z.nullable(z.string()),
  createdAt: z.iso.datetime(),
});

export type PhotoRef = z.infer<typeof photoRefSchema>;
