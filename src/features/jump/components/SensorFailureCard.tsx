import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { skyColors } from '../../../theme/sky';
import { radius, spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

export function SensorFailureCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const title = t('jump.sensorFailure.title');

  useAnnouncement(title);

  return (
    <View style={styles.card}>
      <AppIcon name="motion-sensor-off" size={44} color={colors.accent} />
      <Text
        role="heading"
        variant="headlineSmall"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.text}
      >
        {title}
      </Text>
      <Text variant="bodyLarge" style={styles.text}>
        {t('jump.sensorFailure.body')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: skyColors.darkOverlay,
  },
  text: { textAlign: 'center' },
});
