import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppMark } from '../../../../components/AppMark';
import { DEFAULT_JUMP_TASK } from '../../../../models/Task';
import { radius, spacing } from '../../../../theme/spacing';
import { lightTheme } from '../../../../theme/themes';

const { colors } = lightTheme;

export function NotificationIllustration(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.stack}>
      <View style={styles.notification}>
        <AppMark size={44} />
        <View>
          <Text
            variant="titleSmall"
            allowFontScaling={false}
            style={styles.title}
          >
            {t('notifications.alarmTitle')}
          </Text>
          <Text
            variant="bodyMedium"
            allowFontScaling={false}
            style={styles.body}
          >
            {t('tasks.jump.prompt', { jumpGoal: DEFAULT_JUMP_TASK.jumpGoal })}
          </Text>
        </View>
      </View>
      <View style={[styles.earlierNotification, styles.second]} />
      <View style={[styles.earlierNotification, styles.third]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: '100%', maxWidth: 320, marginBottom: spacing.xxl },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  title: { color: colors.onSurface },
  body: { color: colors.onSurfaceVariant },
  earlierNotification: {
    height: 10,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
    backgroundColor: colors.background,
  },
  second: { marginHorizontal: spacing.xl, opacity: 0.55 },
  third: { marginHorizontal: spacing.xxxl, opacity: 0.25 },
});
