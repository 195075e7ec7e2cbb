import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SegmentedChoice } from '../../../components/SegmentedChoice';
import type { AlarmDraft } from '../../../models/AlarmDraft';
import { DIFFICULTIES } from '../../../models/Task';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import { GoalStepper } from './GoalStepper';

interface JumpFieldsProps {
  draft: AlarmDraft;
  onChange: (changes: Partial<AlarmDraft>) => void;
}

export function JumpFields({ draft, onChange }: JumpFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <>
      <GoalStepper
        jumpGoal={draft.jumpGoal}
        onChange={jumpGoal => onChange({ jumpGoal })}
      />
      <View style={styles.difficulty}>
        <SegmentedChoice
          label={t('editor.difficulty.label')}
          options={DIFFICULTIES.map(value => ({
            value,
            label: t(`difficulty.${value}`),
          }))}
          value={draft.difficulty}
          onValueChange={difficulty => onChange({ difficulty })}
        />
        <Text
          variant="bodyMedium"
          style={[styles.caption, { color: colors.onSurfaceVariant }]}
        >
          {t(`editor.difficulty.${draft.difficulty}`)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  difficulty: { gap: spacing.sm, marginBottom: -spacing.xs },
  caption: { textAlign: 'center' },
});
