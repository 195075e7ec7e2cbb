import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { refreshDeviceStatusAtom } from '../../atoms/deviceStatusAtoms';
import { requestPermissionAtom } from '../../atoms/permissionActions';
import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import type { ComponentAction } from '../ComponentAction';
import type { CameraProblem } from './useCameraState';

export function useRecoveryAction(
  problem: CameraProblem,
  onRetry: () => void,
): ComponentAction {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const requestPermission = useSetAtom(requestPermissionAtom);
  const refreshDeviceStatus = useSetAtom(refreshDeviceStatusAtom);
  const reportError = useReportError();

  function createAction(
    label: string,
    recover: () => Promise<unknown>,
  ): ComponentAction {
    return {
      label,
      onPress: () => {
        recover().catch(reportError);
      },
    };
  }

  switch (problem) {
    case 'requestable':
      return createAction(t('camera.continue'), () =>
        requestPermission('camera'),
      );
    case 'denied':
      return createAction(t('common.openSettings'), () =>
        permissions.openSettings('camera'),
      );
    case 'unavailable':
    case 'failed':
      return createAction(t('common.retry'), () =>
        refreshDeviceStatus().then(onRetry),
      );
  }
}
