import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStores } from '../../hooks/useStores';

/** Tells the parent area that someone is still there, without taking the touch from its target. */
export function TouchWatcher({ children }: PropsWithChildren) {
  const { gate } = useStores();
  return (
    <View
      className="flex-1"
      onStartShouldSetResponderCapture={() => {
        gate.touch();
        return false;
      }}
    >
      {children}
    </View>
  );
}
