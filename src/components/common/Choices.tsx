import type { Language } from '@lamplit/core';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface ChoicesProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  disabled?: boolean;
  /** Two to a row, for short labels. */
  tiles?: boolean;
  /** Set when the labels are words of a passage. */
  language?: Language;
}

export function Choices<Value extends string | number>(props: ChoicesProps<Value>) {
  const { label, options, value, onChange, disabled, tiles, language } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap justify-between gap-y-2.5"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const look = chosen ? 'border-action bg-action-tint' : 'border-line bg-card';
        const shape = tiles
          ? 'min-w-[48.5%] max-w-full justify-center px-1 py-5'
          : 'w-full px-4 py-3';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={`flex-row items-center gap-3 rounded-2xl border-2 ${shape} ${look}`}
          >
            <View className={tiles ? 'shrink' : 'flex-1'}>
              <Text variant={language ? 'passage' : 'strong'} language={language} centred={tiles}>
                {option.label}
              </Text>
              {option.hint && (
                <Text variant="small" color="muted" centred={tiles}>
                  {option.hint}
                </Text>
              )}
            </View>
            <View className={tiles ? 'absolute end-1 top-1' : ''}>
              {chosen && <Icon name="check-circle" size={tiles ? 18 : 24} color="action" />}
              {!chosen && !tiles && <Icon name="radio-button-unchecked" color="outline" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
