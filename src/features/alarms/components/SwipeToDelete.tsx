import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppIcon } from '../../../components/AppIcon';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

interface SwipeToDeleteProps {
  onSwipe: () => void;
  /** Controls must be disabled while `isSwiping`, so that releasing a swipe presses none. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({
  onSwipe,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { colors } = useAppTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function renderIndicator(): ReactElement {
    return (
      <View
        style={[
          styles.indicator,
          !isSwiping && styles.hidden,
          { backgroundColor: colors.error },
        ]}
      >
        <AppIcon name="delete-outline" size={28} color={colors.onError} />
      </View>
    );
  }

  function handleSwipe(): void {
    swipeableRef.current?.close();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      renderRightActions={renderIndicator}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      {/* A cancelled swipe reports no close, so the next touch also ends it. */}
      <View onTouchStart={() => setIsSwiping(false)}>
        {children(isSwiping)}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  indicator: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginStart: spacing.sm,
    borderRadius: radius.card,
  },
  // At rest it would tint the antialiased corners of the card above it.
  hidden: { opacity: 0 },
});
