import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { skyColors, skyPalettes } from '../../../../theme/sky';
import { MIN_TOUCH_TARGET, spacing } from '../../../../theme/spacing';
import { useAppTheme } from '../../../../theme/useAppTheme';

/** As a fraction of the window's height. */
const SIZE_RATIO = 0.37;

const LEGS_PATH = 'M89,108 L72,132 L84,158 M111,108 L128,132 L116,158';
const FEET_PATH = 'M84,164 L75,171 M116,164 L125,171';
const ARMS_PATH = 'M80,60 L60,84 L88,82 M120,60 L140,84 L112,82';
const HAIR_PATH =
  'M82.5,28 C79,13 88,5 97,6 L101,0 L104,6 L110,3 L110,8 C118,12 120,20 117.5,28 C112,22 104,20 97,16 C93,22 88,24 82.5,28 Z';
const FACE_PATH = 'M91,30 q2.5,-3 5,0 M104,30 q2.5,-3 5,0 M95,36 q5,5 10,0';
const MOTION_LINES_PATH = 'M84,182 v8 M100,180 v16 M116,182 v8';

/** A person in mid-air who holds a phone against their chest. */
export function JumperIllustration(): ReactElement {
  const { colors } = useAppTheme();
  const size = Math.round(useWindowDimensions().height * SIZE_RATIO);
  const skinColor = skyColors.sunTop;
  const darkColor = skyPalettes.night.nearHill;

  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" style={styles.jumper}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={FEET_PATH} stroke={colors.onSurface} strokeWidth={11} />
        <Path d={LEGS_PATH} stroke={darkColor} strokeWidth={18} />
        <Rect
          x={79}
          y={49}
          width={42}
          height={64}
          rx={13}
          fill={colors.primary}
        />
        <Path d={ARMS_PATH} stroke={colors.onSurface} strokeWidth={13} />
        <Rect x={91} y={63} width={18} height={31} rx={4} fill={darkColor} />
        <Circle cx={95.5} cy={67.5} r={1.7} fill={colors.primary} />
        <Circle cx={90} cy={82} r={6} fill={skinColor} />
        <Circle cx={110} cy={82} r={6} fill={skinColor} />
        <Circle cx={100} cy={28} r={17.5} fill={skinColor} />
        <Path d={HAIR_PATH} fill={darkColor} />
        <Path d={FACE_PATH} stroke={darkColor} strokeWidth={1.8} />
        <Path
          d={MOTION_LINES_PATH}
          stroke={skyColors.motionLine}
          strokeOpacity={0.85}
          strokeWidth={4}
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  jumper: { marginTop: -MIN_TOUCH_TARGET, marginBottom: spacing.xl },
});
