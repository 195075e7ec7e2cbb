import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../theme/typography';
import { useAppTheme } from '../theme/useAppTheme';
import type { ComponentAction } from './ComponentAction';
import { PillButton } from './PillButton';
import { skyPresets } from './sky/skyPresets';
import { SkyScene } from './SkyScene';

interface EmptyStateProps {
  title: string;
  body: string;
  action?: ComponentAction;
}

export function EmptyState({
  title,
  body,
  action,
}: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <SkyScene {...skyPresets.emptyState} />
      </View>
      <Text
        role="heading"
        variant="headlineSmall"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.text}
      >
        {title}
      </Text>
      <Text
        variant="bodyLarge"
        style={[styles.text, { color: colors.onSurfaceVariant }]}
      >
        {body}
      </Text>
      {action && <PillButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  illustration: {
    width: 140,
    height: 140,
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  text: { textAlign: 'center' },
  action: { maxWidth: '100%', marginTop: spacing.md },
});
