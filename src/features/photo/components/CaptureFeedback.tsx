import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon, type IconName } from '../../../components/AppIcon';
import type { en } from '../../../core/i18n/locales/en';
import { getMeterFraction } from '../../../core/photo/similarity';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/spacing';
import {
  fontFamilies,
  MAX_HEADING_FONT_SCALE,
  tabularDigits,
} from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';
import { SimilarityMeter } from './SimilarityMeter';

type FeedbackKey = keyof typeof en.photo.feedback;

const ICON_BY_FEEDBACK_KEY: Partial<Record<FeedbackKey, IconName>> = {
  match: 'check-circle',
  tooDark: 'lightbulb-on-outline',
  featureless: 'image-filter-center-focus',
  comparisonFailed: 'alert-circle-outline',
  analysisFailed: 'alert-circle-outline',
  saveFailed: 'alert-circle-outline',
};

export interface CaptureFeedbackProps {
  feedbackKey: FeedbackKey;
  showMeter?: boolean;
  /** Undefined until a capture has been compared. */
  similarity?: number;
}

export function CaptureFeedback({
  feedbackKey,
  showMeter = false,
  similarity,
}: CaptureFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const icon = ICON_BY_FEEDBACK_KEY[feedbackKey];
  const title = t(`photo.feedback.${feedbackKey}.title`);
  const tip = t(`photo.feedback.${feedbackKey}.tip`);
  const percent = Math.floor(getMeterFraction(similarity ?? 0) * 100);
  const mutedStyle = { color: colors.onSurfaceVariant };

  useAnnouncement(`${title}. ${tip}`);

  return (
    <View style={styles.feedback}>
      <View style={styles.titleRow}>
        {icon && <AppIcon name={icon} color={colors.accent} />}
        <Text
          variant="titleLarge"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {similarity !== undefined && (
          <Text variant="bodyLarge" style={[tabularDigits, mutedStyle]}>
            {t('photo.meterValue', { percent })}
          </Text>
        )}
      </View>
      {showMeter && <SimilarityMeter percent={percent} />}
      <Text variant="bodyLarge" style={mutedStyle}>
        {tip}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, fontFamily: fontFamilies.semiBold },
});
