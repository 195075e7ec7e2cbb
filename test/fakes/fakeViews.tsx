import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import type { GradientProps } from '../../src/core/platform/SharingServices';
import type { TimeWheelProps } from '../../src/core/platform/TimeWheel';

export function FakeKeepAwake(): ReactElement {
  return <View testID="keep-awake" />;
}

/** Entering an HH:mm text confirms that time. */
export function FakeTimeWheel({
  isVisible,
  time,
  onConfirm,
  onCancel,
}: TimeWheelProps): ReactElement | null {
  return isVisible ? (
    <TextInput
      aria-label="Time wheel"
      value={time}
      onChangeText={onConfirm}
      onBlur={onCancel}
    />
  ) : null;
}

export function FakeGradient({ style, children }: GradientProps): ReactElement {
  return <View style={style}>{children}</View>;
}
