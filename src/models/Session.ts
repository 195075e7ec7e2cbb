import * as z from 'zod/mini';

import { SOUND_IDS } from './Sound';
import { TASK_TYPES, taskSchema } from './Task';

export const sessionSchema = z.object({
  /** The occurrence ID, so that one occurrence cannot have two sessions. */
  id: z.string(),
  alarmId: z.string(),
  label: z.string(),
  taskType: z.enum(TASK_TYPES),
  /** The scheduled instant, however late the app opened. */
  firedAt: z.iso.datetime(),
  /** Date and UTC offset where the alarm fired. Later travel changes neither. */
  localDate: z.iso.date(),
  utcOffset: z.string().check(z.regex(/^[+-]\d\d:\d\d$/)),
  startedAt: z.nullable(z.iso.datetime()),
  completedAt: z.nullable(z.iso.datetime()),
  state: z.enum(['ringing', 'inTask', 'completed', 'abandoned']),
  jumpsCounted: z.int(),
  rejectedMotions: z.int(),
  attempts: z.int(),
});

/** An open session has its own copy of the task, so no later edit can ease it. */
export const openSessionSchema = z.extend(sessionSchema, {
  task: taskSchema,
  soundId: z.enum(SOUND_IDS),
  isTest: z.boolean(),
});

export const closedOccurrenceSchema = z.pick(sessionSchema, {
  id: true,
  firedAt: true,
});

export type Session = z.infer<typeof sessionSchema>;
export type OpenSession = z.infer<typeof openSessionSchema>;
export type ClosedOccurrence = z.infer<typeof closedOccurrenceSchema>;
export type SessionCounter = 'jumpsCounted' | 'rejectedMotions' | 'attempts';
