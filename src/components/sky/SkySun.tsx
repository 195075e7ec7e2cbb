import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Stop,
} from 'react-native-svg';

import { skyColors, type SkyPalette } from '../../theme/sky';
import {
  HALO_RADII,
  MOTION_LINE_WIDTH,
  MOTION_LINES,
  OUTER_HALO_RADIUS,
} from './skyGeometry';

const SUN_SPRING = { duration: 600, dampingRatio: 0.55 };

interface SkySunProps {
  palette: SkyPalette;
  radius: number;
  yRatio: number;
  sceneHeight: number;
  hasMotionLines: boolean;
}

export function SkySun({
  palette,
  radius,
  yRatio,
  sceneHeight,
  hasMotionLines,
}: SkySunProps): ReactElement {
  const gradientId = useId();
  const center = Math.ceil(radius * OUTER_HALO_RADIUS);
  const animatedYRatio = useSharedValue(yRatio);

  useEffect(() => {
    animatedYRatio.set(withSpring(yRatio, SUN_SPRING));
  }, [animatedYRatio, yRatio]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: animatedYRatio.get() * sceneHeight - center }],
  }));

  return (
    <Animated.View style={[styles.sun, positionStyle]}>
      <Svg width={center * 2} height={center * 2}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={skyColors.sunTop} />
            <Stop offset={1} stopColor={skyColors.sunBottom} />
          </LinearGradient>
        </Defs>
        <G transform={`translate(${center} ${center})`}>
          {HALO_RADII.map(haloRadius => (
            <Circle
              key={haloRadius}
              r={radius * haloRadius}
              fill={palette.halo}
              fillOpacity={palette.haloOpacity}
            />
          ))}
          <Circle r={radius} fill={`url(#${gradientId})`} />
          {hasMotionLines &&
            MOTION_LINES.map(({ x, startY, endY }) => (
              <Line
                key={x}
                x1={x * radius}
                x2={x * radius}
                y1={startY * radius}
                y2={endY * radius}
                stroke={skyColors.motionLine}
                strokeOpacity={0.85}
                strokeWidth={MOTION_LINE_WIDTH * radius}
                strokeLinecap="round"
              />
            ))}
        </G>
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sun: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
  },
});
