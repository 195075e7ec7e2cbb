import * as z from 'zod/mini';

import { SOUND_IDS } from './Sound';
import { DIFFICULTIES, jumpGoalSchema, TASK_TYPES } from './Task';

export const MAX_LABEL_LENGTH = 40;

export const alarmSchema = z.object({
  id: z.string(),
  /** Wall-clock time, HH:mm. */
  time: z.iso.time({ precision: z.TimePrecision.Minute }),
  label: z.string(),
  /** 0 is Sunday. An empty list rings once. */
  repeatDays: z.array(z.int().check(z.minimum(0), z.maximum(6))),
  enabled: z.boolean(),
  soundId: z.enum(SOUND_IDS),
  taskType: z.enum(TASK_TYPES),
  jumpGoal: jumpGoalSchema,
  difficulty: z.enum(DIFFICULTIES),
  photoId: z.nullable(z.string()),
  codeSetId: z.nullable(z.string()),
  /** What the OS accepted at the last reconcile. */
  systemAlarmId: z.nullable(z.string()),
  notificationIds: z.array(z.string()),
  createdAt: z.iso.datetime(),
  /**
   * Only occurrences after this local date-time ring. Saving and enabling set
   * it, and it advances past each occurrence that has become a session.
   */
  armedAfter: z.iso.datetime({ offset: true }),
  /** Local date of the occurrence that the user skipped. */
  excludedDate: z.nullable(z.iso.date()),
});

export type Alarm = z.infer<typeof alarmSchema>;
