import type { TextStyle } from 'react-native';
import type { MD3Theme } from 'react-native-paper';

/** Each value is both the PostScript name (iOS) and the file name (Android). */
export const fontFamilies = {
  light: 'Outfit-Light',
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
} as const;

export const tabularDigits: TextStyle = { fontVariant: ['tabular-nums'] };

/** `maxFontSizeMultiplier` that keeps one word of a heading within 320 points. */
export const MAX_HEADING_FONT_SCALE = 1.5;

function createVariant(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): MD3Theme['fonts']['bodyLarge'] {
  // The family selects the weight. A bold fontWeight makes Android use the system font.
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: '400',
    letterSpacing: 0,
  };
}

const { regular, medium, semiBold } = fontFamilies;

export const fonts: MD3Theme['fonts'] = {
  default: { fontFamily: regular, fontWeight: '400', letterSpacing: 0 },
  displayLarge: createVariant(semiBold, 56, 66),
  displayMedium: createVariant(semiBold, 46, 56),
  displaySmall: createVariant(semiBold, 40, 48),
  headlineLarge: createVariant(semiBold, 34, 40),
  headlineMedium: createVariant(semiBold, 30, 38),
  headlineSmall: createVariant(semiBold, 24, 30),
  titleLarge: createVariant(medium, 22, 28),
  titleMedium: createVariant(semiBold, 17, 22),
  titleSmall: createVariant(semiBold, 16, 22),
  bodyLarge: createVariant(regular, 16, 22),
  bodyMedium: createVariant(regular, 14, 19),
  bodySmall: createVariant(regular, 12, 16),
  labelLarge: createVariant(medium, 15, 20),
  labelMedium: createVariant(medium, 14, 18),
  labelSmall: createVariant(semiBold, 12, 16),
};
