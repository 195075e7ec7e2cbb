import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import { useAppTheme } from '../theme/useAppTheme';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon with a type-checked name. Screen readers skip it. */
export function AppIcon({
  name,
  size = 24,
  color,
}: AppIconProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurface}
      style={{ lineHeight: size }}
    />
  );
}
