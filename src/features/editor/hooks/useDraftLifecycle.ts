import {
  type NavigationAction,
  useFocusEffect,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { closeDraftAtom } from '../../../atoms/alarmActions';
import { draftAtom, hasDraftChangesAtom } from '../../../atoms/draftAtoms';
import type { RequestConfirmation } from '../../../hooks/useConfirmation';
import { useReportError } from '../../../hooks/useReportError';
import type { AlarmDraft } from '../../../models/AlarmDraft';

/**
 * Ties the draft to the editor's route: removing the route closes the draft,
 * and closing the draft removes the route. Unmounting does neither, because a
 * ringing alarm unmounts the navigator. Returns the draft to display, which
 * outlives the closed one for the exit animation.
 */
export function useDraftLifecycle(
  requestConfirmation: RequestConfirmation,
): AlarmDraft | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useAtomValue(draftAtom);
  const hasChanges = useAtomValue(hasDraftChangesAtom);
  const closeDraft = useSetAtom(closeDraftAtom);
  const reportError = useReportError();
  const isClosed = draft === null;

  const [displayedDraft, setDisplayedDraft] = useState(draft);
  if (!isClosed && draft !== displayedDraft) {
    setDisplayedDraft(draft);
  }

  async function discardIfConfirmed(action: NavigationAction): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.discardDialog.title'),
      body: t('editor.discardDialog.body'),
      confirmLabel: t('editor.discardDialog.confirm'),
      cancelLabel: t('editor.discardDialog.cancel'),
      destructive: true,
    });
    if (isConfirmed) {
      // A repeated action emits no second `beforeRemove` event.
      navigation.dispatch(action);
      await closeDraft();
    }
  }

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    discardIfConfirmed(data.action).catch(reportError);
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!hasChanges) {
          closeDraft().catch(reportError);
        }
      }),
    [closeDraft, hasChanges, navigation, reportError],
  );

  useFocusEffect(
    useCallback(() => {
      if (isClosed) {
        navigation.goBack();
      }
    }, [isClosed, navigation]),
  );

  return displayedDraft;
}
