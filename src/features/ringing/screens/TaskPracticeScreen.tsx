import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { draftAtom } from '../../../atoms/draftAtoms';
import type { ComponentAction } from '../../../components/ComponentAction';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { TaskPractice } from '../../../components/task/TaskPractice';
import { getDraftTask } from '../../../core/alarm/drafts';

const draftTaskAtom = atom(get => {
  const draft = get(draftAtom);
  return draft && getDraftTask(draft);
});

export function TaskPracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const task = useAtomValue(draftTaskAtom);
  const closeAction: ComponentAction = {
    label: t('common.close'),
    icon: 'close',
    onPress: goBack,
  };

  if (task === null) {
    return (
      <Screen>
        <EmptyState
          title={t('ringing.practice.noTaskTitle')}
          body={t('ringing.practice.noTaskBody')}
          action={closeAction}
        />
      </Screen>
    );
  }
  return (
    <TaskPractice
      task={task}
      exitAction={closeAction}
      success={{
        title: t('ringing.practice.successTitle'),
        body: t(`ringing.practice.successBody.${task.type}`),
        action: { label: t('common.done'), onPress: goBack },
      }}
    />
  );
}
