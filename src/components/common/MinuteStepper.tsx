import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useLocale';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const REPEAT_MS = 60;

interface Props {
  label: string;
  value: number;
  onChange(value: number): void;
  range: { min: number; max: number };
  step?: number;
  disabled?: boolean;
}

/** A tap moves one step. Holding a button runs through them. */
export function MinuteStepper({ label, value, onChange, range, step = 1, disabled }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [held, setHeld] = useState(0);
  const moved = (sign: number) => Math.min(range.max, Math.max(range.min, value + sign * step));

  // At the limit the button is disabled under the finger, and never hears it lift.
  const repeat = useEffectEvent(() => (moved(held) === value ? setHeld(0) : onChange(moved(held))));
  useEffect(() => {
    if (held === 0) return;
    const timer = setInterval(repeat, REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  function button(sign: 1 | -1) {
    const off = disabled || moved(sign) === value;
    return (
      <Touchable
        aria-label={t(sign > 0 ? 'common.more' : 'common.less', { label })}
        disabled={off}
        onPress={() => onChange(moved(sign))}
        onLongPress={() => setHeld(sign)}
        onPressOut={() => setHeld(0)}
        className={`h-12 w-12 items-center justify-center rounded-full ${off ? 'bg-field' : 'bg-action-tint'}`}
      >
        <Icon name={sign > 0 ? 'add' : 'remove'} color={off ? 'outline' : 'action-ink'} />
      </Touchable>
    );
  }

  return (
    <View className="gap-2 px-4 py-3">
      <Text variant="strong">{label}</Text>
      <View className="flex-row items-center gap-2">
        {button(-1)}
        <Text aria-live="polite" variant="title" centred className="flex-1">
          {format.duration(value)}
        </Text>
        {button(1)}
      </View>
    </View>
  );
}
