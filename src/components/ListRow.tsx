import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';
import { AppIcon, type IconName } from './AppIcon';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** A row whose trailing node is a control takes no `onPress`. */
  trailing?: ReactNode;
  showChevron?: boolean;
  destructive?: boolean;
  /** When defined, the row is a radio button with this state. */
  checked?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  trailing,
  showChevron = false,
  destructive = false,
  checked,
  disabled = false,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const isRadio = checked !== undefined;

  const content = (
    <View style={[styles.row, disabled && styles.disabled]}>
      {isRadio && (
        <AppIcon
          name={checked ? 'radiobox-marked' : 'radiobox-blank'}
          color={checked ? colors.primary : colors.onSurfaceVariant}
        />
      )}
      {icon && (
        <AppIcon
          name={icon}
          color={destructive ? colors.error : colors.onSurfaceVariant}
        />
      )}
      <View style={styles.text}>
        <Text
          variant="bodyLarge"
          style={destructive && { color: colors.error }}
        >
          {title}
        </Text>
        {description ? (
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
      {showChevron && (
        <AppIcon name="chevron-right" color={colors.onSurfaceVariant} />
      )}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple
      role={isRadio ? 'radio' : 'button'}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  disabled: { opacity: 0.5 },
});
