import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';

const TRANSITION_DURATION_MS = 220;
// react-native-animatable replaces a duration of 0 with its default of one second.
const REDUCED_MOTION_DURATION_MS = 1;

const ANIMATIONS_BY_POSITION = {
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
} as const;

interface ModalSurfaceProps {
  visible: boolean;
  position: keyof typeof ANIMATIONS_BY_POSITION;
  onDismiss: () => void;
  onHidden?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ModalSurface({
  visible,
  position,
  onDismiss,
  onHidden,
  style,
  children,
}: ModalSurfaceProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // On Android the window height can exclude the system bars, which the backdrop must cover.
  const frame = useSafeAreaFrame();
  const durationMs = useReducedMotion()
    ? REDUCED_MOTION_DURATION_MS
    : TRANSITION_DURATION_MS;

  return (
    <Modal
      {...ANIMATIONS_BY_POSITION[position]}
      isVisible={visible}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.scrim}
      backdropOpacity={0.6}
      deviceHeight={frame.height}
      statusBarTranslucent
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onModalHide={() => onHidden?.()}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, styles[position]]}
      >
        <View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.surface,
            {
              marginTop: insets.top + spacing.lg,
              backgroundColor: colors.surface,
            },
            style,
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  bottom: { justifyContent: 'flex-end' },
  surface: { flexShrink: 1, overflow: 'hidden' },
});
