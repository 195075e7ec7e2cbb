import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon, type IconName } from '../../../components/AppIcon';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  body: string;
}

export function ExplanationRow({
  icon,
  title,
  body,
}: ExplanationRowProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View accessible style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
        <AppIcon name={icon} size={22} color={colors.onPrimaryContainer} />
      </View>
      <View style={styles.text}>
        <Text variant="titleSmall">{title}</Text>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
});
