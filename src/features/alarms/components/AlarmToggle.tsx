import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { useReportError } from '../../../hooks/useReportError';
import type { AlarmRowActions } from '../hooks/useAlarmRowActions';
import type { AlarmRowModel } from '../services/alarmRowModel';

interface AlarmToggleProps {
  model: AlarmRowModel;
  actions: AlarmRowActions;
  disabled: boolean;
}

/** Shows the requested value at once, and the stored value after the latest request settles. */
export function AlarmToggle({
  model,
  actions,
  disabled,
}: AlarmToggleProps): ReactElement {
  const { t } = useTranslation();
  const reportError = useReportError();
  const [pendingRequest, setPendingRequest] = useState<{
    isEnabled: boolean;
  } | null>(null);

  function handleValueChange(isEnabled: boolean): void {
    if (model.statusKind === 'locked') {
      actions.openPaywall();
      return;
    }
    const request = { isEnabled };
    setPendingRequest(request);
    actions
      .setEnabled(model.id, isEnabled)
      .finally(() =>
        setPendingRequest(latest => (latest === request ? null : latest)),
      )
      .catch(reportError);
  }

  return (
    <ToggleSwitch
      label={t('alarms.toggleLabel', { name: model.name })}
      value={pendingRequest?.isEnabled ?? model.isEnabled}
      disabled={disabled}
      onValueChange={handleValueChange}
    />
  );
}
