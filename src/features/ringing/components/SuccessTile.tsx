import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { skyColors } from '../../../theme/sky';
import { radius, spacing } from '../../../theme/spacing';

/** A translucent card on the day sky, which a screen reader reads as one element. */
export function SuccessTile({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessible style={styles.tile}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '44%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: skyColors.lightOverlay,
  },
});
