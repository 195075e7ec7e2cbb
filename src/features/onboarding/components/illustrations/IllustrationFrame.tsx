import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { spacing } from '../../../../theme/spacing';

const ENTRY_SPRING = { duration: 450, dampingRatio: 0.6 };
const ENTRY_OFFSET = spacing.xl;

/** Centers a decorative picture in the sky and springs it into view. */
export function IllustrationFrame({
  children,
}: PropsWithChildren): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withSpring(1, ENTRY_SPRING));
  }, [progress]);

  const entryStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }));

  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.illustration, entryStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', pointerEvents: 'none' },
  illustration: { alignItems: 'center', paddingHorizontal: spacing.xl },
});
