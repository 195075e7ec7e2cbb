import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { ProgressRing } from '../../../components/ProgressRing';
import { radius } from '../../../theme/spacing';
import { fontFamilies, tabularDigits } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

/** Limits of the ring's diameter, as fractions of the window. */
const MAX_WIDTH_RATIO = 0.72;
const MAX_HEIGHT_RATIO = 0.33;
/** Fractions of the ring's diameter. */
const STROKE_RATIO = 0.072;
const COUNT_FONT_RATIO = 0.45;
const GOAL_FONT_RATIO = 0.105;

const COUNT_PEAK_SCALE = 1.22;
const COUNT_GROWTH = { duration: 70 };
const COUNT_SPRING = { duration: 300, dampingRatio: 0.45 };
const RIPPLE_TIMING = { duration: 550, easing: Easing.out(Easing.cubic) };

interface JumpCounterProps {
  jumpsCounted: number;
  jumpGoal: number;
}

export function JumpCounter({
  jumpsCounted,
  jumpGoal,
}: JumpCounterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.round(
    Math.min(width * MAX_WIDTH_RATIO, height * MAX_HEIGHT_RATIO),
  );
  const goalFontSize = size * GOAL_FONT_RATIO;
  const countScale = useSharedValue(1);
  const rippleProgress = useSharedValue(1);

  useEffect(() => {
    if (jumpsCounted > 0) {
      countScale.set(
        withSequence(
          withTiming(COUNT_PEAK_SCALE, COUNT_GROWTH),
          withSpring(1, COUNT_SPRING),
        ),
      );
      rippleProgress.set(0);
      rippleProgress.set(withTiming(1, RIPPLE_TIMING));
    }
  }, [countScale, jumpsCounted, rippleProgress]);

  const countStyle = useAnimatedStyle(() => ({
    transform: [{ scale: countScale.get() }],
  }));
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(rippleProgress.get(), [0, 1], [0.8, 0]),
    transform: [{ scale: interpolate(rippleProgress.get(), [0, 1], [1, 1.3]) }],
  }));

  return (
    <View style={styles.counter}>
      <Animated.View
        style={[styles.ripple, { borderColor: colors.accent }, rippleStyle]}
      />
      <ProgressRing
        progress={jumpsCounted / jumpGoal}
        label={t('jump.progress', { jumpsCounted, jumpGoal })}
        size={size}
        strokeWidth={size * STROKE_RATIO}
      >
        <Animated.View style={countStyle}>
          <Text
            allowFontScaling={false}
            style={[styles.count, { fontSize: size * COUNT_FONT_RATIO }]}
          >
            {jumpsCounted}
          </Text>
        </Animated.View>
        <Text
          allowFontScaling={false}
          style={[
            tabularDigits,
            // The count's line box has room for descenders, which digits lack.
            { fontSize: goalFontSize, bottom: goalFontSize * 0.7 },
          ]}
        >
          {t('jump.goal', { jumpGoal })}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'center' },
  ripple: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
  count: { ...tabularDigits, fontFamily: fontFamilies.semiBold },
});
