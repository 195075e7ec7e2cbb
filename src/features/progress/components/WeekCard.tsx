import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SectionCard } from '../../../components/SectionCard';
import type { PeriodSummary } from '../../../core/progress/summarizeProgress';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import { WeekStrip } from './WeekStrip';

interface WeekCardProps {
  week: PeriodSummary;
}

export function WeekCard({ week }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { days, wokeCount, missedCount } = week;

  return (
    <SectionCard>
      <View style={styles.header}>
        <Text role="heading" variant="titleSmall">
          {t('progress.week.title')}
        </Text>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {t('progress.week.summary', {
            wokeCount,
            count: wokeCount + missedCount,
          })}
        </Text>
      </View>
      <WeekStrip days={days} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
