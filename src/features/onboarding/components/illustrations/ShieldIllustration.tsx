import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { skyColors, skyPalettes } from '../../../../theme/sky';
import { MIN_TOUCH_TARGET, spacing } from '../../../../theme/spacing';

const SIZE = 140;
const SHIELD_PATH =
  'M-3,-41 Q0,-43 3,-41 Q17,-32 31,-31 Q35,-30.5 35,-27 V-2 Q35,28 2,42 Q0,43 -2,42 Q-35,28 -35,-2 V-27 Q-35,-30.5 -31,-31 Q-17,-32 -3,-41 Z';
const CHECK_PATH = 'M-14,0 L-4,10 L15,-11';
const HALO_SCALES = [1.6, 1.3];

export function ShieldIllustration(): ReactElement {
  const gradientId = useId();
  const { halo, haloOpacity, nearHill } = skyPalettes.night;

  return (
    <Svg
      width={SIZE}
      height={SIZE}
      viewBox="-70 -70 140 140"
      style={styles.shield}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={skyColors.sunTop} />
          <Stop offset={1} stopColor={skyColors.sunBottom} />
        </LinearGradient>
      </Defs>
      {HALO_SCALES.map(scale => (
        <Path
          key={scale}
          d={SHIELD_PATH}
          transform={`scale(${scale})`}
          fill={halo}
          fillOpacity={haloOpacity}
        />
      ))}
      <Path d={SHIELD_PATH} fill={`url(#${gradientId})`} />
      <Path
        d={CHECK_PATH}
        fill="none"
        stroke={nearHill}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // It rises between the header's buttons, which leaves more height for the warnings.
  shield: { marginTop: -MIN_TOUCH_TARGET, marginBottom: spacing.lg },
});
