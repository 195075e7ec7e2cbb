import type { Theme } from '@react-navigation/native';

import type { AppTheme } from './themes';
import { fontFamilies } from './typography';

export function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: '400' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: '400' },
      bold: { fontFamily: fontFamilies.semiBold, fontWeight: '400' },
      heavy: { fontFamily: fontFamilies.semiBold, fontWeight: '400' },
    },
  };
}
