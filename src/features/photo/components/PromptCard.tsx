import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { ComponentAction } from '../../../components/ComponentAction';
import { RoundIconButton } from '../../../components/RoundIconButton';
import { skyColors } from '../../../theme/sky';
import { radius, spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';

/** A longer prompt is set smaller, so that it leaves room for the viewfinder. */
const MAX_LARGE_PROMPT_LENGTH = 22;

export interface PromptCardProps {
  caption: string;
  prompt: string;
  /** Absent while an alarm rings. */
  exitAction?: ComponentAction;
}

export function PromptCard({
  caption,
  prompt,
  exitAction,
}: PromptCardProps): ReactElement {
  const isLong = prompt.length > MAX_LARGE_PROMPT_LENGTH;
  const textStyle = [styles.text, !exitAction && styles.centeredText];

  return (
    <View style={styles.card}>
      {exitAction && <RoundIconButton icon="close" {...exitAction} />}
      <View style={styles.textColumn}>
        <Text
          variant="bodyMedium"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={textStyle}
        >
          {caption}
        </Text>
        <Text
          role="heading"
          variant={isLong ? 'titleMedium' : 'headlineSmall'}
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={textStyle}
        >
          {prompt}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: skyColors.darkOverlay,
  },
  textColumn: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
  text: { color: skyColors.onDark },
  centeredText: { textAlign: 'center' },
});
