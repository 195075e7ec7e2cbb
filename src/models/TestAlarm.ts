import * as z from 'zod/mini';

import { SOUND_IDS } from './Sound';
import { taskSchema } from './Task';

/** A draft that rings once at an exact instant and leaves no history. */
export const testAlarmSchema = z.object({
  id: z.string(),
  firesAt: z.iso.datetime(),
  label: z.string(),
  soundId: z.enum(SOUND_IDS),
  task: taskSchema,
});

export type TestAlarm = z.infer<typeof testAlarmSchema>;
