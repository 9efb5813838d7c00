import { zodResolver } from '@hookform/resolvers/zod';
import { forgotSchema, resetSchema, type PasswordReset } from '@lamplit/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../components/common/Field';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Submit } from '../../components/common/Submit';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';

export function ResetPasswordScreen({ route: { params } }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { api, account, gate } = useStores();
  const [sentTo, setSentTo] = useState<string>();
  const { control, handleSubmit, trigger, getValues } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: params.email, code: '', password: '' },
  });

  const send = useAction(api.auth.sendResetCode, (_, { email }) => setSentTo(email));
  async function sendCode() {
    if (await trigger('email')) send.run(forgotSchema.parse({ ...getValues(), language }));
  }

  const redeem = useAction(async (reset: PasswordReset) => {
    const session = await api.auth.redeemResetCode(reset);
    await (params.forPasscode ? gate.beginReset(session) : account.adopt(session));
  });
  const save = handleSubmit((reset) => redeem.run(reset));

  const footer = sentTo ? (
    <Submit of={redeem} label={t('common.save')} onPress={save} />
  ) : (
    <Submit of={send} label={t('auth.sendCode')} onPress={sendCode} />
  );

  return (
    <Screen title={t('auth.resetTitle')} footer={footer}>
      <Notice
        icon="mail-outline"
        urgent={!!sentTo}
        text={sentTo ? t('auth.codeSent', { email: sentTo }) : t('auth.resetIntro')}
      />
      <View className="gap-1">
        <Field control={control} name="email" kind="email" label={t('auth.email')} />
        {sentTo && (
          <>
            <Field autoFocus control={control} name="code" kind="code" label={t('auth.code')} />
            <Field
              control={control}
              name="password"
              kind="password"
              label={t('auth.newPassword')}
              hint={t('auth.passwordHint')}
              onSubmit={save}
            />
            <Submit
              of={send}
              kind="link"
              size="small"
              label={t('auth.sendAgain')}
              onPress={sendCode}
            />
          </>
        )}
      </View>
    </Screen>
  );
}
