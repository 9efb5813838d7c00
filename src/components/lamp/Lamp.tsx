import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { LAMP_COLORS as colors } from '../../constants/theme';

const OUTLINE = {
  stroke: colors.outline,
  strokeWidth: 4.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
const GLASS =
  'M85 14 H115 C113 40 137 50 137 78 C137 94 128 104 120 110 H80 C72 104 63 94 63 78 C63 50 87 40 85 14 Z';
const FLAME =
  'M2 -62 C6 -47 23 -39 23 -21 C23 -7 12 0 0 0 C-12 0 -23 -7 -23 -21 C-23 -39 -4 -45 2 -62 Z';
/** In degrees from straight up. They light in pairs, from the bottom. */
const RAYS = [100, 72, 44];

function Glow({ brightness }: { brightness: number }) {
  const lit = RAYS.slice(0, Math.floor(brightness * RAYS.length));
  return (
    <>
      <Circle cx={100} cy={76} r={42 + 34 * brightness} fill={colors.glow} opacity={0.25} />
      <Circle cx={100} cy={76} r={34 + 20 * brightness} fill={colors.glow} opacity={0.4} />
      {lit
        .flatMap((angle) => [angle, -angle])
        .map((angle) => (
          <Path
            key={angle}
            d="M100 26 V11"
            transform={`rotate(${angle} 100 76)`}
            {...OUTLINE}
            stroke={colors.flame}
          />
        ))}
    </>
  );
}

function Flame({ brightness }: { brightness: number }) {
  return (
    <G transform={`translate(100 103) scale(${0.35 + 0.65 * brightness})`}>
      <Path d={FLAME} fill={colors.flame} />
      <Path d={FLAME} fill={colors.heart} transform="translate(0 -4) scale(0.52)" />
    </G>
  );
}

function Face({ brightness }: { brightness: number }) {
  if (brightness === 0) {
    return (
      <Path
        d="M72 147 Q80 155 88 147 M112 147 Q120 155 128 147 M96 164 Q100 167 104 164"
        fill="none"
        {...OUTLINE}
      />
    );
  }
  return (
    <>
      <Ellipse cx={80} cy={148} rx={5.5} ry={7} fill={colors.outline} />
      <Ellipse cx={120} cy={148} rx={5.5} ry={7} fill={colors.outline} />
      <Circle cx={82} cy={145.5} r={2} fill={colors.heart} />
      <Circle cx={122} cy={145.5} r={2} fill={colors.heart} />
      <Path d={`M91 159 Q100 ${165 + 8 * brightness} 109 159`} fill="none" {...OUTLINE} />
    </>
  );
}

/** The mascot. It sleeps at brightness 0 and is in full flame at 1. */
export const Lamp = memo(function Lamp({ brightness, size }: { brightness: number; size: number }) {
  const awake = brightness > 0;
  return (
    <View aria-hidden testID="lamp">
      <Svg width={size} height={size} viewBox="0 0 200 200">
        {awake && <Glow brightness={brightness} />}
        <Path d={GLASS} fill={awake ? colors.warmGlass : colors.coldGlass} {...OUTLINE} />
        <Path d="M100 108 V97" {...OUTLINE} />
        {awake ? (
          <Flame brightness={brightness} />
        ) : (
          <Path d="M74 82 Q73 68 82 57" fill="none" {...OUTLINE} stroke={colors.heart} />
        )}
        <Rect x={68} y={178} width={64} height={17} rx={8} fill={colors.brass} {...OUTLINE} />
        <Rect x={48} y={120} width={104} height={63} rx={31} fill={colors.body} {...OUTLINE} />
        <Rect x={72} y={108} width={56} height={16} rx={7} fill={colors.brass} {...OUTLINE} />
        <Ellipse cx={67} cy={160} rx={7} ry={4.5} fill={colors.cheek} />
        <Ellipse cx={133} cy={160} rx={7} ry={4.5} fill={colors.cheek} />
        <Face brightness={brightness} />
      </Svg>
    </View>
  );
});
