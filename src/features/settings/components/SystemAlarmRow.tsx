import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deviceStatusAtom,
  isSystemAlarmActiveAtom,
} from '../../../atoms/deviceStatusAtoms';
import { requestSystemAlarmAtom } from '../../../atoms/permissionActions';
import { updateSettingsAtom } from '../../../atoms/settingsActions';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useReportError } from '../../../hooks/useReportError';
import { useServices } from '../../../hooks/useServices';
import { ToggleRow } from './ToggleRow';

/** The switch shows on only while the OS also authorizes the system alarm. */
export function SystemAlarmRow(): ReactElement | null {
  const { t } = useTranslation();
  const { systemAlarm } = useServices();
  const reportError = useReportError();
  const updateSettings = useSetAtom(updateSettingsAtom);
  const requestSystemAlarm = useSetAtom(requestSystemAlarmAtom);
  const { authorization } = useAtomValue(deviceStatusAtom).systemAlarm;
  const isActive = useAtomValue(isSystemAlarmActiveAtom);
  const [hasRequested, setHasRequested] = useState(false);

  async function setEnabled(systemAlarmsEnabled: boolean): Promise<void> {
    await updateSettings({ systemAlarmsEnabled });
    if (systemAlarmsEnabled) {
      await requestSystemAlarm();
      setHasRequested(true);
    }
  }

  function openAuthorizationSettings(): void {
    setHasRequested(false);
    systemAlarm.openSettings('authorization').catch(reportError);
  }

  if (authorization === 'unsupported') {
    return null;
  }
  return (
    <>
      <ToggleRow
        icon="alarm"
        title={t('settings.alarms.systemAlarm')}
        description={t('settings.alarms.systemAlarmBody')}
        value={isActive}
        onValueChange={setEnabled}
      />
      <ConfirmDialog
        visible={hasRequested && authorization === 'denied'}
        title={t('settings.alarms.deniedTitle')}
        body={t('settings.alarms.deniedBody')}
        confirmLabel={t('common.openSettings')}
        cancelLabel={t('common.cancel')}
        onConfirm={openAuthorizationSettings}
        onCancel={() => setHasRequested(false)}
      />
    </>
  );
}
