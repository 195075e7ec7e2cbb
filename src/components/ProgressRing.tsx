import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { useAppTheme } from '../theme/useAppTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. Screen readers read it instead of the children. */
  label: string;
  size: number;
  strokeWidth: number;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useAppTheme();
  const clampedProgress = clamp(progress, 0, 1);
  const animatedProgress = useSharedValue(clampedProgress);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  useEffect(() => {
    animatedProgress.set(withTiming(clampedProgress));
  }, [animatedProgress, clampedProgress]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedProgress * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          {...circleProps}
          stroke={colors.onSurface}
          strokeOpacity={0.16}
        />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={colors.accent}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </G>
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
