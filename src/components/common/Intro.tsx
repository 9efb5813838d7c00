import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A screen's centred question, under whatever picture is passed in. */
export function Intro({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint?: string }>) {
  return (
    <View className="items-center gap-2 py-2">
      {children}
      <Text role="heading" variant="title" centred>
        {title}
      </Text>
      {hint && (
        <Text color="muted" centred>
          {hint}
        </Text>
      )}
    </View>
  );
}
