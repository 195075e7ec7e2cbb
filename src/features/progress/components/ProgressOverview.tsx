import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../components/PillButton';
import type { Session } from '../../../models/Session';
import { useProgressSummary } from '../hooks/useProgressSummary';
import { MonthCard } from './MonthCard';
import { ProgressLayout } from './ProgressLayout';
import { RecentMornings } from './RecentMornings';
import { ShareView } from './ShareView';
import { StreakCard } from './StreakCard';
import { WeekCard } from './WeekCard';

interface ProgressOverviewProps {
  history: Session[];
}

export function ProgressOverview({
  history,
}: ProgressOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useProgressSummary(history);
  const [isSharing, setIsSharing] = useState(false);

  // An unfocused tab stays mounted, and its ShareView would still handle the back button.
  useEffect(
    () => navigation.addListener('blur', () => setIsSharing(false)),
    [navigation],
  );

  if (isSharing) {
    return <ShareView summary={summary} onClose={() => setIsSharing(false)} />;
  }
  return (
    <ProgressLayout>
      <StreakCard streaks={summary.streaks} />
      <WeekCard week={summary.week} />
      <MonthCard month={summary.month} today={summary.today} />
      <PillButton
        icon="share-variant"
        label={t('progress.share.action')}
        onPress={() => setIsSharing(true)}
      />
      <RecentMornings sessions={summary.recentSessions} today={summary.today} />
    </ProgressLayout>
  );
}
