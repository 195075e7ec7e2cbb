import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { skyPalettes } from '../theme/sky';
import { spacing } from '../theme/spacing';
import { Screen } from './Screen';
import { OUTER_HALO_RADIUS } from './sky/skyGeometry';
import type { SkyComposition } from './sky/skyPresets';
import { SkyScene } from './SkyScene';

/** From the horizon to the lowest point of the near hill, as a fraction of the width. */
const HILL_HEIGHT_RATIO = 0.12;
/** The scene is taller than the sky by this ratio, so that its hills extend below the sky. */
const SCENE_HEIGHT_RATIO = 1.4;

export interface HorizonScene extends Pick<
  SkyComposition,
  'sky' | 'sunRadiusRatio' | 'hasMotionLines'
> {
  /** The sun's center: 0 on the horizon and 1 at the top of the sky. A change animates. */
  sunAltitudeRatio: number;
}

interface HorizonScreenProps {
  scene: HorizonScene;
  /** Shown above the horizon. */
  children?: ReactNode;
  /** Shown on the near hill. */
  groundContent?: ReactNode;
  footer?: ReactNode;
}

/** A screen whose horizon follows its content, so that text stays off the sun at every text size. */
export function HorizonScreen({
  scene: { sunAltitudeRatio, ...composition },
  children,
  groundContent,
  footer,
}: HorizonScreenProps): ReactElement {
  const { width } = useWindowDimensions();
  const hillHeight = width * HILL_HEIGHT_RATIO;
  const haloRadius = width * composition.sunRadiusRatio * OUTER_HALO_RADIUS;
  const minSkyHeight = haloRadius / (1 - sunAltitudeRatio);
  const { gradient, nearHill } = skyPalettes[composition.sky];
  const groundColorStyle = { backgroundColor: nearHill };
  // Content that continues under the footer fades out, which shows that it scrolls.
  const fadeStyle = { boxShadow: `0 -6px 8px 4px ${nearHill}` };

  return (
    <Screen
      background={
        <View style={[StyleSheet.absoluteFill, groundColorStyle]}>
          <View style={[styles.upperHalf, { backgroundColor: gradient[0] }]} />
        </View>
      }
      footer={footer}
      contentStyle={styles.content}
      footerStyle={[styles.footer, groundColorStyle, fadeStyle]}
    >
      <View
        style={[
          styles.scenery,
          groundColorStyle,
          { paddingBottom: hillHeight },
        ]}
      >
        <View style={[styles.sky, { minHeight: minSkyHeight }]}>
          <View style={styles.scene}>
            <SkyScene
              {...composition}
              horizonRatio={1 / SCENE_HEIGHT_RATIO}
              sunYRatio={(1 - sunAltitudeRatio) / SCENE_HEIGHT_RATIO}
            />
          </View>
          {children}
        </View>
      </View>
      <View style={[styles.ground, groundColorStyle]}>{groundContent}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  upperHalf: { height: '50%' },
  content: { gap: 0, paddingHorizontal: 0, paddingBottom: 0 },
  scenery: { flexGrow: 1, overflow: 'hidden' },
  sky: { flexGrow: 1 },
  scene: {
    position: 'absolute',
    width: '100%',
    height: `${SCENE_HEIGHT_RATIO * 100}%`,
  },
  ground: {
    minHeight: spacing.lg,
    // The overlap hides a seam where the edge falls between two pixels.
    marginTop: -1,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  footer: { paddingHorizontal: spacing.xl },
});
