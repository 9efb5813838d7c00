import { EMAIL_MAX, PASSWORD_LENGTH } from '@lamplit/core';
import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useForgetSecret } from '../../hooks/useForgetSecret';
import { useStores } from '../../hooks/useStores';
import { FieldNote } from './FieldNote';
import { IconButton } from './IconButton';
import { MAX_TEXT_SCALE, Text } from './Text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  paragraph: { multiline: true, textAlignVertical: 'top' },
  email: { ...VERBATIM, keyboardType: 'email-address', autoComplete: 'email' },
  // No autofill hints: on a child's phone, a saved password would be the child's to use.
  password: {
    ...VERBATIM,
    secureTextEntry: true,
    autoComplete: 'off',
    textContentType: 'oneTimeCode',
  },
  code: { ...VERBATIM, keyboardType: 'number-pad', autoComplete: 'one-time-code' },
  passcode: {
    ...VERBATIM,
    secureTextEntry: true,
    keyboardType: 'number-pad',
    autoComplete: 'off',
    textContentType: 'oneTimeCode',
  },
} satisfies Record<string, TextInputProps>;

const SHAPES: Partial<Record<keyof typeof KINDS, string>> = {
  paragraph: 'h-44 text-body',
  passcode: 'text-center text-title tracking-widest',
};

const LIMITS: Partial<Record<keyof typeof KINDS, number>> = {
  email: EMAIL_MAX,
  password: PASSWORD_LENGTH.max,
};

interface Props<Values extends FieldValues, Output> extends Pick<
  TextInputProps,
  'autoFocus' | 'editable'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  kind?: keyof typeof KINDS;
  hint?: string;
  /** Named in the message when the text is too long. A paste is never cut short. */
  max?: number;
  onSubmit?(): void;
}

export function Field<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const {
    control,
    name,
    label,
    kind = 'text',
    hint,
    max = LIMITS[kind],
    onSubmit,
    ...input
  } = props;
  const { t } = useTranslation();
  const { gate } = useStores();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  useForgetSecret('secureTextEntry' in KINDS[kind] ? value : undefined, () => onChange(''));
  const edge = error ? 'border-danger-ink' : focused ? 'border-action' : 'border-outline';

  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      <View className={`flex-row items-center rounded-2xl border-2 bg-card ${edge}`}>
        <TextInput
          ref={ref}
          aria-label={label}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className={`min-w-0 flex-1 px-4 py-3 font-plain text-ink web:outline-none ${SHAPES[kind] ?? 'text-body'}`}
          value={value ?? ''}
          onChangeText={(text) => {
            // The keyboard's touches never reach the app.
            gate.touch();
            onChange(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          onSubmitEditing={() => onSubmit?.()}
          {...KINDS[kind]}
          {...(revealed && { secureTextEntry: false })}
          {...input}
        />
        {kind === 'password' && (
          <IconButton
            icon={revealed ? 'visibility-off' : 'visibility'}
            label={t(revealed ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <FieldNote cause={error?.message} hint={hint} max={max} />
    </View>
  );
}
