import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from '../SharingServices';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient(props: GradientProps): ReactElement {
  return <LinearGradient {...props} start={TOP_LEFT} end={BOTTOM_RIGHT} />;
}
