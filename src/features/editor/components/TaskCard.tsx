import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { isProAtom } from '../../../atoms/stateAtoms';
import { InlineError } from '../../../components/InlineError';
import { PillButton } from '../../../components/PillButton';
import { SectionCard } from '../../../components/SectionCard';
import { requiresPro } from '../../../core/entitlement/access';
import type { AlarmDraft } from '../../../models/AlarmDraft';
import { TASK_TYPES } from '../../../models/Task';
import { spacing } from '../../../theme/spacing';
import { CodeSetupRow } from './CodeSetupRow';
import { JumpFields } from './JumpFields';
import { PhotoSetupRow } from './PhotoSetupRow';
import { TaskTile } from './TaskTile';

interface TaskCardProps {
  draft: AlarmDraft;
  errorMessage: string | null;
  onChange: (changes: Partial<AlarmDraft>) => void;
  onStartPractice: () => void;
}

export function TaskCard({
  draft,
  errorMessage,
  onChange,
  onStartPractice,
}: TaskCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAtomValue(isProAtom);

  return (
    <SectionCard>
      <View style={styles.header}>
        <Text role="heading" variant="titleSmall">
          {t('editor.taskTitle')}
        </Text>
        <PillButton
          variant="text"
          size="small"
          label={t('editor.tryTask')}
          onPress={onStartPractice}
          style={styles.practiceButton}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t('editor.taskTitle')}
        style={styles.tiles}
      >
        {TASK_TYPES.map(taskType => {
          const isLocked = requiresPro(taskType) && !isPro;
          return (
            <TaskTile
              key={taskType}
              taskType={taskType}
              isSelected={taskType === draft.taskType}
              isLocked={isLocked}
              onPress={() =>
                isLocked
                  ? navigation.navigate('Paywall')
                  : onChange({ taskType })
              }
            />
          );
        })}
      </View>
      {errorMessage !== null && <InlineError message={errorMessage} />}
      {draft.taskType === 'jump' && (
        <JumpFields draft={draft} onChange={onChange} />
      )}
      {draft.taskType === 'photo' && (
        <PhotoSetupRow
          photo={draft.photo}
          onPress={() => navigation.navigate(isPro ? 'PhotoSetup' : 'Paywall')}
        />
      )}
      {draft.taskType === 'code' && (
        <CodeSetupRow
          codeSet={draft.codeSet}
          onPress={() => navigation.navigate(isPro ? 'CodeSetup' : 'Paywall')}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  practiceButton: { margin: -spacing.sm, paddingHorizontal: spacing.sm },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
});
