import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { BackHeader } from '../../../components/BackHeader';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import type { LicenseCatalog } from '../services/LicenseCatalog';
import generatedCatalog from '../services/licenses.generated.json';

const { entries, texts }: LicenseCatalog = generatedCatalog;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // Separate from the visibility, so that the text stays during the exit animation.
  const [selectedEntry, setSelectedEntry] = useState(entries[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const secondaryTextStyle = { color: colors.onSurfaceVariant };

  return (
    <Screen
      scrollable={false}
      header={<BackHeader title={t('settings.licenses.title')} />}
    >
      <FlatList
        data={entries}
        ListHeaderComponent={
          <Text
            variant="bodyLarge"
            style={[styles.introduction, secondaryTextStyle]}
          >
            {t('settings.licenses.introduction')}
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            description={item.license}
            showChevron
            onPress={() => {
              setSelectedEntry(item);
              setIsSheetVisible(true);
            }}
          />
        )}
        style={[styles.list, { backgroundColor: colors.surface }]}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={selectedEntry.name}
        closeLabel={t('common.close')}
        onClose={() => setIsSheetVisible(false)}
      >
        {selectedEntry.copyrights.length > 0 && (
          <Text variant="titleSmall">
            {selectedEntry.copyrights.join('\n')}
          </Text>
        )}
        {selectedEntry.notice !== undefined && (
          <Text variant="bodyMedium">{selectedEntry.notice}</Text>
        )}
        {/* iOS can fail to draw a very tall Text, so each paragraph has its own. */}
        {texts[selectedEntry.textIndex]
          .split('\n\n')
          .map((paragraph, index) => (
            <Text key={index} variant="bodyMedium" style={secondaryTextStyle}>
              {paragraph}
            </Text>
          ))}
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radius.card },
  introduction: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
