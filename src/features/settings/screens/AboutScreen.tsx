import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { version } from '../../../../package.json';
import { AppMark } from '../../../components/AppMark';
import { BackHeader } from '../../../components/BackHeader';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionCard } from '../../../components/SectionCard';
import { spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();

  return (
    <Screen header={<BackHeader title={t('settings.about.title')} />}>
      <View style={styles.identity}>
        <AppMark size={104} />
        <Text
          variant="headlineMedium"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={styles.appName}
        >
          {t('common.appName')}
        </Text>
        <Text variant="bodyLarge" style={styles.tagline}>
          {t('settings.about.tagline')}
        </Text>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {t('settings.about.version', { version })}
        </Text>
      </View>
      <SectionCard variant="rows">
        <ListRow
          icon="lock-outline"
          title={t('settings.privacy.title')}
          showChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="file-document-outline"
          title={t('settings.licenses.title')}
          showChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </SectionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xl,
  },
  appName: { marginTop: spacing.md },
  tagline: { textAlign: 'center' },
});
