import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { skyColors } from '../theme/sky';
import { spacing } from '../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../theme/typography';

interface HeadlineMessageProps {
  title: string;
  body?: string;
}

/** The main message of a HorizonScreen, for its near hill. */
export function HeadlineMessage({
  title,
  body,
}: HeadlineMessageProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  // These messages replace each other within one route, which no screen reader reports.
  useAnnouncement(title);

  return (
    <View style={[styles.message, isShortWindow && styles.compactMessage]}>
      <Text
        role="heading"
        variant={isShortWindow ? 'headlineMedium' : 'headlineLarge'}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.text}
      >
        {title}
      </Text>
      {body ? (
        <Text
          variant="bodyLarge"
          style={[styles.text, styles.body, !isShortWindow && styles.largeBody]}
        >
          {body}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.md, paddingVertical: spacing.lg },
  compactMessage: { gap: spacing.sm, paddingVertical: spacing.sm },
  text: { color: skyColors.onDark, textAlign: 'center' },
  body: { opacity: 0.86 },
  largeBody: { fontSize: 18, lineHeight: 26 },
});
