import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import {
  completeSessionAtom,
  incrementCounterAtom,
  startTaskAtom,
} from '../../../atoms/sessionActions';
import { DarkThemeScope } from '../../../components/DarkThemeScope';
import { TaskView } from '../../../components/task/TaskView';
import { useBackButton } from '../../../hooks/useBackButton';
import { useReportError } from '../../../hooks/useReportError';
import { useServices } from '../../../hooks/useServices';
import type { OpenSession } from '../../../models/Session';
import { RingingScreen } from '../screens/RingingScreen';

interface ActiveSessionProps {
  session: OpenSession;
}

function ignoreBackPress(): void {}

export function ActiveSession({ session }: ActiveSessionProps): ReactElement {
  const { KeepAwake } = useServices();
  const startTask = useSetAtom(startTaskAtom);
  const incrementCounter = useSetAtom(incrementCounterAtom);
  const completeSession = useSetAtom(completeSessionAtom);
  const reportError = useReportError();
  useBackButton(ignoreBackPress);

  return (
    <DarkThemeScope>
      <KeepAwake />
      {session.state === 'inTask' ? (
        <TaskView
          task={session.task}
          jumpsCounted={session.jumpsCounted}
          onCount={counter => {
            incrementCounter(session.id, counter).catch(reportError);
          }}
          onComplete={() => {
            completeSession(session.id).catch(reportError);
          }}
        />
      ) : (
        <RingingScreen
          session={session}
          onStart={() => {
            startTask(session.id).catch(reportError);
          }}
        />
      )}
    </DarkThemeScope>
  );
}
