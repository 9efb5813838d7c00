import { useState, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RoomyContext } from './contexts';

const ROOMY_FROM = 700;

export function RoomProvider({ children }: PropsWithChildren) {
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <RoomyContext value={height / window.fontScale >= ROOMY_FROM}>{children}</RoomyContext>
    </View>
  );
}
