import { zodResolver } from '@hookform/resolvers/zod';
import { loginSchema, signupSchema, type Credentials } from '@lamplit/core';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useRoomy } from '../../hooks/useRoomy';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Failure } from '../common/Failure';
import { Field } from '../common/Field';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { Lamp } from '../lamp/Lamp';

interface Props extends PropsWithChildren {
  purpose: 'signUp' | 'signIn' | 'passcode';
  title: string;
  intro: string;
  action(credentials: Credentials): Promise<void>;
}

export function CredentialsForm({ purpose, title, intro, action, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNew = purpose === 'signUp';
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(isNew ? signupSchema : loginSchema),
    defaultValues: { email: '', password: '' },
  });
  const { run, busy, error } = useAction(action);
  const submit = handleSubmit((credentials) => run(credentials));
  const resetPassword = () =>
    navigation.navigate('ResetPassword', {
      email: getValues('email'),
      forPasscode: purpose === 'passcode',
    });

  return (
    <Screen title={title}>
      <View className="items-center gap-2">
        {useRoomy() && <Lamp brightness={0.7} size={112} />}
        <Text color="muted" centred>
          {intro}
        </Text>
      </View>
      <View className="gap-1">
        <Field
          control={control}
          name="email"
          kind="email"
          label={t('auth.email')}
          hint={isNew ? t('auth.ownEmail') : undefined}
        />
        <Field
          control={control}
          name="password"
          kind="password"
          label={t('auth.password')}
          hint={isNew ? t('auth.passwordHint') : undefined}
          onSubmit={submit}
        />
      </View>
      <Failure error={error} />
      <Button label={t(isNew ? 'auth.signUp' : 'auth.signIn')} busy={busy} onPress={submit} />
      {children}
      {!isNew && (
        <Button kind="link" size="small" label={t('auth.forgot')} onPress={resetPassword} />
      )}
    </Screen>
  );
}
