import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { LAMP_COLORS as colors } from '../../constants/theme';

const OUTLINE = {
  stroke: colors.outline,
  strokeWidth: 5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
const BOWL =
  'M38 122 Q38 110 52 110 H148 Q162 110 162 122 C162 158 136 180 100 180 C64 180 38 158 38 122 Z';
/** In the order in which they light, in degrees from straight up. */
const RAYS = [-90, 90, -60, 60, -30, 30];

function Flame({ brightness }: { brightness: number }) {
  const scale = 0.4 + 0.6 * brightness;
  return (
    <>
      <Circle cx={100} cy={68} r={30 + 36 * brightness} fill={colors.glow} opacity={0.28} />
      <Circle cx={100} cy={68} r={20 + 26 * brightness} fill={colors.glow} opacity={0.4} />
      {RAYS.slice(0, Math.floor(brightness * RAYS.length)).map((angle) => (
        <Path
          key={angle}
          d="M100 19 V7"
          transform={`rotate(${angle} 100 68)`}
          {...OUTLINE}
          stroke={colors.flame}
        />
      ))}
      <G transform={`translate(100 94) scale(${scale})`}>
        <Path
          d="M3 -68 C8 -52 26 -42 26 -23 C26 -8 14 0 0 0 C-14 0 -26 -8 -26 -23 C-26 -42 -4 -48 3 -68 Z"
          fill={colors.flame}
          {...OUTLINE}
          strokeWidth={OUTLINE.strokeWidth / Math.sqrt(scale)}
        />
        <Path
          d="M1 -38 C5 -30 12 -26 12 -18 C12 -11 6 -7 0 -7 C-6 -7 -12 -11 -12 -18 C-12 -26 -3 -29 1 -38 Z"
          fill={colors.heart}
        />
      </G>
    </>
  );
}

function Face({ brightness }: { brightness: number }) {
  if (brightness === 0) {
    return (
      <Path
        d="M70 138 Q78 146 86 138 M114 138 Q122 146 130 138 M96 156 H104"
        fill="none"
        {...OUTLINE}
      />
    );
  }
  return (
    <>
      <Ellipse cx={78} cy={138} rx={5.5} ry={7} fill={colors.outline} />
      <Ellipse cx={122} cy={138} rx={5.5} ry={7} fill={colors.outline} />
      <Circle cx={80} cy={135.5} r={2} fill={colors.heart} />
      <Circle cx={124} cy={135.5} r={2} fill={colors.heart} />
      <Path d={`M90 150 Q100 ${157 + 10 * brightness} 110 150`} fill="none" {...OUTLINE} />
    </>
  );
}

/** The mascot. It sleeps at brightness 0 and is in full flame at 1. */
export const Lamp = memo(function Lamp({ brightness, size }: { brightness: number; size: number }) {
  return (
    <View aria-hidden testID="lamp">
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Path d="M100 100 V91 Q100 85 105 83" fill="none" {...OUTLINE} stroke={colors.brass} />
        {brightness > 0 && <Flame brightness={brightness} />}
        <Circle cx={166} cy={134} r={15} fill="none" {...OUTLINE} strokeWidth={16} />
        <Circle cx={166} cy={134} r={15} fill="none" stroke={colors.shade} strokeWidth={6} />
        <Path
          d="M80 174 L70 188 Q68 194 76 194 H124 Q132 194 130 188 L120 174 Z"
          fill={colors.shade}
          {...OUTLINE}
        />
        <Path d="M80 110 Q80 97 92 97 H108 Q120 97 120 110 Z" fill={colors.brass} {...OUTLINE} />
        <Path d={BOWL} fill={colors.clay} />
        <Path d="M38 122 Q38 110 52 110 H148 Q162 110 162 122 Z" fill={colors.brass} />
        <Path d={BOWL} fill="none" {...OUTLINE} />
        <Ellipse cx={64} cy={151} rx={7} ry={4.5} fill={colors.cheek} />
        <Ellipse cx={136} cy={151} rx={7} ry={4.5} fill={colors.cheek} />
        <Face brightness={brightness} />
      </Svg>
    </View>
  );
});
