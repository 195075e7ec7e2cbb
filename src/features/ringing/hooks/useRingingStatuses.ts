import { atom, useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { uses24HourClockAtom } from '../../../atoms/deviceStatusAtoms';
import { completedSessionAtom } from '../../../atoms/sessionActions';
import { nowAtom, storedStateAtom } from '../../../atoms/stateAtoms';
import type { IconName } from '../../../components/AppIcon';
import { formatTime } from '../../../core/time/formatting';
import { getLocalTime } from '../../../core/time/wallClock';
import type { OpenSession } from '../../../models/Session';

const waitingCountAtom = atom(
  get => get(storedStateAtom).openSessions.length - 1,
);

interface RingingStatus {
  icon: IconName;
  label: string;
}

/** What is unusual about this alarm: a test, a late start or a queue. */
export function useRingingStatuses(session: OpenSession): RingingStatus[] {
  const { t } = useTranslation();
  const now = useAtomValue(nowAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const waitingCount = useAtomValue(waitingCountAtom);
  const previousCompletedAt = useAtomValue(completedSessionAtom)?.completedAt;
  const firedAt = new Date(session.firedAt);
  const time = formatTime(getLocalTime(firedAt), uses24HourClock);
  const statuses: RingingStatus[] = [];

  if (session.isTest) {
    statuses.push({ icon: 'alarm-check', label: t('ringing.testAlarm') });
  }
  if (previousCompletedAt && new Date(previousCompletedAt) >= firedAt) {
    statuses.push({
      icon: 'check-circle-outline',
      label: t('ringing.nextInQueue', { time }),
    });
  } else if (getLocalTime(now) !== getLocalTime(firedAt)) {
    statuses.push({
      icon: 'bell-ring-outline',
      label: t('ringing.ringingSince', { time }),
    });
  }
  if (waitingCount > 0) {
    statuses.push({
      icon: 'alarm-multiple',
      label: t('ringing.waiting', { count: waitingCount }),
    });
  }
  return statuses;
}
