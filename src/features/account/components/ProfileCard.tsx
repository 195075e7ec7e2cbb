import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { IconName } from '../../../components/AppIcon';
import { SectionCard } from '../../../components/SectionCard';
import { skyPresets } from '../../../components/sky/skyPresets';
import { SkyScene } from '../../../components/SkyScene';
import { StatusPill } from '../../../components/StatusPill';
import type { Profile } from '../../../models/Profile';
import { spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

const ICONS_BY_PROVIDER: Record<Profile['provider'], IconName> = {
  apple: 'apple',
  google: 'google',
  email: 'email-outline',
};

interface ProfileCardProps {
  profile: Profile;
}

export function ProfileCard({
  profile: { displayName, email, provider },
}: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <SectionCard contentStyle={styles.card}>
      <View style={styles.sky}>
        <SkyScene
          {...skyPresets.paywall}
          horizonRatio={0.85}
          sunYRatio={0.62}
          hillScale={0.7}
        />
      </View>
      <View style={styles.details}>
        <Text
          variant={displayName ? 'headlineSmall' : 'titleMedium'}
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={styles.text}
        >
          {displayName ?? email ?? t('account.profile.unnamed')}
        </Text>
        {displayName && email ? (
          <Text
            variant="bodyLarge"
            style={[styles.text, { color: colors.onSurfaceVariant }]}
          >
            {email}
          </Text>
        ) : null}
        <StatusPill
          icon={ICONS_BY_PROVIDER[provider]}
          label={t(`account.profile.providers.${provider}`)}
          style={styles.provider}
        />
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  sky: { width: '100%', aspectRatio: 2.8 },
  details: { gap: spacing.xs, padding: spacing.lg + spacing.xs },
  text: { textAlign: 'center' },
  provider: { marginTop: spacing.sm },
});
