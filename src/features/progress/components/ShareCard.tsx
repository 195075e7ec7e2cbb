import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { skyPresets } from '../../../components/sky/skyPresets';
import { SkyScene } from '../../../components/SkyScene';
import type { ProgressSummary } from '../../../core/progress/summarizeProgress';
import { skyColors } from '../../../theme/sky';
import { radius, spacing } from '../../../theme/spacing';
import { darkTheme } from '../../../theme/themes';
import { getCardHeadline, getCardStreakLabel } from '../services/shareCardText';
import { WeekStrip } from './WeekStrip';

/** In points, with the aspect ratio of the shared image. */
export const SHARE_CARD_SIZE = { width: 360, height: 450 };

/** The dark theme's `surfaceVariant` has too little contrast with the near hill. */
const CARD_THEME = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    surfaceVariant: darkTheme.colors.surfaceDisabled,
  },
};

interface ShareCardProps {
  summary: ProgressSummary;
  ref: Ref<View>;
}

/** The shared image, which is the same for every theme, text size and screen size. */
export function ShareCard({ summary, ref }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { count, caption } = getCardHeadline(summary);
  const streakLabel = getCardStreakLabel(summary.streaks);

  return (
    <ThemeProvider theme={CARD_THEME}>
      <View
        ref={ref}
        testID="share-card"
        collapsable={false}
        style={styles.card}
      >
        <SkyScene {...skyPresets.shareCard} />
        <View style={styles.headline}>
          <Text
            variant="displayLarge"
            allowFontScaling={false}
            style={styles.count}
          >
            {count}
          </Text>
          <Text
            variant="bodyLarge"
            allowFontScaling={false}
            style={styles.caption}
          >
            {caption}
          </Text>
          {streakLabel !== null && (
            <View style={styles.streak}>
              <AppIcon name="fire" size={18} color={darkTheme.colors.accent} />
              <Text variant="labelLarge" allowFontScaling={false}>
                {streakLabel}
              </Text>
            </View>
          )}
        </View>
        <WeekStrip days={summary.week.days} allowFontScaling={false} />
        <Text
          variant="titleSmall"
          allowFontScaling={false}
          style={styles.appName}
        >
          {t('common.appName')}
        </Text>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHARE_CARD_SIZE,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  headline: { flex: 1, alignItems: 'center' },
  count: { fontSize: 88, lineHeight: 108 },
  caption: { marginTop: -spacing.sm, fontSize: 20, lineHeight: 26 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: skyColors.darkOverlay,
  },
  appName: { marginTop: spacing.md, textAlign: 'center' },
});
