import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_TARGET, spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';
import { AppIcon, type IconName } from './AppIcon';
import { type ButtonVariant, getButtonColors } from './buttonColors';

const METRICS_BY_SIZE = {
  small: {
    minHeight: MIN_TOUCH_TARGET,
    iconSize: 20,
    textVariant: 'titleSmall',
  },
  regular: { minHeight: 56, iconSize: 22, textVariant: 'titleMedium' },
  large: { minHeight: 72, iconSize: 26, textVariant: 'headlineSmall' },
} as const;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof METRICS_BY_SIZE;
  icon?: IconName;
  /** Shows a spinner instead of the icon and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** The accessible name, where `label` is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: PillButtonProps): ReactElement {
  const { backgroundColor, color, rippleColor } = getButtonColors(
    useAppTheme(),
    variant,
    disabled,
  );
  const { minHeight, iconSize, textVariant } = METRICS_BY_SIZE[size];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      rippleColor={rippleColor}
      style={[
        styles.button,
        { minHeight, borderRadius: minHeight / 2, backgroundColor },
        style,
      ]}
    >
      <View style={styles.content}>
        {loading && <ActivityIndicator aria-hidden color={color} />}
        {icon && !loading && (
          <AppIcon name={icon} size={iconSize} color={color} />
        )}
        <Text variant={textVariant} style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
