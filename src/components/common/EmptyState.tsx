import { View } from 'react-native';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
}

export function EmptyState({ icon, title, hint }: Props) {
  return (
    <View className="items-center gap-1 p-5">
      <IconBadge name={icon} tone="parent" size={56} />
      <Text variant="heading" centred className="mt-1">
        {title}
      </Text>
      {hint && (
        <Text variant="small" color="muted" centred>
          {hint}
        </Text>
      )}
    </View>
  );
}
