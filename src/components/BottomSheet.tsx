import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../theme/spacing';
import { ModalSurface } from './ModalSurface';
import { RoundIconButton } from './RoundIconButton';
import { ScreenHeader } from './ScreenHeader';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  /** The accessible name of the close button. */
  closeLabel: string;
  /** Also called for the backdrop and the system back action. */
  onClose: () => void;
  /** Called after the exit animation. iOS cannot present another modal before then. */
  onHidden?: () => void;
  /** 'rows' has no horizontal padding, because a ListRow has its own. */
  variant?: 'padded' | 'rows';
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  visible,
  title,
  closeLabel,
  onClose,
  onHidden,
  variant = 'padded',
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <ModalSurface
      visible={visible}
      position="bottom"
      onDismiss={onClose}
      onHidden={onHidden}
      style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      <ScreenHeader
        title={title}
        trailing={
          <RoundIconButton icon="close" label={closeLabel} onPress={onClose} />
        }
      />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={variant === 'padded' && styles.padded}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.padded}>{footer}</View> : null}
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  sheet: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  padded: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
  },
});
