import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { reconcileAlarmsAtom } from '../atoms/engine/reconcileAlarmsAtom';
import {
  requestPermissionAtom,
  requestSystemAlarmAtom,
} from '../atoms/permissionActions';
import { checkMotionSensorAtom } from '../atoms/readinessAtoms';
import { updateSettingsAtom } from '../atoms/settingsActions';
import type { ComponentAction } from '../components/ComponentAction';
import type { PermissionName } from '../core/platform/Permissions';
import type { SystemSettingsPage } from '../core/platform/SystemAlarm';
import type { ReadinessProblem } from '../core/readiness/ReadinessCheck';
import { useReportError } from './useReportError';
import { useServices } from './useServices';

/** Returns the button that fixes `problem`. */
export function useReadinessFix(problem: ReadinessProblem): ComponentAction {
  const { t } = useTranslation();
  const { permissions, systemAlarm } = useServices();
  const navigation = useNavigation();
  const reportError = useReportError();
  const store = useStore();

  function createFix(
    label: string,
    applyFix: () => Promise<unknown>,
  ): ComponentAction {
    return {
      label,
      onPress: () => {
        applyFix().catch(reportError);
      },
    };
  }

  function createPromptFix(name: PermissionName): ComponentAction {
    return createFix(t('readiness.fixes.allow'), () =>
      store.set(requestPermissionAtom, name),
    );
  }

  function createPermissionFix(name: PermissionName): ComponentAction {
    return createFix(t('common.openSettings'), () =>
      permissions.openSettings(name),
    );
  }

  function createSettingsFix(page: SystemSettingsPage): ComponentAction {
    return createFix(t('common.openSettings'), () =>
      systemAlarm.openSettings(page),
    );
  }

  const retryFix = createFix(t('common.retry'), () =>
    store.set(reconcileAlarmsAtom),
  );
  const fixes: Record<ReadinessProblem, ComponentAction> = {
    schedulingFailed: retryFix,
    storageFailed: retryFix,
    notificationsDenied: createPermissionFix('notifications'),
    notificationsRequestable: createPromptFix('notifications'),
    systemAlarmDenied: createSettingsFix('authorization'),
    systemAlarmRequestable: createFix(t('readiness.fixes.allow'), () =>
      store.set(requestSystemAlarmAtom),
    ),
    systemAlarmDisabled: createFix(t('readiness.fixes.turnOn'), () =>
      store.set(updateSettingsAtom, { systemAlarmsEnabled: true }),
    ),
    systemAlarmUnsupported: {
      label: t('readiness.fixes.learnMore'),
      onPress: () => navigation.navigate('SafetyNotice'),
    },
    mutedByDoNotDisturb: createSettingsFix('doNotDisturb'),
    batteryRestricted: createSettingsFix('battery'),
    fullScreenDenied: createSettingsFix('fullScreenIntent'),
    powerSaveMode: createSettingsFix('powerSave'),
    volumeLow: createSettingsFix('volume'),
    cameraUnavailable: createPermissionFix('camera'),
    cameraDenied: createPermissionFix('camera'),
    cameraRequestable: createPromptFix('camera'),
    motionSensorUnavailable: createFix(t('common.retry'), () =>
      store.set(checkMotionSensorAtom),
    ),
  };
  return fixes[problem];
}
