import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export const CARD = 'rounded-2xl border border-line bg-card';

/** Rows on one card, parted by hairlines, under an optional title. */
export function Group({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-2">
      {title && (
        <Text role="heading" variant="strong">
          {title}
        </Text>
      )}
      <View className={CARD}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View className="mx-4 h-px bg-line" />}
              {row}
            </Fragment>
          ))}
      </View>
    </View>
  );
}
