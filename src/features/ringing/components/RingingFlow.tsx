import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { completedSessionAtom } from '../../../atoms/sessionActions';
import { activeSessionAtom } from '../../../atoms/stateAtoms';
import { SuccessScreen } from '../screens/SuccessScreen';
import { ActiveSession } from './ActiveSession';

export function RingingFlow(): ReactElement | null {
  const activeSession = useAtomValue(activeSessionAtom);
  const completedSession = useAtomValue(completedSessionAtom);

  if (activeSession) {
    // The key resets the task's state for each queued alarm.
    return <ActiveSession key={activeSession.id} session={activeSession} />;
  }
  return completedSession && <SuccessScreen session={completedSession} />;
}
