import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  cancelTestAtom,
  closeDraftAtom,
  deleteAlarmAtom,
  saveAlarmAtom,
  scheduleTestAtom,
} from '../../../atoms/alarmActions';
import { announceAlarmStatusAtom } from '../../../atoms/armingActions';
import { draftAtom } from '../../../atoms/draftAtoms';
import { isSchedulingBlockedAtom } from '../../../atoms/readinessAtoms';
import { snackbarAtom } from '../../../atoms/snackbarAtoms';
import { useAlarmPrompts } from '../../../hooks/useAlarmPrompts';
import type { RequestConfirmation } from '../../../hooks/useConfirmation';
import { useReportError } from '../../../hooks/useReportError';
import type { AlarmDraft } from '../../../models/AlarmDraft';

type EditorCommand = 'save' | 'test' | 'practice' | 'delete';

interface EditorCommands {
  runningCommand: EditorCommand | null;
  /** Ignored while another command runs. */
  runCommand: (command: EditorCommand) => void;
}

export function useEditorCommands(
  draft: AlarmDraft,
  validateDraft: () => Promise<boolean>,
  requestConfirmation: RequestConfirmation,
): EditorCommands {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prompts = useAlarmPrompts(requestConfirmation);
  const reportError = useReportError();
  const store = useStore();
  const [runningCommand, setRunningCommand] = useState<EditorCommand | null>(
    null,
  );
  // A second tap can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  /** False if the user left the editor while a command was waiting. */
  function isDraftOpen(): boolean {
    return store.get(draftAtom)?.id === draft.id;
  }

  async function canArmDraft(): Promise<boolean> {
    return (await validateDraft()) && isDraftOpen() && prompts.confirmArming();
  }

  async function closeEditor(): Promise<void> {
    store.set(announceAlarmStatusAtom, draft.id);
    if (isDraftOpen()) {
      await store.set(closeDraftAtom);
    }
  }

  async function saveAlarm(): Promise<void> {
    if (await canArmDraft()) {
      await store.set(saveAlarmAtom, draft);
      await closeEditor();
    }
  }

  async function deleteAlarm(): Promise<void> {
    if (await prompts.confirmDeletion(draft.id)) {
      await store.set(deleteAlarmAtom, draft.id);
      await closeEditor();
    }
  }

  function cancelTest(): void {
    store.set(cancelTestAtom).catch(reportError);
  }

  async function scheduleTest(): Promise<void> {
    if (await canArmDraft()) {
      await store.set(scheduleTestAtom, draft);
      store.set(snackbarAtom, {
        text: store.get(isSchedulingBlockedAtom)
          ? t('editor.test.notScheduled')
          : t('editor.test.scheduled'),
        action: { label: t('common.cancel'), onPress: cancelTest },
      });
    }
  }

  async function startPractice(): Promise<void> {
    if ((await validateDraft()) && isDraftOpen()) {
      navigation.navigate('TaskPractice');
    }
  }

  function runCommand(command: EditorCommand): void {
    if (isRunningRef.current) {
      return;
    }
    const handlers = {
      save: saveAlarm,
      test: scheduleTest,
      practice: startPractice,
      delete: deleteAlarm,
    };
    isRunningRef.current = true;
    setRunningCommand(command);
    Keyboard.dismiss();
    handlers[command]()
      .finally(() => {
        isRunningRef.current = false;
        setRunningCommand(null);
      })
      .catch(reportError);
  }

  return { runningCommand, runCommand };
}
