import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { uses24HourClockAtom } from '../../../atoms/deviceStatusAtoms';
import { AppIcon } from '../../../components/AppIcon';
import { groupSessionsByDate } from '../../../core/progress/days';
import { getSessionTime } from '../../../core/progress/sessionTimes';
import { countStreaks } from '../../../core/progress/streaks';
import { formatTime } from '../../../core/time/formatting';
import { useHistory } from '../../../hooks/useHistory';
import type { Session } from '../../../models/Session';
import { skyColors } from '../../../theme/sky';
import { spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';
import { SuccessTile } from './SuccessTile';

interface SuccessStatsProps {
  session: Session;
}

export function SuccessStats({ session }: SuccessStatsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const { history, hasLoadFailed } = useHistory();
  // The streak ends on the session's date, since a task can finish after midnight.
  const streaks = useMemo(
    () =>
      history && countStreaks(groupSessionsByDate(history), session.localDate),
    [history, session.localDate],
  );
  const labelStyle = { color: colors.onSurfaceVariant };

  return (
    <>
      <SuccessTile>
        <Text
          variant="headlineSmall"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          {formatTime(getSessionTime(session), uses24HourClock)}
        </Text>
        <Text variant="bodyLarge" style={labelStyle}>
          {t('progress.success.wakeTime')}
        </Text>
      </SuccessTile>
      {!hasLoadFailed && (
        <SuccessTile>
          {streaks ? (
            <View style={styles.streak}>
              <AppIcon name="fire" color={skyColors.sunBottom} />
              <Text
                variant="headlineSmall"
                maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
              >
                {t('progress.dayCount', { count: streaks.currentDayCount })}
              </Text>
            </View>
          ) : (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.tertiary}
            />
          )}
          <Text variant="bodyLarge" style={labelStyle}>
            {t('progress.success.streak')}
          </Text>
        </SuccessTile>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
