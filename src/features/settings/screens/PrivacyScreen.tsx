import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { BackHeader } from '../../../components/BackHeader';
import { Screen } from '../../../components/Screen';
import { SectionCard } from '../../../components/SectionCard';
import { spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

const TOPICS = [
  { id: 'device', icon: 'cellphone-lock' },
  { id: 'sensors', icon: 'camera-outline' },
  { id: 'scanner', icon: 'qrcode-scan' },
  { id: 'account', icon: 'account-circle-outline' },
  { id: 'deletion', icon: 'delete-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // Only the Android build contains ML Kit.
  const topics = TOPICS.filter(
    ({ id }) => id !== 'scanner' || Platform.OS === 'android',
  );

  return (
    <Screen header={<BackHeader title={t('settings.privacy.title')} />}>
      <Text
        variant="headlineSmall"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.headline}
      >
        {t('settings.privacy.headline')}
      </Text>
      {topics.map(({ id, icon }) => (
        <SectionCard key={id} contentStyle={styles.topic}>
          <View style={styles.topicHeader}>
            <AppIcon name={icon} color={colors.primary} />
            <Text
              role="heading"
              variant="titleMedium"
              style={styles.topicTitle}
            >
              {t(`settings.privacy.topics.${id}.title`)}
            </Text>
          </View>
          <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
            {t(`settings.privacy.topics.${id}.body`)}
          </Text>
        </SectionCard>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { padding: spacing.xs },
  topic: { gap: spacing.sm, paddingHorizontal: spacing.lg + spacing.xs },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topicTitle: { flex: 1 },
});
