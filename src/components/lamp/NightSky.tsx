import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { LAMP_COLORS } from '../../constants/theme';

// Plain dots: a crescent or a pointed star would be one tradition's sign.
// prettier-ignore
const STARS = [[9, 9, 2], [24, 20, 3], [41, 7, 2], [58, 17, 2.5], [76, 8, 3], [90, 22, 2], [8, 38, 2.5], [82, 36, 2], [94, 55, 2.5]];

export const NightSky = memo(function NightSky() {
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        {STARS.map(([x, y, radius]) => (
          <Circle
            key={x}
            cx={`${x}%`}
            cy={`${y}%`}
            r={radius}
            fill={LAMP_COLORS.heart}
            opacity={0.7}
          />
        ))}
      </Svg>
    </View>
  );
});
