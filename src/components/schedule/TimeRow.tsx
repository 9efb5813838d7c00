import { View } from 'react-native';
import { useServices } from '../../hooks/useStores';
import type { TimePickerProps } from '../../services/types';
import { Text } from '../common/Text';

export function TimeRow({ note, ...picker }: TimePickerProps & { note?: string }) {
  const { TimePicker } = useServices();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2">
      <View>
        <Text variant="strong">{picker.label}</Text>
        {note && (
          <Text variant="small" color="muted">
            {note}
          </Text>
        )}
      </View>
      <TimePicker {...picker} />
    </View>
  );
}
