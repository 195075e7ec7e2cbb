import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_JUMP_GOAL, MIN_JUMP_GOAL } from '../../../models/Task';
import { spacing } from '../../../theme/spacing';
import {
  MAX_HEADING_FONT_SCALE,
  tabularDigits,
} from '../../../theme/typography';
import { StepButton } from './StepButton';

interface GoalStepperProps {
  jumpGoal: number;
  onChange: (jumpGoal: number) => void;
}

export function GoalStepper({
  jumpGoal,
  onChange,
}: GoalStepperProps): ReactElement {
  const { t } = useTranslation();

  function changeGoal(nextGoal: number): void {
    onChange(nextGoal);
    AccessibilityInfo.announceForAccessibility(
      t('editor.goal.value', { jumpGoal: nextGoal }),
    );
  }

  return (
    <View style={styles.row}>
      <Text variant="bodyLarge">{t('editor.goal.label')}</Text>
      <View style={styles.stepper}>
        <StepButton
          icon="minus"
          label={t('editor.goal.decrease')}
          disabled={jumpGoal <= MIN_JUMP_GOAL}
          onStep={() => changeGoal(jumpGoal - 1)}
        />
        <Text
          variant="headlineMedium"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={[styles.value, tabularDigits]}
        >
          {jumpGoal}
        </Text>
        <StepButton
          icon="plus"
          label={t('editor.goal.increase')}
          disabled={jumpGoal >= MAX_JUMP_GOAL}
          onStep={() => changeGoal(jumpGoal + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 68, textAlign: 'center' },
});
