import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

interface CodeSourceOptionsProps {
  description: string;
  onScan: () => void;
  onGenerate: () => void;
}

export function CodeSourceOptions({
  description,
  onScan,
  onGenerate,
}: CodeSourceOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <>
      <Text
        variant="bodyMedium"
        style={[styles.description, { color: colors.onSurfaceVariant }]}
      >
        {description}
      </Text>
      <ListRow
        icon="barcode-scan"
        title={t('code.setup.scan')}
        description={t('code.setup.scanDescription')}
        showChevron
        onPress={onScan}
      />
      <ListRow
        icon="qrcode-plus"
        title={t('code.setup.generate')}
        description={t('code.setup.generateDescription')}
        showChevron
        onPress={onGenerate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  description: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
