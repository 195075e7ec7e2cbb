import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type LayoutChangeEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { HorizonScreen } from '../../../components/HorizonScreen';
import { LightThemeScope } from '../../../components/LightThemeScope';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { spacing } from '../../../theme/spacing';
import { darkTheme } from '../../../theme/themes';

/** The sun's radius and the height of its area are fractions of the window's width. */
const METRICS = {
  regular: { sunRadiusRatio: 0.164, sunAreaRatio: 0.78, padding: spacing.xl },
  short: { sunRadiusRatio: 0.125, sunAreaRatio: 0.54, padding: spacing.md },
};

interface SuccessSceneProps {
  /** Shown in the sky, below the sun. */
  children: ReactNode;
  /** Shown on the near hill, in the dark theme. */
  footer: ReactNode;
}

export function SuccessScene({
  children,
  footer,
}: SuccessSceneProps): ReactElement {
  const { sunRadiusRatio, sunAreaRatio, padding } =
    METRICS[useIsShortWindow() ? 'short' : 'regular'];
  const [sunAltitudeRatio, setSunAltitudeRatio] = useState(0);
  // HorizonScreen sizes the halo from the window. In a smaller area, the sky would grow on every layout.
  const sunAreaHeight = useWindowDimensions().width * sunAreaRatio;

  function centerSun({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const sunY = sunAreaHeight / 2;
    setSunAltitudeRatio(1 - sunY / layout.height);
  }

  return (
    <LightThemeScope>
      <HorizonScreen
        scene={{
          sky: 'day',
          hasMotionLines: true,
          sunRadiusRatio,
          sunAltitudeRatio,
        }}
        groundContent={<View style={{ height: padding }} />}
        footer={<ThemeProvider theme={darkTheme}>{footer}</ThemeProvider>}
      >
        <View onLayout={centerSun} style={styles.sky}>
          <View style={{ height: sunAreaHeight }} />
          <View style={[styles.content, { paddingHorizontal: padding }]}>
            {children}
          </View>
        </View>
      </HorizonScreen>
    </LightThemeScope>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1 },
  content: { gap: spacing.lg, paddingBottom: spacing.xxl },
});
