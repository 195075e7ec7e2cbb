import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces Android's back action with `onPress`. Null leaves the default action. */
export function useBackButton(onPress: (() => void) | null): void {
  const isEnabled = onPress !== null;
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
