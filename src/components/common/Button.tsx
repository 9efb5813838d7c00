import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { useRoomy } from '../../hooks/useRoomy';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: ['border-action bg-action', 'action-on'],
  secondary: ['border-line bg-card', 'action-ink'],
  danger: ['border-line bg-card', 'danger-ink'],
  link: ['border-transparent', 'parent-ink'],
  disabled: ['border-field bg-field', 'muted'],
} satisfies Record<string, [string, ColorName]>;

const SIZES = {
  small: { box: 'rounded-full px-4 py-1.5', text: 'strong', icon: 20 },
  normal: { box: 'rounded-2xl px-4 py-3', text: 'heading', icon: 24 },
  large: { box: 'rounded-3xl px-4 py-4', text: 'title', icon: 32 },
} as const;

interface Props {
  label: string;
  onPress(): void;
  kind?: Exclude<keyof typeof KINDS, 'disabled'>;
  size?: keyof typeof SIZES;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  size = 'normal',
  icon,
  disabled,
  busy,
}: Props) {
  const palette = usePalette();
  const [fill, color] = KINDS[disabled ? 'disabled' : kind];
  const shape = SIZES[!useRoomy() && size === 'large' ? 'normal' : size];

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-2 border-2 ${shape.box} ${fill}`}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!busy && icon && <Icon name={icon} size={shape.icon} color={color} />}
      <Text variant={shape.text} color={color} centred className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
