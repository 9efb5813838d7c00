import { View } from 'react-native';
import { useFormat } from '../../hooks/useLocale';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function WeekdayPicker({
  value,
  onChange,
}: {
  value: number[];
  onChange(days: number[]): void;
}) {
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap gap-2">
      {format.weekOrder.map((day) => {
        const on = value.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={on}
            aria-label={format.weekday(day, 'long')}
            onPress={() =>
              onChange(on ? value.filter((other) => other !== day) : [...value, day].sort())
            }
            className={`flex-row items-center gap-1 rounded-full border-2 pe-3 ps-2 ${on ? 'border-action bg-action-tint' : 'border-line bg-card'}`}
          >
            <Icon
              name={on ? 'check-circle' : 'radio-button-unchecked'}
              size={18}
              color={on ? 'action' : 'outline'}
            />
            <Text variant="label">{format.weekday(day, 'short')}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
