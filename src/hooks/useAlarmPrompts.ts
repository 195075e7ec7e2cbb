import { useStore } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { requestAlarmPermissionsAtom } from '../atoms/armingActions';
import { uses24HourClockAtom } from '../atoms/deviceStatusAtoms';
import { alarmsAtom } from '../atoms/stateAtoms';
import { formatTime } from '../core/time/formatting';
import type { RequestConfirmation } from './useConfirmation';

interface AlarmPrompts {
  /** Precedes enabling, saving or testing an alarm. With notifications denied, it asks whether to continue. */
  confirmArming: () => Promise<boolean>;
  confirmDeletion: (alarmId: string) => Promise<boolean>;
}

/** The prompts that the alarm list and the editor share. The result is referentially stable. */
export function useAlarmPrompts(
  requestConfirmation: RequestConfirmation,
): AlarmPrompts {
  const { t } = useTranslation();
  const store = useStore();

  return useMemo<AlarmPrompts>(
    () => ({
      confirmArming: async () =>
        (await store.set(requestAlarmPermissionsAtom)) ||
        requestConfirmation({
          title: t('alarms.notificationDialog.title'),
          body: t('alarms.notificationDialog.body'),
          confirmLabel: t('alarms.notificationDialog.confirm'),
          cancelLabel: t('common.cancel'),
        }),
      confirmDeletion: alarmId => {
        const alarm = store.get(alarmsAtom).find(({ id }) => id === alarmId);
        return requestConfirmation({
          title: t('alarms.deleteDialog.title'),
          body:
            alarm &&
            t('alarms.deleteDialog.body', {
              time: formatTime(alarm.time, store.get(uses24HourClockAtom)),
            }),
          confirmLabel: t('common.delete'),
          cancelLabel: t('common.cancel'),
          destructive: true,
        });
      },
    }),
    [requestConfirmation, store, t],
  );
}
