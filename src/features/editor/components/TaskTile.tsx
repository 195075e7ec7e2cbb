import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { useTaskDescriptors } from '../../../components/task/TaskDescriptor';
import type { TaskType } from '../../../models/Task';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

/** A larger badge would cover the task's icon. */
const MAX_BADGE_FONT_SCALE = 1.2;

interface TaskTileProps {
  taskType: TaskType;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function TaskTile({
  taskType,
  isSelected,
  isLocked,
  onPress,
}: TaskTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { icon } = useTaskDescriptors()[taskType];
  const taskName = t(`tasks.${taskType}.name`);
  const color = isSelected ? colors.primary : colors.onSurface;
  const backgroundColor = isSelected
    ? colors.primaryContainer
    : colors.surfaceVariant;
  const borderColor = isSelected ? colors.primary : backgroundColor;

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        isLocked ? t('editor.lockedTaskLabel', { taskName }) : taskName
      }
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        pressed && styles.pressed,
        { backgroundColor, borderColor },
      ]}
    >
      <AppIcon name={icon} color={color} />
      <Text variant="labelLarge" style={{ color }}>
        {taskName}
      </Text>
      {isLocked && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <AppIcon name="lock" size={11} color={colors.onAccent} />
          <Text
            variant="labelSmall"
            maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
            style={{ color: colors.onAccent }}
          >
            {t('editor.proBadge')}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs / 2,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.md,
  },
  pressed: { opacity: 0.6 },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    end: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs / 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
