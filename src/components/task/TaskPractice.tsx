import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { SessionCounter } from '../../models/Session';
import type { Task } from '../../models/Task';
import type { ComponentAction } from '../ComponentAction';
import { HeadlineMessage } from '../HeadlineMessage';
import { type HorizonScene, HorizonScreen } from '../HorizonScreen';
import { LightThemeScope } from '../LightThemeScope';
import { PillButton } from '../PillButton';
import { TaskView } from './TaskView';

const SUCCESS_SCENE: HorizonScene = {
  sky: 'day',
  sunAltitudeRatio: 0.44,
  sunRadiusRatio: 0.164,
  hasMotionLines: true,
};

interface TaskPracticeProps {
  task: Task;
  exitAction: ComponentAction;
  success: { title: string; body: string; action: ComponentAction };
}

/** Runs a real task with no sound and no session, then shows `success`. */
export function TaskPractice({
  task,
  exitAction,
  success,
}: TaskPracticeProps): ReactElement {
  const { KeepAwake } = useServices();
  const [jumpsCounted, setJumpsCounted] = useState(0);
  const [isComplete, setIsComplete] = useState(false);

  function handleCount(counter: SessionCounter): void {
    if (counter === 'jumpsCounted') {
      setJumpsCounted(count => count + 1);
    }
  }

  if (isComplete) {
    return (
      <LightThemeScope>
        <HorizonScreen
          scene={SUCCESS_SCENE}
          groundContent={
            <HeadlineMessage title={success.title} body={success.body} />
          }
          footer={<PillButton variant="accent" {...success.action} />}
        />
      </LightThemeScope>
    );
  }
  return (
    <>
      <KeepAwake />
      <TaskView
        task={task}
        jumpsCounted={jumpsCounted}
        onCount={handleCount}
        onComplete={() => setIsComplete(true)}
        exitAction={exitAction}
      />
    </>
  );
}
