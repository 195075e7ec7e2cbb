import type { ReactElement } from 'react';
import {
  type StyleProp,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';
import { Text } from 'react-native-paper';

import { fontFamilies, tabularDigits } from '../theme/typography';
import { useAppTheme } from '../theme/useAppTheme';

/** Font sizes shrink in proportion in a window narrower than this. */
const REFERENCE_WIDTH = 390;
const LETTER_SPACING_RATIO = -0.025;

// maxFontScale is the largest multiplier at which "10:00 AM" fits on one line.
const METRICS_BY_SIZE = {
  ringing: { digitSize: 116, dayPeriodSize: 26, maxFontScale: 1 },
  clock: { digitSize: 84, dayPeriodSize: 22, maxFontScale: 1.25 },
  editor: { digitSize: 72, dayPeriodSize: 22, maxFontScale: 1.25 },
  row: { digitSize: 40, dayPeriodSize: 16, maxFontScale: 1.5 },
} as const;

interface TimeTextProps {
  time: { digits: string; dayPeriod: string | null };
  size: keyof typeof METRICS_BY_SIZE;
  /** Light and muted, for an alarm that is off. */
  dimmed?: boolean;
  style?: StyleProp<TextStyle>;
}

export function TimeText({
  time,
  size,
  dimmed = false,
  style,
}: TimeTextProps): ReactElement {
  const { colors } = useAppTheme();
  const widthScale = Math.min(1, useWindowDimensions().width / REFERENCE_WIDTH);
  const { digitSize, dayPeriodSize, maxFontScale } = METRICS_BY_SIZE[size];
  const isLight = dimmed || size === 'clock';
  const color = dimmed ? colors.onSurfaceVariant : colors.onSurface;
  const digitStyle = {
    color,
    fontFamily: isLight ? fontFamilies.light : fontFamilies.medium,
    fontSize: digitSize * widthScale,
    letterSpacing: digitSize * widthScale * LETTER_SPACING_RATIO,
  };
  const dayPeriodStyle = {
    color,
    fontFamily: isLight ? fontFamilies.regular : fontFamilies.medium,
    fontSize: dayPeriodSize * widthScale,
  };

  return (
    <Text
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
      style={[tabularDigits, digitStyle, style]}
    >
      {time.digits}
      {time.dayPeriod !== null && (
        <Text
          maxFontSizeMultiplier={maxFontScale}
          style={dayPeriodStyle}
        >{` ${time.dayPeriod}`}</Text>
      )}
    </Text>
  );
}
