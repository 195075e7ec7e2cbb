import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { skyPalettes } from '../theme/sky';
import { SkyBackdrop } from './sky/SkyBackdrop';
import { createHillPaths, type Size } from './sky/skyGeometry';
import type { SkyComposition } from './sky/skyPresets';
import { SkySun } from './sky/SkySun';

/**
 * Fills its parent, behind later siblings. The sun is a separate layer, so that
 * moving it does not rasterize the sky and the hills again.
 */
export function SkyScene({
  sky,
  horizonRatio,
  sunYRatio,
  sunRadiusRatio,
  hillScale,
  hasMotionLines = false,
}: SkyComposition): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const palette = skyPalettes[sky];
  const horizonY = size.height * horizonRatio;
  const hillPaths = createHillPaths(size, horizonY, hillScale);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // react-native-svg truncates a fractional size, which would leave a gap at the edge.
    setSize({
      width: Math.ceil(layout.width),
      height: Math.ceil(layout.height),
    });
  }

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.scene, { backgroundColor: palette.gradient[0] }]}
    >
      {size.width > 0 && (
        <>
          <SkyBackdrop palette={palette} size={size} horizonY={horizonY} />
          <SkySun
            palette={palette}
            radius={size.width * sunRadiusRatio}
            yRatio={sunYRatio}
            sceneHeight={size.height}
            hasMotionLines={hasMotionLines}
          />
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <Path d={hillPaths.far} fill={palette.farHill} />
            <Path d={hillPaths.near} fill={palette.nearHill} />
          </Svg>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
