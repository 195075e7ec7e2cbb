import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  /** Drawn edge to edge behind the content, such as a SkyScene. */
  background?: ReactNode;
  scrollable?: boolean;
  /** The safe-area edges to pad. A screen above the tab bar passes ['top']. */
  edges?: readonly ('top' | 'bottom')[];
  contentStyle?: StyleProp<ViewStyle>;
  footerStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  background,
  scrollable = true,
  edges = ['top', 'bottom'],
  contentStyle,
  footerStyle,
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = edges.includes('bottom') ? insets.bottom : 0;
  // Without a footer, content scrolls under the home indicator and ends above it.
  const scrollInset = scrollable && !footer ? bottomInset : 0;
  const safeAreaStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: bottomInset - scrollInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {background}
      {/* An edge-to-edge Android window does not resize for the keyboard, so both systems pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, safeAreaStyle]}>
          {header}
          {scrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.fill}
              contentContainerStyle={[
                styles.scrollContent,
                { paddingBottom: scrollInset },
              ]}
            >
              <View style={[styles.content, contentStyle]}>{children}</View>
            </ScrollView>
          ) : (
            <View style={[styles.fill, styles.content, contentStyle]}>
              {children}
            </View>
          )}
          {footer ? (
            <ScreenFooter style={footerStyle}>{footer}</ScreenFooter>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
