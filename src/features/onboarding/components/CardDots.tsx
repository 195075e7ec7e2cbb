import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

const CARD_NUMBERS = [1, 2, 3];

interface CardDotsProps {
  cardNumber: number;
}

export function CardDots({ cardNumber }: CardDotsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.cardPosition', {
        cardNumber,
        cardCount: CARD_NUMBERS.length,
      })}
      style={styles.dots}
    >
      {CARD_NUMBERS.map(dotNumber => (
        <View
          key={dotNumber}
          style={
            dotNumber === cardNumber
              ? [
                  styles.dot,
                  styles.currentDot,
                  { backgroundColor: colors.accent },
                ]
              : [styles.dot, { backgroundColor: colors.outline }]
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
  currentDot: { width: spacing.xl },
});
