import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon, type IconName } from '../../../components/AppIcon';
import type { ComponentAction } from '../../../components/ComponentAction';
import { PillButton } from '../../../components/PillButton';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

interface RowNoticeProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  hasDivider?: boolean;
  actions?: ComponentAction[];
}

/** A status line within a card. Its actions wrap below a long message. */
export function RowNotice({
  icon,
  message,
  isError = false,
  hasDivider = true,
  actions = [],
}: RowNoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isError ? colors.error : colors.onSurface;

  return (
    <View
      style={[
        styles.notice,
        hasDivider && styles.divider,
        { borderColor: colors.outlineVariant },
      ]}
    >
      <View style={styles.message}>
        <AppIcon name={icon} size={18} color={color} />
        <Text variant="labelMedium" style={[styles.text, { color }]}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(action => (
          <PillButton
            key={action.label}
            {...action}
            variant="tonal"
            size="small"
            style={styles.action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.md,
  },
  divider: { borderTopWidth: 1 },
  message: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  action: { maxWidth: '100%', paddingHorizontal: spacing.lg },
});
