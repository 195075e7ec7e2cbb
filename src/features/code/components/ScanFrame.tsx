import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { skyColors } from '../../../theme/sky';
import { useAppTheme } from '../../../theme/useAppTheme';

// The paths draw the top left corner of a 260-unit square.
const CORNER_MASK_PATH = 'M0 0H33A33 33 0 0 0 0 33Z';
const CORNER_BRACKET_PATH = 'M3 60V33A30 30 0 0 1 33 3H60';
const CORNER_ANGLES = [0, 90, 180, 270];

interface ScanFrameProps {
  size: number;
}

/** The undimmed window of the scanner. */
export function ScanFrame({ size }: ScanFrameProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 260 260">
      {CORNER_ANGLES.map(angle => (
        <G key={angle} transform={`rotate(${angle} 130 130)`}>
          <Path d={CORNER_MASK_PATH} fill={skyColors.darkOverlay} />
          <Path
            d={CORNER_BRACKET_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </G>
      ))}
    </Svg>
  );
}
