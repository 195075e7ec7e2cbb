import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../../../components/AppIcon';
import { useTaskDescriptors } from '../../../../components/task/TaskDescriptor';
import { useIsShortWindow } from '../../../../hooks/useIsShortWindow';
import type { TaskType } from '../../../../models/Task';
import { radius, spacing } from '../../../../theme/spacing';
import { lightTheme } from '../../../../theme/themes';

const TILE_ORDER: TaskType[] = ['photo', 'jump', 'code'];
const { colors } = lightTheme;

export function TasksIllustration(): ReactElement {
  const { t } = useTranslation();
  const descriptors = useTaskDescriptors();
  const isShortWindow = useIsShortWindow();

  return (
    <View style={[styles.row, isShortWindow && styles.compactRow]}>
      {TILE_ORDER.map(taskType => {
        const isFree = taskType === 'jump';
        const color = isFree ? colors.onAccent : colors.primary;
        return (
          <View key={taskType} style={[styles.tile, styles[taskType]]}>
            <AppIcon
              name={descriptors[taskType].icon}
              size={isShortWindow ? 36 : 52}
              color={color}
            />
            <Text
              variant="titleMedium"
              allowFontScaling={false}
              style={[styles.name, { color }]}
            >
              {t(`tasks.${taskType}.name`)}
            </Text>
            <Text
              variant="labelSmall"
              allowFontScaling={false}
              style={[styles.plan, { color }]}
            >
              {t(isFree ? 'onboarding.tasks.free' : 'onboarding.tasks.pro')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 360,
    flexDirection: 'row',
    gap: spacing.lg,
    marginBottom: 96,
  },
  compactRow: { gap: spacing.md, marginBottom: 64 },
  tile: {
    flex: 1,
    aspectRatio: 0.76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.background,
    boxShadow: '0 12px 24px rgba(18, 17, 43, 0.3)',
  },
  photo: { transform: [{ translateY: 16 }, { rotate: '-9deg' }] },
  jump: { backgroundColor: colors.accent, transform: [{ translateY: -16 }] },
  code: { transform: [{ translateY: 16 }, { rotate: '9deg' }] },
  name: { marginTop: spacing.sm },
  plan: { fontSize: 10, letterSpacing: 1 },
});
