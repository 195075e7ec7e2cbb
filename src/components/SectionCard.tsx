import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '../theme/spacing';
import { fontFamilies } from '../theme/typography';
import { useAppTheme } from '../theme/useAppTheme';

interface SectionCardProps {
  children: ReactNode;
  /** Shown above the card. */
  title?: string;
  /** 'rows' has no horizontal padding, because a ListRow has its own. */
  variant?: 'padded' | 'rows';
  contentStyle?: StyleProp<ViewStyle>;
}

export function SectionCard({
  children,
  title,
  variant = 'padded',
  contentStyle,
}: SectionCardProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.section}>
      {title ? (
        <Text
          role="heading"
          variant="labelMedium"
          style={[styles.title, { color: colors.primary }]}
        >
          {title}
        </Text>
      ) : null}
      <View
        style={[
          styles.card,
          styles[variant],
          { backgroundColor: colors.surface },
          contentStyle,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.sm, fontFamily: fontFamilies.semiBold },
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { gap: spacing.md, padding: spacing.lg },
  rows: { paddingVertical: spacing.xs },
});
