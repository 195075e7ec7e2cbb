import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getDayStatus } from '../../../core/progress/days';
import {
  getSessionTime,
  getWakeDurationMs,
} from '../../../core/progress/sessionTimes';
import { formatTime } from '../../../core/time/formatting';
import type { Session } from '../../../models/Session';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import { formatDuration, formatRelativeDate } from '../services/formatting';
import { DayMarker } from './DayMarker';

interface RecentMorningRowProps {
  session: Session;
  today: string;
  uses24HourClock: boolean;
}

export function RecentMorningRow({
  session,
  today,
  uses24HourClock,
}: RecentMorningRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const status = getDayStatus([session]);
  const durationMs = getWakeDurationMs(session);
  const time = formatTime(getSessionTime(session), uses24HourClock);
  const completionKey = status === 'woke' ? 'wokeAt' : 'lateAt';
  const timeKey = durationMs === null ? 'setFor' : completionKey;

  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.marker}>
        <DayMarker status={status} />
      </View>
      <View style={styles.text}>
        <View style={styles.headline}>
          <Text variant="bodyLarge">
            {formatRelativeDate(session.localDate, today)}
          </Text>
          <Text variant="labelLarge">
            {durationMs === null
              ? t('progress.recent.missed')
              : t('progress.recent.took', {
                  duration: formatDuration(durationMs),
                })}
          </Text>
        </View>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {[t(`progress.recent.${timeKey}`, { time }), session.label]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  marker: { width: 32 },
  text: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
