import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { useTaskDescriptors } from '../../../components/task/TaskDescriptor';
import { TimeText } from '../../../components/TimeText';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import type { AlarmRowModel } from '../services/alarmRowModel';

interface AlarmDetailsProps {
  model: AlarmRowModel;
}

export function AlarmDetails({ model }: AlarmDetailsProps): ReactElement {
  const { colors } = useAppTheme();
  const { icon } = useTaskDescriptors()[model.taskType];
  const taskColor = model.isEnabled ? colors.tertiary : colors.onSurfaceVariant;

  return (
    <View style={styles.details}>
      <TimeText time={model.timeParts} size="row" dimmed={!model.isEnabled} />
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {model.scheduleText}
      </Text>
      <View style={styles.task}>
        <AppIcon name={icon} size={18} color={taskColor} />
        <Text
          variant="labelMedium"
          style={[styles.taskText, { color: taskColor }]}
        >
          {model.taskText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  task: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs / 2,
  },
  taskText: { flexShrink: 1 },
});
