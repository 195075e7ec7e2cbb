import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { nextAlarmCountdownAtom } from '../../../atoms/readinessAtoms';
import { AppIcon, type IconName } from '../../../components/AppIcon';
import { radius, spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

interface ReadinessSummaryProps {
  problemCount: number;
  hasPendingCheck: boolean;
}

export function ReadinessSummary({
  problemCount,
  hasPendingCheck,
}: ReadinessSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const countdown = useAtomValue(nextAlarmCountdownAtom);
  const hasProblems = problemCount > 0;

  function getVerdict(): { icon: IconName; title: string } {
    if (hasProblems) {
      const title =
        problemCount === 1
          ? t('readiness.summary.oneProblem')
          : t('readiness.summary.manyProblems', { problemCount });
      return { icon: 'alert-outline', title };
    }
    if (hasPendingCheck) {
      return { icon: 'timer-sand', title: t('readiness.summary.checking') };
    }
    return countdown === null
      ? { icon: 'alarm-off', title: t('readiness.summary.noAlarm') }
      : { icon: 'alarm-check', title: t('readiness.summary.ready') };
  }

  const { icon, title } = getVerdict();
  const noAlarmText = t(
    hasProblems ? 'alarms.noUpcomingAlarms' : 'readiness.summary.noAlarmBody',
  );
  return (
    <View style={styles.summary}>
      <View
        style={[
          styles.badge,
          { backgroundColor: hasProblems ? colors.accent : colors.primary },
        ]}
      >
        <AppIcon
          name={icon}
          size={40}
          color={hasProblems ? colors.onAccent : colors.onPrimary}
        />
      </View>
      <Text
        role="heading"
        aria-live="polite"
        variant="headlineSmall"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.centered}
      >
        {title}
      </Text>
      <Text
        variant="bodyLarge"
        style={[styles.centered, { color: colors.onSurfaceVariant }]}
      >
        {countdown === null
          ? noAlarmText
          : t('alarms.nextAlarmIn', { countdown })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  badge: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.pill,
  },
  centered: { textAlign: 'center' },
});
