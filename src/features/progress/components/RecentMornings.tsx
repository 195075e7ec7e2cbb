import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { uses24HourClockAtom } from '../../../atoms/deviceStatusAtoms';
import { SectionCard } from '../../../components/SectionCard';
import type { Session } from '../../../models/Session';
import { RecentMorningRow } from './RecentMorningRow';

interface RecentMorningsProps {
  sessions: Session[];
  today: string;
}

export function RecentMornings({
  sessions,
  today,
}: RecentMorningsProps): ReactElement {
  const { t } = useTranslation();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);

  return (
    <SectionCard title={t('progress.recent.title')} variant="rows">
      <View role="list">
        {sessions.map(session => (
          <RecentMorningRow
            key={session.id}
            session={session}
            today={today}
            uses24HourClock={uses24HourClock}
          />
        ))}
      </View>
    </SectionCard>
  );
}
