import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import {
  SKY_GRADIENT_OFFSETS,
  skyColors,
  type SkyPalette,
} from '../../theme/sky';
import { createStars, type Size } from './skyGeometry';

interface SkyBackdropProps {
  palette: SkyPalette;
  size: Size;
  horizonY: number;
}

export function SkyBackdrop({
  palette,
  size,
  horizonY,
}: SkyBackdropProps): ReactElement {
  const gradientId = useId();
  const stars = palette.hasStars ? createStars(size.width, horizonY) : [];

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={horizonY}
        >
          {palette.gradient.map((color, index) => (
            <Stop
              key={color}
              offset={SKY_GRADIENT_OFFSETS[index]}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...size} fill={`url(#${gradientId})`} />
      {stars.map((star, index) => (
        <Circle
          key={index}
          cx={star.x}
          cy={star.y}
          r={star.radius}
          fill={skyColors.star}
          fillOpacity={star.opacity}
        />
      ))}
    </Svg>
  );
}
