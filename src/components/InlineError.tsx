import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';
import { AppIcon } from './AppIcon';

interface InlineErrorProps {
  message: string;
}

export function InlineError({ message }: InlineErrorProps): ReactElement {
  const { colors } = useAppTheme();

  // The alert role alone does not make VoiceOver or TalkBack speak.
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <AppIcon name="alert-circle-outline" size={18} color={colors.error} />
      <Text
        variant="bodyMedium"
        style={[styles.message, { color: colors.error }]}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
