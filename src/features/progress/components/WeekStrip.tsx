import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { DaySummary } from '../../../core/progress/summarizeProgress';
import { spacing } from '../../../theme/spacing';
import { fontFamilies } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';
import { formatLocalDate } from '../services/formatting';
import { DayMarker } from './DayMarker';

interface WeekStripProps {
  days: DaySummary[];
  allowFontScaling?: boolean;
}

export function WeekStrip({
  days,
  allowFontScaling = true,
}: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View style={styles.strip}>
      {days.map(({ localDate, status, isToday }) => (
        <View
          key={localDate}
          accessible
          role="img"
          aria-label={t(`progress.week.dayStatus.${status}`, {
            weekday: formatLocalDate(localDate, 'EEEE'),
          })}
          style={styles.day}
        >
          <DayMarker status={status} />
          <Text
            variant="bodyMedium"
            allowFontScaling={allowFontScaling}
            style={isToday ? styles.today : { color: colors.onSurfaceVariant }}
          >
            {formatLocalDate(localDate, 'EEEEE')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  day: { flex: 1, maxWidth: 48, alignItems: 'center', gap: spacing.xs },
  today: { fontFamily: fontFamilies.semiBold },
});
