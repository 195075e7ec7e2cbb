import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { MIN_TOUCH_TARGET, radius, spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xs;
const THUMB_TIMING = { duration: 160 };

interface ToggleSwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  /** The accessible name. */
  label: string;
  disabled?: boolean;
}

/** The Material 3 switch. Paper's Switch renders each system's own control instead. */
export function ToggleSwitch({
  value,
  onValueChange,
  label,
  disabled = false,
}: ToggleSwitchProps): ReactElement {
  const { colors } = useAppTheme();
  const trackColor = value ? colors.primary : colors.outlineVariant;
  const thumbColor = value ? colors.onPrimary : colors.onSurfaceVariant;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING) },
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View style={[styles.track, { backgroundColor: trackColor }]}>
          <Animated.View style={positionStyle}>
            <View
              style={[
                styles.thumb,
                pressed && styles.pressedThumb,
                { backgroundColor: thumbColor },
              ]}
            />
          </Animated.View>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: TRACK_WIDTH,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  track: {
    alignItems: 'flex-start',
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
  pressedThumb: { transform: [{ scale: 1.17 }] },
  disabled: { opacity: 0.5 },
});
