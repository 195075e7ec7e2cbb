import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '../../../components/NoticeBanner';
import { hasErrorCode } from '../../../core/api/ApiError';
import { useReportError } from '../../../hooks/useReportError';
import { useProfileQuery } from '../hooks/useProfileQuery';
import { formatAccountError } from '../services/formatAccountError';

interface CachedProfileNoticeProps {
  token: string;
}

/** Refreshes the profile when it mounts, and appears if that fails. */
export function CachedProfileNotice({
  token,
}: CachedProfileNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { error, refetch } = useProfileQuery(token);
  const reportError = useReportError();

  if (error === null || hasErrorCode(error, 'unauthorized')) {
    return null;
  }
  return (
    <NoticeBanner
      icon="cloud-off-outline"
      title={t('account.profile.cachedTitle')}
      body={formatAccountError(error, t)}
      action={{
        label: t('account.profile.refresh'),
        onPress: () => {
          refetch().catch(reportError);
        },
      }}
    />
  );
}
