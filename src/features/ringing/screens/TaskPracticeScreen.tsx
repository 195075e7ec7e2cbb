import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { draftAtom } from '../../../atoms/draftAtoms';
import { TaskPractice } from '../../../components/task/TaskPractice';
import { getDraftTask } from '../../../core/alarm/drafts';

const draftTaskAtom = atom(get => {
  const draft = get(draftAtom);
  return draft && getDraftTask(draft);
});

export function TaskPracticeScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const task = useAtomValue(draftTaskAtom);

  // The editor validates the draft first, so it lacks a task only while this screen closes.
  if (task === null) {
    return null;
  }
  return (
    <TaskPractice
      task={task}
      exitAction={{ label: t('common.close'), icon: 'close', onPress: goBack }}
      success={{
        title: t('ringing.practice.successTitle'),
        body: t(`ringing.practice.successBody.${task.type}`),
        action: { label: t('common.done'), onPress: goBack },
      }}
    />
  );
}
