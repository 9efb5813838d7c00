import { View } from 'react-native';
import { TINT, type Tone } from '../../constants/theme';
import { Text } from './Text';

export function Pill({ text, tone }: { text: string; tone?: Tone }) {
  return (
    <View className={`max-w-full rounded-2xl px-2.5 py-0.5 ${tone ? TINT[tone] : 'bg-field'}`}>
      <Text variant="label" color={tone ? `${tone}-ink` : 'muted'}>
        {text}
      </Text>
    </View>
  );
}
