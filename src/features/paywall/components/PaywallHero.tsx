import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { skyPresets } from '../../../components/sky/skyPresets';
import { SkyScene } from '../../../components/SkyScene';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

const FADE_HEIGHT = 48;
const FADE_GRADIENT_ID = 'paywallHeroFade';

interface PaywallHeroProps {
  height: number;
  children: ReactNode;
}

/** A sunrise behind the header, which fades into the screen's background. */
export function PaywallHero({
  height,
  children,
}: PaywallHeroProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.hero, { height }]}>
      <SkyScene {...skyPresets.paywall} />
      <Svg aria-hidden width="100%" height={FADE_HEIGHT} style={styles.fade}>
        <Defs>
          <LinearGradient id={FADE_GRADIENT_ID} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.95} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${FADE_GRADIENT_ID})`} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.lg,
  },
  fade: { position: 'absolute', bottom: 0 },
});
