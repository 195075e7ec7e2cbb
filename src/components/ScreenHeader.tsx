import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../theme/typography';
import type { ComponentAction } from './ComponentAction';
import { RoundIconButton } from './RoundIconButton';

interface ScreenHeaderProps {
  title?: string;
  leadingAction?: Required<ComponentAction>;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leadingAction,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leadingAction && (
        <RoundIconButton {...leadingAction} style={styles.leadingAction} />
      )}
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="titleLarge"
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.xs,
  },
  leadingAction: { marginEnd: -spacing.xs },
  title: { flex: 1, paddingHorizontal: spacing.sm },
});
