import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../theme/typography';
import { useAppTheme } from '../theme/useAppTheme';
import { ModalSurface } from './ModalSurface';
import { PillButton } from './PillButton';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  body?: string;
  confirmLabel: string;
  /** Omit it for a notice with a single button. */
  cancelLabel?: string;
  onConfirm: () => void;
  /** Also called for the backdrop and the system back action. */
  onCancel: () => void;
  /** Called after the exit animation. iOS cannot present another modal before then. */
  onHidden?: () => void;
  destructive?: boolean;
  loading?: boolean;
  /** Stays between the scrolling body and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  onHidden,
  destructive = false,
  loading = false,
  children,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <ModalSurface
      visible={visible}
      position="center"
      onDismiss={onCancel}
      onHidden={onHidden}
      style={[styles.dialog, { marginBottom: insets.bottom + spacing.lg }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text
          role="heading"
          variant="headlineSmall"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          {title}
        </Text>
        {body ? (
          <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
            {body}
          </Text>
        ) : null}
      </ScrollView>
      {children ? <View style={styles.fixedContent}>{children}</View> : null}
      <View style={styles.actions}>
        {cancelLabel ? (
          <PillButton
            label={cancelLabel}
            variant="tonal"
            onPress={onCancel}
            style={styles.action}
          />
        ) : null}
        <PillButton
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={loading}
          onPress={onConfirm}
          style={styles.action}
        />
      </View>
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '100%', maxWidth: 400, borderRadius: radius.sheet },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  fixedContent: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.md,
  },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
