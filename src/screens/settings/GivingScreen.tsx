import { zodResolver } from '@hookform/resolvers/zod';
import {
  CAUSE_TEXT_MAX,
  causeChoiceSchema,
  SHARE_PCT,
  type Cause,
  type CauseChoice,
} from '@lamplit/core';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Choices } from '../../components/common/Choices';
import { Failure } from '../../components/common/Failure';
import { Field } from '../../components/common/Field';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { Spinner } from '../../components/common/Spinner';
import { StepScreen } from '../../components/common/StepScreen';
import { Submit } from '../../components/common/Submit';
import { CauseCard } from '../../components/settings/CauseCard';
import { useAction } from '../../hooks/useAction';
import { useCause, useChooseCause } from '../../hooks/useCause';
import { useFormat } from '../../hooks/useLocale';
import { useSetupStep } from '../../hooks/useSetupStep';
import { useStores } from '../../hooks/useStores';

const choiceOf = (cause: Cause | null): CauseChoice =>
  cause?.type === 'worship'
    ? { type: 'worship', name: cause.name, city: cause.city ?? '' }
    : { type: 'nonprofit' };

function GivingForm({ cause }: { cause: Cause | null }) {
  const { t } = useTranslation();
  const { saved } = useStores();
  const share = useFormat().percent(SHARE_PCT);
  const { readOnly, inSetup, moveOn } = useSetupStep();
  const { control, handleSubmit, setValue, reset, formState } = useForm({
    resolver: zodResolver(causeChoiceSchema),
    mode: 'onChange',
    values: choiceOf(cause),
  });
  const choice = useWatch({ control });
  const unsaved = formState.isDirty || !cause;

  const save = useChooseCause((kept) => {
    Keyboard.dismiss();
    reset(choiceOf(kept));
  });
  const confirm = useAction(
    () => saved.update('setup', (setup) => ({ ...setup, causeChosen: true })),
    moveOn,
  );
  const submit = handleSubmit((valid) => save.run(valid));

  const footer =
    inSetup && !unsaved ? (
      <Submit of={confirm} label={t('common.continue')} onPress={confirm.run} />
    ) : (
      <Submit
        of={save}
        label={t('common.save')}
        disabled={readOnly || !unsaved || !causeChoiceSchema.safeParse(choice).success}
        onPress={submit}
      />
    );

  return (
    <StepScreen
      title={t('giving.title')}
      question={t('giving.question', { share })}
      readOnly={readOnly}
      footer={footer}
    >
      <CauseCard cause={cause} />
      <Choices
        label={t('giving.cause')}
        options={(['worship', 'nonprofit'] as const).map((value) => ({
          value,
          label: t(`giving.${value}`),
        }))}
        value={choice.type}
        onChange={(type) => setValue('type', type, { shouldDirty: true })}
        disabled={readOnly}
      />
      {choice.type === 'worship' && (
        <View className="gap-1">
          {(['name', 'city'] as const).map((name) => (
            <Field
              key={name}
              control={control}
              name={name}
              kind="name"
              label={t(`giving.${name}`)}
              max={CAUSE_TEXT_MAX}
              editable={!readOnly}
            />
          ))}
        </View>
      )}
      <LeaveGuard dirty={formState.isDirty} />
    </StepScreen>
  );
}

export function GivingScreen() {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useCause();
  if (data !== undefined) return <GivingForm cause={data} />;
  return (
    <StepScreen title={t('giving.title')}>
      {isFetching ? <Spinner /> : <Failure error={error} onRetry={() => void refetch()} />}
    </StepScreen>
  );
}
