import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  isAppFailure,
  type ReadinessProblem,
} from '../core/readiness/ReadinessCheck';
import { useReadinessFix } from '../hooks/useReadinessFix';
import type { IconName } from './AppIcon';
import type { ComponentAction } from './ComponentAction';
import { NoticeBanner } from './NoticeBanner';

const ICONS_BY_PROBLEM: Record<ReadinessProblem, IconName> = {
  schedulingFailed: 'alarm-off',
  storageFailed: 'content-save-alert-outline',
  notificationsDenied: 'bell-off-outline',
  notificationsRequestable: 'bell-off-outline',
  systemAlarmDenied: 'alarm-off',
  systemAlarmRequestable: 'alarm-off',
  systemAlarmDisabled: 'alarm-off',
  systemAlarmUnsupported: 'bell-ring-outline',
  mutedByDoNotDisturb: 'minus-circle-outline',
  batteryRestricted: 'battery-alert-variant-outline',
  fullScreenDenied: 'cellphone-lock',
  powerSaveMode: 'battery-low',
  volumeLow: 'volume-off',
  cameraUnavailable: 'camera-off-outline',
  cameraDenied: 'camera-off-outline',
  cameraRequestable: 'camera-off-outline',
  motionSensorUnavailable: 'motion-sensor-off',
};

interface ReadinessBannerProps {
  problem: ReadinessProblem;
  secondaryAction?: ComponentAction;
}

export function ReadinessBanner({
  problem,
  secondaryAction,
}: ReadinessBannerProps): ReactElement {
  const { t } = useTranslation();
  const fixAction = useReadinessFix(problem);
  const isBatterySaver =
    problem === 'powerSaveMode' && Platform.OS === 'android';

  return (
    <NoticeBanner
      icon={ICONS_BY_PROBLEM[problem]}
      title={t(
        isBatterySaver
          ? 'readiness.problems.powerSaveMode.androidTitle'
          : `readiness.problems.${problem}.title`,
      )}
      body={t(`readiness.problems.${problem}.body`)}
      tone={isAppFailure(problem) ? 'error' : 'warning'}
      action={fixAction}
      secondaryAction={secondaryAction}
    />
  );
}
