import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { skyColors } from '../theme/sky';
import { radius, spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';
import { AppIcon, type IconName } from './AppIcon';

interface StatusPillProps {
  label: string;
  icon?: IconName;
  /** 'sky' is translucent, for use over a SkyScene or a camera preview. */
  tone?: 'tertiary' | 'sky';
  size?: 'regular' | 'large';
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({
  label,
  icon,
  tone = 'tertiary',
  size = 'regular',
  style,
}: StatusPillProps): ReactElement {
  const { colors } = useAppTheme();
  const isOnSky = tone === 'sky';
  const isLarge = size === 'large';
  const backgroundColor = isOnSky
    ? skyColors.darkOverlay
    : colors.tertiaryContainer;
  const color = isOnSky ? skyColors.onDark : colors.onTertiaryContainer;

  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {icon && (
        <AppIcon
          name={icon}
          size={isLarge ? 22 : 18}
          color={isOnSky ? colors.accent : color}
        />
      )}
      <Text
        variant="labelLarge"
        style={[styles.label, isLarge && styles.largeLabel, { color }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 18, lineHeight: 26 },
});
