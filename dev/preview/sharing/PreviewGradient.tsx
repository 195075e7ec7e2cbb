import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GradientProps } from '../../../src/core/platform/SharingServices';

export function PreviewGradient({
  colors,
  style,
  children,
}: GradientProps): ReactElement {
  return (
    <View style={style}>
      <div
        style={{
          ...BACKGROUND_STYLE,
          background: `linear-gradient(to bottom right, ${colors.join()})`,
        }}
      />
      {children}
    </View>
  );
}

const BACKGROUND_STYLE = {
  position: 'absolute',
  inset: 0,
  borderRadius: 'inherit',
} as const;
