import { TZDate } from '@date-fns/tz';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { uses24HourClockAtom } from '../../../atoms/deviceStatusAtoms';
import type { ComponentAction } from '../../../components/ComponentAction';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { formatTime } from '../../../core/time/formatting';
import { getLocalTime } from '../../../core/time/wallClock';
import type { Session } from '../../../models/Session';

interface MissedAlarmBannerProps {
  session: Session;
  dismissAction: ComponentAction;
}

export function MissedAlarmBanner({
  session,
  dismissAction,
}: MissedAlarmBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const firedAt = new TZDate(session.firedAt, session.utcOffset);

  return (
    <NoticeBanner
      icon="clock-alert-outline"
      title={t('alarms.banners.missedTitle')}
      body={t('alarms.banners.missedBody', {
        time: formatTime(getLocalTime(firedAt), uses24HourClock),
        date: format(firedAt, t('alarms.dateFormats.missed')),
      })}
      action={{
        label: t('alarms.banners.checkPhone'),
        onPress: () => navigation.navigate('Readiness'),
      }}
      secondaryAction={dismissAction}
    />
  );
}
