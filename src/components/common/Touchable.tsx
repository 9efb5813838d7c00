import { Pressable, type PressableProps } from 'react-native';
import { haptics } from '../../utils/haptics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
}

/** The base of all that can be tapped: big enough for a thumb, and it shows and feels the press. */
export function Touchable({ className = '', onPress, role = 'button', ...rest }: Props) {
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      {...rest}
    />
  );
}
