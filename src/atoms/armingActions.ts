import { atom } from 'jotai';

import { i18n } from '../core/i18n/i18n';
import { getAlarmStatus } from '../core/readiness/alarmStatus';
import { formatCountdown } from '../core/time/formatting';
import { switchToJumpsAtom } from './alarmActions';
import { deviceStatusAtom } from './deviceStatusAtoms';
import {
  requestPermissionAtom,
  requestSystemAlarmAtom,
} from './permissionActions';
import { alarmStatusContextAtom } from './readinessAtoms';
import { servicesAtom } from './servicesAtom';
import { reportErrorAtom, snackbarAtom } from './snackbarAtoms';
import { alarmsAtom, settingsAtom } from './stateAtoms';

/** Shows the system prompts that are still unanswered. Resolves to whether notifications are allowed. */
export const requestAlarmPermissionsAtom = atom(
  null,
  async (get, set): Promise<boolean> => {
    const { permissions, systemAlarm } = get(deviceStatusAtom);
    const notificationStatus =
      permissions.notifications === 'requestable'
        ? await set(requestPermissionAtom, 'notifications')
        : permissions.notifications;
    if (
      get(settingsAtom).systemAlarmsEnabled &&
      systemAlarm.authorization === 'notDetermined'
    ) {
      // Notifications can still deliver the alarm, and the list warns of the fallback.
      await set(requestSystemAlarmAtom).catch(error =>
        get(servicesAtom).logger.logError(
          'Failed to request the system alarm authorization',
          error,
        ),
      );
    }
    return notificationStatus === 'granted';
  },
);

/** Tells the user when an alarm that they just changed will ring, or why it will not. */
export const announceAlarmStatusAtom = atom(
  null,
  (get, set, alarmId: string): void => {
    const alarm = get(alarmsAtom).find(({ id }) => id === alarmId);
    const context = get(alarmStatusContextAtom);
    const status = alarm && getAlarmStatus(alarm, context);

    function switchToJumps(): void {
      set(convertToJumpAlarmAtom, alarmId).catch(error =>
        set(reportErrorAtom, error),
      );
    }

    switch (status?.kind) {
      case 'scheduled':
        set(snackbarAtom, {
          text: i18n.t('alarms.ringsIn', {
            countdown: formatCountdown(status.nextInstant, context.now),
          }),
        });
        break;
      case 'notScheduled':
        set(snackbarAtom, { text: i18n.t('alarms.savedNotScheduled') });
        break;
      case 'proEnding':
        set(snackbarAtom, {
          text: i18n.t('alarms.proEnding'),
          action: {
            label: i18n.t('alarms.switchToJumps'),
            onPress: switchToJumps,
          },
        });
        break;
      default:
        // An earlier message may still say that the alarm rings.
        set(snackbarAtom, null);
    }
  },
);

export const convertToJumpAlarmAtom = atom(
  null,
  async (_get, set, alarmId: string): Promise<void> => {
    await set(switchToJumpsAtom, alarmId);
    set(announceAlarmStatusAtom, alarmId);
  },
);
