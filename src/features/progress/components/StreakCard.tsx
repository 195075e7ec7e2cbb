import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import type { Streaks } from '../../../core/progress/streaks';
import { useServices } from '../../../hooks/useServices';
import { skyColors, skyPalettes } from '../../../theme/sky';
import { radius, spacing } from '../../../theme/spacing';

/** The dawn sky above its orange horizon. */
const GRADIENT_COLORS = skyPalettes.dawn.gradient.slice(0, -1);

interface StreakCardProps {
  streaks: Streaks;
}

export function StreakCard({ streaks }: StreakCardProps): ReactElement {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const { currentDayCount, pendingDayCount, bestDayCount, alarmMorningCount } =
    streaks;

  return (
    <View accessible style={styles.card}>
      <Gradient colors={GRADIENT_COLORS} style={StyleSheet.absoluteFill} />
      <View style={styles.current}>
        <View style={styles.currentText}>
          <Text variant="bodyLarge" style={styles.text}>
            {t('progress.streak.title')}
          </Text>
          <Text
            variant="displayMedium"
            allowFontScaling={false}
            style={styles.text}
          >
            {t('progress.dayCount', { count: currentDayCount })}
          </Text>
          {pendingDayCount > 0 && (
            <Text variant="labelLarge" style={styles.text}>
              {t('progress.streak.throughYesterday', {
                count: pendingDayCount,
              })}
            </Text>
          )}
        </View>
        <View style={currentDayCount === 0 && styles.inactiveIcon}>
          <AppIcon name="fire" size={72} color={skyColors.sunTop} />
        </View>
      </View>
      <View style={styles.footer}>
        <Text variant="labelMedium" style={styles.text}>
          {t('progress.streak.best', { count: bestDayCount })}
        </Text>
        <Text variant="labelMedium" style={styles.text}>
          {t('progress.streak.alarmMornings', { count: alarmMorningCount })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  current: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  currentText: { flex: 1 },
  inactiveIcon: { opacity: 0.4 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: skyColors.darkOverlay,
  },
  text: { color: skyColors.onDark },
});
