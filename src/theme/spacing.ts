export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radius = {
  sm: 8,
  md: 16,
  card: 24,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_TARGET = 44;
