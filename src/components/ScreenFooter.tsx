import { useSetAtom } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  type LayoutRectangle,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { footerLayoutsAtom } from '../atoms/snackbarAtoms';
import { spacing } from '../theme/spacing';

interface ScreenFooterProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Registers its layout while mounted, so that a snackbar appears above its buttons. */
export function ScreenFooter({
  children,
  style,
}: ScreenFooterProps): ReactElement {
  const setFooterLayouts = useSetAtom(footerLayoutsAtom);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    if (layout === null) {
      return;
    }
    setFooterLayouts(layouts => [...layouts, layout]);
    return () =>
      setFooterLayouts(layouts => layouts.filter(item => item !== layout));
  }, [layout, setFooterLayouts]);

  return (
    <View
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={[styles.footer, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
