import * as z from 'zod/mini';

import { sessionSchema } from './Session';

/** Events that the alarm list reports until the user dismisses them. */
export const noticesSchema = z.object({
  missedSession: z.nullable(sessionSchema),
  hasQuarantinedData: z.boolean(),
  /** How many quarantined values have been reported, so that each is reported once. */
  quarantinedCount: z.int(),
});

export type Notices = z.infer<typeof noticesSchema>;

export const EMPTY_NOTICES: Notices = {
  missedSession: null,
  hasQuarantinedData: false,
  quarantinedCount: 0,
};
