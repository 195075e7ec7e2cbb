import type { AppTheme } from '../theme/themes';

export type ButtonVariant =
  | 'primary'
  | 'accent'
  | 'tonal'
  | 'danger'
  | 'white'
  | 'text'
  | 'plain'
  | 'inverse';

interface ButtonColors {
  backgroundColor: string;
  color: string;
  rippleColor?: string;
}

/** 12% opacity, as the alpha digits of a hexadecimal color. */
const RIPPLE_ALPHA = '1F';

export function getButtonColors(
  { colors }: AppTheme,
  variant: ButtonVariant,
  disabled: boolean,
): ButtonColors {
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    accent: { backgroundColor: colors.accent, color: colors.onAccent },
    tonal: { backgroundColor: colors.surfaceVariant, color: colors.onSurface },
    danger: { backgroundColor: colors.error, color: colors.onError },
    // Sign in with Apple requires pure black on pure white.
    white: { backgroundColor: '#FFFFFF', color: '#000000' },
    text: { backgroundColor: 'transparent', color: colors.primary },
    plain: { backgroundColor: 'transparent', color: colors.onSurface },
    inverse: { backgroundColor: 'transparent', color: colors.inversePrimary },
  };
  const { backgroundColor, color } = colorsByVariant[variant];

  if (disabled) {
    const isTransparent = backgroundColor === 'transparent';
    return {
      backgroundColor: isTransparent ? 'transparent' : colors.surfaceDisabled,
      color: colors.onSurfaceDisabled,
    };
  }
  return { backgroundColor, color, rippleColor: color + RIPPLE_ALPHA };
}
