import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { View } from 'react-native';
import { TINT, type ColorName, type Tone } from '../../constants/theme';
import { useDirection } from '../../hooks/useLocale';
import { usePalette } from '../../hooks/usePalette';

export type IconName = keyof typeof MaterialIcons.glyphMap;

const DIRECTIONAL: IconName[] = ['arrow-back', 'chevron-right', 'logout', 'login'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'ink' }: Props) {
  const mirrored = useDirection() === 'rtl' && DIRECTIONAL.includes(name);
  return (
    <View aria-hidden style={{ transform: [{ scaleX: mirrored ? -1 : 1 }] }}>
      <MaterialIcons name={name} size={size} color={usePalette()[color]} />
    </View>
  );
}

export function IconBadge({ name, tone, size = 40 }: Omit<Props, 'color'> & { tone: Tone }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TINT[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size * 0.55} color={`${tone}-ink`} />
    </View>
  );
}
