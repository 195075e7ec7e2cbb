import type { ComponentType, ReactElement } from 'react';

import type { TaskType } from '../../models/Task';
import { DarkThemeScope } from '../DarkThemeScope';
import { type TaskProps, useTaskDescriptors } from './TaskDescriptor';

export function TaskView<Type extends TaskType>(
  props: TaskProps<Type>,
): ReactElement {
  const taskType: Type = props.task.type;
  const Component: ComponentType<TaskProps<Type>> =
    useTaskDescriptors()[taskType].Component;

  return (
    <DarkThemeScope>
      <Component {...props} />
    </DarkThemeScope>
  );
}
