import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppIcon, type IconName } from '../../../components/AppIcon';
import { getButtonColors } from '../../../components/buttonColors';
import { MIN_TOUCH_TARGET, radius } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

interface StepButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  disabled: boolean;
  /** Called once for a tap, and repeatedly while the button is held. */
  onStep: () => void;
}

export function StepButton({
  icon,
  label,
  disabled,
  onStep,
}: StepButtonProps): ReactElement {
  const { backgroundColor, color } = getButtonColors(
    useAppTheme(),
    'tonal',
    disabled,
  );
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A button that becomes disabled while held may never report its release.
  if (isHeld && disabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    repeatStep();
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        { backgroundColor },
      ]}
    >
      <AppIcon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { opacity: 0.6 },
});
