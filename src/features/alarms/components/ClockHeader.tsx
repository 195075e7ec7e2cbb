import { format } from 'date-fns/format';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { uses24HourClockAtom } from '../../../atoms/deviceStatusAtoms';
import { nextAlarmCountdownAtom } from '../../../atoms/readinessAtoms';
import { nowAtom } from '../../../atoms/stateAtoms';
import { StatusPill } from '../../../components/StatusPill';
import { TimeText } from '../../../components/TimeText';
import { formatTimeParts } from '../../../core/time/formatting';
import { getLocalTime } from '../../../core/time/wallClock';
import { spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

interface ClockHeaderProps {
  hasAlarms: boolean;
}

export function ClockHeader({ hasAlarms }: ClockHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const now = useAtomValue(nowAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const countdown = useAtomValue(nextAlarmCountdownAtom);

  return (
    <View style={styles.header}>
      <TimeText
        size="clock"
        time={formatTimeParts(getLocalTime(now), uses24HourClock)}
        style={styles.centered}
      />
      <Text
        variant="bodyLarge"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={[styles.centered, { color: colors.onSurfaceVariant }]}
      >
        {format(now, t('time.longDateFormat'))}
      </Text>
      {hasAlarms && (
        <StatusPill
          icon={countdown === null ? 'alarm-off' : 'weather-sunset-up'}
          label={
            countdown === null
              ? t('alarms.noUpcomingAlarms')
              : t('alarms.nextAlarmIn', { countdown })
          }
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  centered: { textAlign: 'center' },
  pill: { marginTop: spacing.md },
});
