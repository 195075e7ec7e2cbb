import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { CODE_FORMATS } from '../../../core/platform/Camera';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import type { StoredCode } from '../services/codeSets';

const SQUARE_FORMATS = ['qr', 'dataMatrix', 'aztec'];

interface ScannedCodeSummaryProps {
  code: StoredCode;
}

export function ScannedCodeSummary({
  code,
}: ScannedCodeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = CODE_FORMATS.find(item => item === code.format) ?? 'unknown';

  return (
    <View style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
        <AppIcon
          name={SQUARE_FORMATS.includes(format) ? 'qrcode' : 'barcode'}
          size={32}
          color={colors.onPrimaryContainer}
        />
      </View>
      <View style={styles.text}>
        <Text variant="titleMedium">{t(`code.formats.${format}`)}</Text>
        <Text
          variant="bodyLarge"
          numberOfLines={2}
          style={{ color: colors.onSurfaceVariant }}
        >
          {code.payload}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  icon: { padding: spacing.md, borderRadius: radius.md },
  text: { flex: 1, gap: spacing.xs },
});
