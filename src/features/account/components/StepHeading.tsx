import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

interface StepHeadingProps {
  title: string;
  /** The text under the title. */
  children?: ReactNode;
}

export function StepHeading({
  title,
  children,
}: StepHeadingProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="headlineLarge"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
      >
        {title}
      </Text>
      {children ? (
        <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
          {children}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, marginTop: spacing.sm, marginBottom: spacing.md },
});
