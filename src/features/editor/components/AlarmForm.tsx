import { useNavigation } from '@react-navigation/native';
import { useSetAtom, useStore } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateDraftAtom } from '../../../atoms/draftAtoms';
import { alarmsAtom } from '../../../atoms/stateAtoms';
import { ListRow } from '../../../components/ListRow';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import type { RequestConfirmation } from '../../../hooks/useConfirmation';
import type { AlarmDraft } from '../../../models/AlarmDraft';
import { useDraftValidation } from '../hooks/useDraftValidation';
import { useEditorCommands } from '../hooks/useEditorCommands';
import { DraftCountdown } from './DraftCountdown';
import { LabelField } from './LabelField';
import { SoundField } from './SoundField';
import { TaskCard } from './TaskCard';
import { TimeField } from './TimeField';
import { WeekdayChips } from './WeekdayChips';

interface AlarmFormProps {
  draft: AlarmDraft;
  requestConfirmation: RequestConfirmation;
}

export function AlarmForm({
  draft,
  requestConfirmation,
}: AlarmFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const updateDraft = useSetAtom(updateDraftAtom);
  const { taskErrorMessage, validateDraft } = useDraftValidation(draft);
  const { runningCommand, runCommand } = useEditorCommands(
    draft,
    validateDraft,
    requestConfirmation,
  );
  // Read once, so that saving or deleting does not change the form as it leaves.
  const [isNewAlarm] = useState(
    () => !store.get(alarmsAtom).some(({ id }) => id === draft.id),
  );

  const header = (
    <ScreenHeader
      title={t(isNewAlarm ? 'editor.newTitle' : 'editor.editTitle')}
      leadingAction={{
        icon: 'close',
        label: t('common.close'),
        onPress: navigation.goBack,
      }}
      trailing={
        <PillButton
          size="small"
          label={t('common.save')}
          loading={runningCommand === 'save'}
          onPress={() => runCommand('save')}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <SectionCard>
        <TimeField time={draft.time} onChange={time => updateDraft({ time })} />
        <DraftCountdown draft={draft} />
        <WeekdayChips
          repeatDays={draft.repeatDays}
          onChange={repeatDays => updateDraft({ repeatDays })}
        />
      </SectionCard>
      <TaskCard
        draft={draft}
        errorMessage={taskErrorMessage}
        onChange={updateDraft}
        onStartPractice={() => runCommand('practice')}
      />
      <SectionCard variant="rows">
        <LabelField
          label={draft.label}
          onChange={label => updateDraft({ label })}
        />
        <SoundField
          soundId={draft.soundId}
          onChange={soundId => updateDraft({ soundId })}
        />
      </SectionCard>
      <PillButton
        variant="tonal"
        icon="alarm-check"
        label={t('editor.test.action')}
        loading={runningCommand === 'test'}
        onPress={() => runCommand('test')}
      />
      {!isNewAlarm && (
        <SectionCard variant="rows">
          <ListRow
            destructive
            icon="delete-outline"
            title={t('editor.delete')}
            onPress={() => runCommand('delete')}
          />
        </SectionCard>
      )}
    </Screen>
  );
}
