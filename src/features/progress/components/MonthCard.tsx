import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { SectionCard } from '../../../components/SectionCard';
import type { PeriodSummary } from '../../../core/progress/summarizeProgress';
import {
  MAX_HEADING_FONT_SCALE,
  tabularDigits,
} from '../../../theme/typography';
import { formatLocalDate } from '../services/formatting';
import { JumpChart } from './JumpChart';

interface MonthCardProps {
  month: PeriodSummary;
  today: string;
}

export function MonthCard({ month, today }: MonthCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SectionCard>
      <View accessible role="heading">
        <Text variant="titleSmall">
          {t('progress.month.title', { month: formatLocalDate(today, 'MMMM') })}
        </Text>
        <Text
          variant="displaySmall"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={tabularDigits}
        >
          {month.jumpCount}
        </Text>
      </View>
      <JumpChart days={month.days} />
    </SectionCard>
  );
}
