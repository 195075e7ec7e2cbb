import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

export function OrDivider(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View style={styles.row}>
      <Divider bold style={styles.line} />
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {t('account.signIn.or')}
      </Text>
      <Divider bold style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
  },
  line: { flex: 1 },
});
