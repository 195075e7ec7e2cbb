import * as z from 'zod/mini';

import { codeSetSchema } from './CodeSet';
import { photoRefSchema } from './PhotoRef';

export const TASK_TYPES = ['jump', 'photo', 'code'] as const;
export const DIFFICULTIES = ['forgiving', 'balanced', 'strict'] as const;
export const MIN_JUMP_GOAL = 5;
export const MAX_JUMP_GOAL = 50;

export const jumpGoalSchema = z
  .int()
  .check(z.minimum(MIN_JUMP_GOAL), z.maximum(MAX_JUMP_GOAL));

export const taskSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('jump'),
    jumpGoal: jumpGoalSchema,
    difficulty: z.enum(DIFFICULTIES),
  }),
  z.object({ type: z.literal('photo'), photo: photoRefSchema }),
  z.object({ type: z.literal('code'), codeSet: codeSetSchema }),
]);

export type TaskType = (typeof TASK_TYPES)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];

/** Everything that is needed to stop an alarm, with no reference to other records. */
export type Task<Type extends TaskType = TaskType> = Extract<
  z.infer<typeof taskSchema>,
  { type: Type }
>;

export const DEFAULT_JUMP_TASK: Task<'jump'> = {
  type: 'jump',
  jumpGoal: 10,
  difficulty: 'balanced',
};
