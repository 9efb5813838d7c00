import { zodResolver } from '@hookform/resolvers/zod';
import { lockedOutUntil, passcodeEntrySchema, triesLeft } from '@lamplit/core';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useRoomy } from '../../hooks/useRoomy';
import { useLock, useSaved, useStores } from '../../hooks/useStores';
import { haptics } from '../../utils/haptics';
import { Countdown } from '../common/Countdown';
import { Field } from '../common/Field';
import { IconBadge } from '../common/Icon';
import { Intro } from '../common/Intro';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Submit } from '../common/Submit';

interface Props extends PropsWithChildren {
  title: string;
  question: string;
  hint: string;
  submitLabel: string;
  onVerified(): Promise<unknown> | void;
}

export function PasscodeEntry({ title, question, hint, submitLabel, onVerified, children }: Props) {
  const { t } = useTranslation();
  const { gate } = useStores();
  const { now } = useLock();
  const stored = useSaved((saved) => saved.passcode);
  const until = stored && lockedOutUntil(stored, now);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(passcodeEntrySchema),
    defaultValues: { passcode: '' },
  });

  const check = useAction(async (digits: string) => {
    const right = await gate.verify(digits);
    reset();
    if (right) await onVerified();
    else haptics.error();
    return right;
  });
  const submit = handleSubmit(({ passcode }) => check.run(passcode));

  return (
    <Screen
      title={title}
      footer={
        <Submit of={check} label={submitLabel} disabled={!stored || !!until} onPress={submit} />
      }
    >
      <Intro
        title={until ? t('passcode.lockedOut') : question}
        hint={until ? t('passcode.lockedOutHint') : hint}
      >
        {useRoomy() && (
          <IconBadge name={until ? 'lock-clock' : 'lock-outline'} tone="parent" size={64} />
        )}
      </Intro>
      {until ? (
        <Countdown until={until} />
      ) : (
        <Field
          autoFocus
          control={control}
          name="passcode"
          kind="passcode"
          label={t('passcode.label')}
          onSubmit={submit}
        />
      )}
      {stored && !until && check.result === false && (
        <Notice
          urgent
          tone="danger"
          icon="error-outline"
          text={t('passcode.wrong', { count: triesLeft(stored) })}
        />
      )}
      {children}
    </Screen>
  );
}
