import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { DaySummary } from '../../../core/progress/summarizeProgress';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import { formatLocalDate } from '../services/formatting';

const MAX_BAR_HEIGHT = 72;
const EMPTY_BAR_HEIGHT = 4;

interface JumpChartProps {
  days: DaySummary[];
}

export function JumpChart({ days }: JumpChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const maxJumpCount = Math.max(1, ...days.map(({ jumpCount }) => jumpCount));
  const heightPerJump = (MAX_BAR_HEIGHT - EMPTY_BAR_HEIGHT) / maxJumpCount;
  const axisLabels = [1, Math.ceil(days.length / 2), days.length];
  const dayDescriptions = days
    .filter(({ jumpCount }) => jumpCount > 0)
    .map(({ localDate, jumpCount }) =>
      t('progress.month.chartDay', {
        date: formatLocalDate(localDate, 'MMMM d'),
        jumpCount,
      }),
    );

  function getBarColor({ isToday, jumpCount }: DaySummary): string {
    if (isToday) {
      return colors.accent;
    }
    return jumpCount > 0 ? colors.primary : colors.outlineVariant;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={
        dayDescriptions.length > 0
          ? t('progress.month.chartLabel', { days: dayDescriptions.join(', ') })
          : t('progress.month.chartEmpty')
      }
      style={styles.chart}
    >
      <View style={styles.bars}>
        {days.map(day => (
          <View
            key={day.localDate}
            style={[
              styles.bar,
              {
                height: EMPTY_BAR_HEIGHT + day.jumpCount * heightPerJump,
                backgroundColor: getBarColor(day),
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {axisLabels.map(dayOfMonth => (
          <Text
            key={dayOfMonth}
            variant="bodyMedium"
            style={{ color: colors.onSurfaceVariant }}
          >
            {dayOfMonth}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: radius.pill },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
