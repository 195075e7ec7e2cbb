import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readinessProblemsAtom } from '../../../atoms/readinessAtoms';
import { updateNoticesAtom } from '../../../atoms/settingsActions';
import { noticesAtom } from '../../../atoms/stateAtoms';
import type { ComponentAction } from '../../../components/ComponentAction';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ReadinessBanner } from '../../../components/ReadinessBanner';
import { isAppFailure } from '../../../core/readiness/ReadinessCheck';
import { useReportError } from '../../../hooks/useReportError';
import type { Notices } from '../../../models/Notices';
import { MissedAlarmBanner } from './MissedAlarmBanner';

/**
 * Shows one banner: a failure, else a dismissible notice, else a warning. A
 * warning can be permanent, so it must not outrank the notices.
 */
export function AlarmListBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problems = useAtomValue(readinessProblemsAtom);
  const { hasQuarantinedData, missedSession } = useAtomValue(noticesAtom);
  const updateNotices = useSetAtom(updateNoticesAtom);
  const reportError = useReportError();
  const hasFailure = problems.some(isAppFailure);

  function createDismissAction(changes: Partial<Notices>): ComponentAction {
    return {
      label: t('common.dismiss'),
      onPress: () => {
        updateNotices(changes).catch(reportError);
      },
    };
  }

  if (hasQuarantinedData && !hasFailure) {
    return (
      <NoticeBanner
        tone="error"
        icon="file-alert-outline"
        title={t('alarms.banners.unreadableTitle')}
        body={t('alarms.banners.unreadableBody')}
        action={createDismissAction({ hasQuarantinedData: false })}
      />
    );
  }
  if (missedSession && !hasFailure) {
    return (
      <MissedAlarmBanner
        session={missedSession}
        dismissAction={createDismissAction({ missedSession: null })}
      />
    );
  }
  if (problems.length === 0) {
    return null;
  }

  const seeAllAction: ComponentAction = {
    label: t('alarms.banners.seeAll', { problemCount: problems.length }),
    onPress: () => navigation.navigate('Readiness'),
  };
  return (
    <ReadinessBanner
      problem={problems[0]}
      secondaryAction={problems.length > 1 ? seeAllAction : undefined}
    />
  );
}
