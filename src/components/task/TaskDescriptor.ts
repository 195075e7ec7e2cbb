import { type ComponentType, createContext, use } from 'react';

import type { SessionCounter } from '../../models/Session';
import type { Task, TaskType } from '../../models/Task';
import type { IconName } from '../AppIcon';
import type { ComponentAction } from '../ComponentAction';

export interface TaskProps<Type extends TaskType = TaskType> {
  task: Task<Type>;
  jumpsCounted: number;
  /** Reports a counted jump, a rejected motion, or a photo or scan attempt. */
  onCount: (counter: SessionCounter) => void;
  onComplete: () => void;
  /** A way out, which only a practice run has. */
  exitAction?: ComponentAction;
}

export interface TaskDescriptor<Type extends TaskType> {
  icon: IconName;
  /** Fills the screen. Its name and prompt are the translations under `tasks.<type>`. */
  Component: ComponentType<TaskProps<Type>>;
}

export type TaskDescriptors = { [Type in TaskType]: TaskDescriptor<Type> };

/** Lets a feature show any task without importing the feature that owns it. */
export const TaskDescriptorsContext = createContext<TaskDescriptors | null>(
  null,
);

export function useTaskDescriptors(): TaskDescriptors {
  const descriptors = use(TaskDescriptorsContext);
  if (descriptors === null) {
    throw new Error(
      'useTaskDescriptors requires a TaskDescriptorsContext provider',
    );
  }
  return descriptors;
}
