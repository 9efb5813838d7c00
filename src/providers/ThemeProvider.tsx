import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useDirection } from '../hooks/useLocale';
import { usePalette } from '../hooks/usePalette';

/** Gives the colour classes their values, and the layout its direction. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const palette = usePalette();
  const colors = useMemo(() => vars(palette), [palette]);
  return (
    <View className="flex-1" style={colors}>
      <View style={{ flex: 1, direction: useDirection() }}>{children}</View>
    </View>
  );
}
