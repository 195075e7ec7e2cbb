import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { ComponentAction } from '../../../components/ComponentAction';
import { PillButton } from '../../../components/PillButton';
import { radius } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

const PULSE_TIMING = { duration: 1600, easing: Easing.out(Easing.quad) };
const REPEAT_FOREVER = -1;

export function PulsingButton(action: ComponentAction): ReactElement {
  const { colors } = useAppTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, PULSE_TIMING), REPEAT_FOREVER));
  }, [progress]);

  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [0.5, 0]),
    transform: [
      { scaleX: interpolate(progress.get(), [0, 1], [1, 1.07]) },
      { scaleY: interpolate(progress.get(), [0, 1], [1, 1.3]) },
    ],
  }));

  return (
    <View>
      <Animated.View
        style={[styles.pulse, { backgroundColor: colors.accent }, pulseStyle]}
      />
      <PillButton {...action} variant="accent" size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  pulse: { position: 'absolute', inset: 0, borderRadius: radius.pill },
});
