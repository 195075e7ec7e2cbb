import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  requestPermissionAtom,
  requestSystemAlarmAtom,
} from '../../../../atoms/permissionActions';
import type { IconName } from '../../../../components/AppIcon';
import { PillButton } from '../../../../components/PillButton';
import { useReportError } from '../../../../hooks/useReportError';
import type { StepProps } from '../../hooks/useOnboardingSteps';
import type { AlarmPermission } from '../../hooks/useRequestablePermissions';
import { ExplanationRow } from '../ExplanationRow';
import { NotificationIllustration } from '../illustrations/NotificationIllustration';
import { StepLayout } from '../StepLayout';

const PERMISSION_ICONS: Record<AlarmPermission, IconName> = {
  notifications: 'bell-ring-outline',
  systemAlarm: 'alarm',
};

interface PermissionsStepProps extends StepProps {
  permissions: AlarmPermission[];
}

export function PermissionsStep({
  controls,
  permissions,
}: PermissionsStepProps): ReactElement {
  const { t } = useTranslation();
  const requestPermission = useSetAtom(requestPermissionAtom);
  const requestSystemAlarm = useSetAtom(requestSystemAlarmAtom);
  const reportError = useReportError();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestPermissions(): Promise<void> {
    if (permissions.includes('notifications')) {
      await requestPermission('notifications');
    }
    if (permissions.includes('systemAlarm')) {
      await requestSystemAlarm();
    }
  }

  // The alarm list reports a permission that is still missing, so every outcome continues.
  function handleContinue(): void {
    setIsRequesting(true);
    requestPermissions().catch(reportError).finally(controls.showNextStep);
  }

  return (
    <StepLayout
      controls={controls}
      scene={{ sky: 'night', sunAltitudeRatio: -0.08, sunRadiusRatio: 0.144 }}
      illustration={<NotificationIllustration />}
      title={t('onboarding.permissions.title')}
      body={t('onboarding.permissions.body')}
      footer={
        <PillButton
          variant="accent"
          label={t('onboarding.permissions.continue')}
          loading={isRequesting}
          onPress={handleContinue}
        />
      }
    >
      {permissions.map(permission => (
        <ExplanationRow
          key={permission}
          icon={PERMISSION_ICONS[permission]}
          title={t(`onboarding.permissions.${permission}.title`)}
          body={t(`onboarding.permissions.${permission}.body`)}
        />
      ))}
    </StepLayout>
  );
}
