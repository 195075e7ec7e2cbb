import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import type { Offer } from '../services/offers';

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function OfferCard({
  offer,
  isSelected,
  disabled,
  onPress,
}: OfferCardProps): ReactElement {
  const { colors } = useAppTheme();
  const borderColor = isSelected ? colors.accent : colors.surface;

  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.content, { borderColor }]}>
        <AppIcon
          name={isSelected ? 'check-circle' : 'radiobox-blank'}
          color={isSelected ? colors.accent : colors.onSurfaceVariant}
        />
        <View style={styles.details}>
          <View style={styles.summary}>
            <Text variant="titleMedium">{offer.name}</Text>
            <Text
              variant="bodyMedium"
              style={{ color: colors.onSurfaceVariant }}
            >
              {offer.caption}
            </Text>
          </View>
          <Text variant="labelLarge">{offer.price}</Text>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md - 2,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  summary: { maxWidth: '100%' },
});
