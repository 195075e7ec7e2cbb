import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { useTaskDescriptors } from '../../../components/task/TaskDescriptor';
import { spacing } from '../../../theme/spacing';

const PRO_TASK_TYPES = ['photo', 'code'] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const taskDescriptors = useTaskDescriptors();

  return (
    <View style={styles.list}>
      {PRO_TASK_TYPES.map(taskType => (
        <ListRow
          key={taskType}
          icon={taskDescriptors[taskType].icon}
          title={t(`paywall.benefits.${taskType}.title`)}
          description={t(`paywall.benefits.${taskType}.body`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginStart: -spacing.xs, marginEnd: -spacing.lg },
});
