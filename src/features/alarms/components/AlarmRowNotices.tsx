import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComponentAction } from '../../../components/ComponentAction';
import type { AlarmRowActions } from '../hooks/useAlarmRowActions';
import type { AlarmRowModel } from '../services/alarmRowModel';
import { RowNotice } from './RowNotice';

interface AlarmRowNoticesProps {
  model: AlarmRowModel;
  actions: AlarmRowActions;
}

/** Says why an alarm will not ring at its next occurrence. */
export function AlarmRowNotices({
  model: { id, hasSkippedOccurrence, nextDateText, statusKind },
  actions,
}: AlarmRowNoticesProps): ReactElement {
  const { t } = useTranslation();
  const proActions: ComponentAction[] = [
    { label: t('alarms.upgrade'), onPress: actions.openPaywall },
    {
      label: t('alarms.switchToJumps'),
      onPress: () => actions.switchToJumps(id),
    },
  ];

  return (
    <>
      {hasSkippedOccurrence && (
        <RowNotice
          icon="debug-step-over"
          message={
            statusKind === 'scheduled'
              ? t('alarms.ringsAgain', { date: nextDateText })
              : t('alarms.skipConfirmation')
          }
          actions={[
            { label: t('common.undo'), onPress: () => actions.undoSkip(id) },
          ]}
        />
      )}
      {statusKind === 'locked' && (
        <RowNotice
          icon="lock-outline"
          message={t('alarms.locked')}
          actions={proActions}
        />
      )}
      {statusKind === 'proEnding' && (
        <RowNotice
          isError
          icon="alert-outline"
          message={t('alarms.proEnding')}
          actions={proActions}
        />
      )}
      {statusKind === 'notScheduled' && (
        <RowNotice
          isError
          icon="alert-outline"
          message={t('alarms.notScheduled')}
        />
      )}
    </>
  );
}
