import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { METER_THRESHOLD_FRACTION } from '../../../core/photo/similarity';
import { radius } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

interface SimilarityMeterProps {
  /** The filled part, from 0 to 100. */
  percent: number;
}

export function SimilarityMeter({
  percent,
}: SimilarityMeterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const animatedPercent = useSharedValue(percent);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${animatedPercent.get()}%`,
  }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent));
  }, [animatedPercent, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photo.meterLabel')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}
    >
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        <Animated.View
          style={[styles.track, { backgroundColor: colors.accent }, fillStyle]}
        />
      </View>
      <View
        style={[styles.thresholdMark, { backgroundColor: colors.onSurface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: 22, justifyContent: 'center' },
  track: { height: 12, borderRadius: radius.pill },
  thresholdMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: `${METER_THRESHOLD_FRACTION * 100}%`,
    width: 3,
    borderRadius: radius.pill,
  },
});
