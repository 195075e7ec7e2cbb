import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';

import type { SnackbarMessage } from '../atoms/snackbarAtoms';
import { PillButton } from '../components/PillButton';
import { RoundIconButton } from '../components/RoundIconButton';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';

interface MessageSnackbarProps {
  message: SnackbarMessage;
  /** The distance above the bottom safe-area inset. */
  bottomOffset: number;
  onDismiss: () => void;
}

export function MessageSnackbar({
  message: { text, action },
  bottomOffset,
  onDismiss,
}: MessageSnackbarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // It replaces Paper's live region, which only Android supports.
  useAnnouncement(text);

  return (
    <Snackbar
      visible
      accessibilityLiveRegion="none"
      duration={Infinity}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom: bottomOffset }}
      contentStyle={styles.content}
      style={styles.snackbar}
    >
      <View style={[styles.row, action && styles.rowWithAction]}>
        {/* Paper's `action` prop cannot wrap a long label below the text. */}
        <View style={styles.message}>
          <Text
            variant="bodyMedium"
            style={[styles.text, { color: colors.inverseOnSurface }]}
          >
            {text}
          </Text>
          {action && (
            <PillButton
              variant="inverse"
              size="small"
              label={action.label}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
              style={styles.action}
            />
          )}
        </View>
        <RoundIconButton
          variant="inverse"
          icon="close"
          label={t('common.hideMessage')}
          onPress={onDismiss}
        />
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.md },
  content: { marginHorizontal: spacing.xs, marginVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithAction: { alignItems: 'flex-end' },
  message: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingStart: spacing.md,
    paddingVertical: spacing.md,
  },
  action: { maxWidth: '100%', paddingHorizontal: spacing.md },
});
