import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_TARGET, radius } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';
import { AppIcon, type IconName } from './AppIcon';
import { type ButtonVariant, getButtonColors } from './buttonColors';

interface RoundIconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RoundIconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_TARGET,
  disabled = false,
  style,
}: RoundIconButtonProps): ReactElement {
  const { backgroundColor, color, rippleColor } = getButtonColors(
    useAppTheme(),
    variant,
    disabled,
  );

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      rippleColor={rippleColor}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor },
        style,
      ]}
    >
      <AppIcon name={icon} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
