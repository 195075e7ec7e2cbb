import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { useTaskDescriptors } from '../../../components/task/TaskDescriptor';
import type { Task } from '../../../models/Task';
import { spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

interface TaskPromptProps {
  task: Task;
}

export function TaskPrompt({ task }: TaskPromptProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { icon } = useTaskDescriptors()[task.type];

  return (
    <View style={styles.prompt}>
      <AppIcon name={icon} size={26} color={colors.accent} />
      <Text
        variant="titleLarge"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.text}
      >
        {t(`tasks.${task.type}.prompt`, { replace: task })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1, fontSize: 20 },
});
