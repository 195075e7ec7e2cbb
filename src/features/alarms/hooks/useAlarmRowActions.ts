import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deleteAlarmAtom,
  setAlarmEnabledAtom,
  skipNextOccurrenceAtom,
  undoSkipAtom,
} from '../../../atoms/alarmActions';
import {
  announceAlarmStatusAtom,
  convertToJumpAlarmAtom,
} from '../../../atoms/armingActions';
import { openDraftAtom } from '../../../atoms/draftAtoms';
import { snackbarAtom } from '../../../atoms/snackbarAtoms';
import { useAlarmPrompts } from '../../../hooks/useAlarmPrompts';
import type { RequestConfirmation } from '../../../hooks/useConfirmation';
import { useReportError } from '../../../hooks/useReportError';

export interface AlarmRowActions {
  /** A null `alarmId` starts a new alarm. */
  openEditor: (alarmId: string | null) => void;
  openPaywall: () => void;
  setEnabled: (alarmId: string, isEnabled: boolean) => Promise<void>;
  requestDeletion: (alarmId: string) => void;
  skipNext: (alarmId: string) => void;
  undoSkip: (alarmId: string) => void;
  switchToJumps: (alarmId: string) => void;
}

/** The result is referentially stable, so that it re-renders no memoized row. */
export function useAlarmRowActions(
  requestConfirmation: RequestConfirmation,
): AlarmRowActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prompts = useAlarmPrompts(requestConfirmation);
  const reportError = useReportError();
  const store = useStore();

  return useMemo((): AlarmRowActions => {
    async function deleteIfConfirmed(alarmId: string): Promise<void> {
      if (await prompts.confirmDeletion(alarmId)) {
        await store.set(deleteAlarmAtom, alarmId);
        store.set(announceAlarmStatusAtom, alarmId);
      }
    }

    async function skipWithUndo(alarmId: string): Promise<void> {
      await store.set(skipNextOccurrenceAtom, alarmId);
      store.set(snackbarAtom, {
        text: t('alarms.skipConfirmation'),
        action: { label: t('common.undo'), onPress: () => undoSkip(alarmId) },
      });
    }

    function undoSkip(alarmId: string): void {
      store
        .set(undoSkipAtom, alarmId)
        .then(() => store.set(announceAlarmStatusAtom, alarmId))
        .catch(reportError);
    }

    return {
      openEditor(alarmId) {
        store.set(openDraftAtom, alarmId);
        navigation.navigate('AlarmEditor');
      },
      openPaywall: () => navigation.navigate('Paywall'),
      async setEnabled(alarmId, isEnabled) {
        if (!isEnabled || (await prompts.confirmArming())) {
          await store.set(setAlarmEnabledAtom, alarmId, isEnabled);
          store.set(announceAlarmStatusAtom, alarmId);
        }
      },
      requestDeletion(alarmId) {
        deleteIfConfirmed(alarmId).catch(reportError);
      },
      skipNext(alarmId) {
        skipWithUndo(alarmId).catch(reportError);
      },
      undoSkip,
      switchToJumps(alarmId) {
        store.set(convertToJumpAlarmAtom, alarmId).catch(reportError);
      },
    };
  }, [navigation, prompts, reportError, store, t]);
}
