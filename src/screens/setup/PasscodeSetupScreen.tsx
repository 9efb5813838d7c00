import { zodResolver } from '@hookform/resolvers/zod';
import { newPasscodeSchema, signupSchema } from '@lamplit/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Field } from '../../components/common/Field';
import { Intro } from '../../components/common/Intro';
import { Notice } from '../../components/common/Notice';
import { StepScreen } from '../../components/common/StepScreen';
import { Submit } from '../../components/common/Submit';
import { useAction } from '../../hooks/useAction';
import { useSetupStep } from '../../hooks/useSetupStep';
import { useSaved, useStores } from '../../hooks/useStores';

const withPassword = newPasscodeSchema.safeExtend(signupSchema.shape);
const withoutPassword = newPasscodeSchema.safeExtend({ email: z.string(), password: z.string() });

export function PasscodeSetupScreen() {
  const { t } = useTranslation();
  const { gate, account } = useStores();
  const step = useSetupStep();
  const parent = useSaved((saved) => saved.session?.account);
  // On a child's phone, Sign in with Apple is the child's own face, so it cannot reset the passcode.
  const needsPassword = step.inSetup && parent?.hasPassword === false;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(needsPassword ? withPassword : withoutPassword),
    defaultValues: { passcode: '', repeated: '', email: '', password: '' },
  });

  const save = useAction(async ({ passcode, ...credentials }: z.infer<typeof withPassword>) => {
    if (needsPassword) await account.setFirstPassword(credentials);
    await gate.setPasscode(passcode);
  }, step.moveOn);
  const submit = handleSubmit((values) => save.run(values));

  return (
    <StepScreen
      title={t('passcode.title')}
      footer={<Submit of={save} label={t('common.save')} onPress={submit} />}
    >
      <Intro title={t('passcode.chooseTitle')} hint={t('passcode.chooseHint')} />
      <View className="gap-1">
        <Field
          autoFocus
          control={control}
          name="passcode"
          kind="passcode"
          label={t('passcode.label')}
        />
        <Field
          control={control}
          name="repeated"
          kind="passcode"
          label={t('passcode.repeat')}
          onSubmit={submit}
        />
      </View>
      {needsPassword && (
        <>
          <Notice text={t('passcode.passwordWhy')} />
          <Field
            control={control}
            name="email"
            kind="email"
            label={t('auth.email')}
            hint={t('auth.ownEmail')}
          />
          <Field
            control={control}
            name="password"
            kind="password"
            label={t('auth.password')}
            hint={t('auth.passwordHint')}
            onSubmit={submit}
          />
        </>
      )}
    </StepScreen>
  );
}
