import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { skyPresets } from '../../../components/sky/skyPresets';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { skyPalettes } from '../../../theme/sky';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';
import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';

const REGULAR_HERO_HEIGHT = 176;
const COMPACT_HERO_HEIGHT = 136;

interface PaywallLayoutProps {
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({
  headerAction,
  footer,
  children,
}: PaywallLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  // In a short window the benefits come last, so that all plans show without scrolling.
  const isCompact = useIsShortWindow();

  return (
    <Screen
      background={<View style={styles.skyExtension} />}
      contentStyle={{ backgroundColor: colors.background }}
      footer={footer}
    >
      <PaywallHero
        height={isCompact ? COMPACT_HERO_HEIGHT : REGULAR_HERO_HEIGHT}
      >
        <ScreenHeader
          leadingAction={{
            icon: 'close',
            label: t('common.close'),
            onPress: navigation.goBack,
          }}
          trailing={headerAction}
        />
      </PaywallHero>
      <Text
        role="heading"
        variant="headlineMedium"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.title}
      >
        {t('paywall.title')}
      </Text>
      {!isCompact && <BenefitList />}
      {children}
      {isCompact && <BenefitList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Continues the sky behind the status bar and above an overscroll.
  skyExtension: {
    position: 'absolute',
    width: '100%',
    height: '40%',
    backgroundColor: skyPalettes[skyPresets.paywall.sky].gradient[0],
  },
  title: { textAlign: 'center' },
});
