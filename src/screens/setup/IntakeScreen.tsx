import { zodResolver } from '@hookform/resolvers/zod';
import {
  AGE_BANDS,
  childProfileSchema,
  DEFAULT_DIFFICULTY,
  NICKNAME_MAX,
  tidyLine,
} from '@lamplit/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Choices } from '../../components/common/Choices';
import { Field } from '../../components/common/Field';
import { StepScreen } from '../../components/common/StepScreen';
import { Submit } from '../../components/common/Submit';
import { LanguageNotes } from '../../components/settings/LanguageNotes';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { useAction } from '../../hooks/useAction';
import { useFaithOptions } from '../../hooks/useFaithOptions';
import { useLocale } from '../../hooks/useLocale';
import { useStores } from '../../hooks/useStores';

const QUESTIONS = ['nickname', 'ageBand', 'faith', 'language'] as const;
const answersSchema = childProfileSchema.omit({ id: true, difficulty: true });

export function IntakeScreen() {
  const { t } = useTranslation();
  const { language: phoneLanguage, format } = useLocale();
  const { saved, services } = useStores();
  const faiths = useFaithOptions();
  const [index, setIndex] = useState(0);
  const question = QUESTIONS[index] ?? 'nickname';
  const { control, handleSubmit, trigger, setValue } = useForm({
    resolver: zodResolver(answersSchema),
    mode: 'onChange',
    defaultValues: { nickname: '', language: phoneLanguage },
  });
  const answers = useWatch({ control });

  const save = useAction((answered: z.infer<typeof answersSchema>) =>
    saved.set('profile', {
      ...answered,
      id: services.crypto.randomId(),
      difficulty: DEFAULT_DIFFICULTY[answered.ageBand],
    }),
  );
  async function next() {
    if (question === 'language') await handleSubmit((answered) => save.run(answered))();
    else if (await trigger(question)) setIndex(index + 1);
  }

  const label = t(`intake.${question}Question`, { name: tidyLine(answers.nickname ?? '') });
  const ages = AGE_BANDS.map((value) => ({
    value,
    label: value.replace('-', '–').replace(/\d+/g, (age) => format.number(Number(age))),
  }));

  return (
    <StepScreen
      key={question}
      title={t('intake.title')}
      question={label}
      hint={t(`intake.${question}Hint`)}
      part={(index + 1) / QUESTIONS.length}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      footer={
        <Submit
          of={save}
          label={t('common.continue')}
          disabled={!answers[question]?.trim()}
          onPress={next}
        />
      }
    >
      {question === 'nickname' && (
        <Field
          autoFocus
          control={control}
          name="nickname"
          kind="name"
          label={t('intake.nickname')}
          max={NICKNAME_MAX}
          onSubmit={next}
        />
      )}
      {question === 'ageBand' && (
        <Choices
          tiles
          label={label}
          options={ages}
          value={answers.ageBand}
          onChange={(age) => setValue('ageBand', age)}
        />
      )}
      {question === 'faith' && (
        <Choices
          tiles
          label={label}
          options={faiths}
          value={answers.faith}
          onChange={(faith) => setValue('faith', faith)}
        />
      )}
      {question === 'language' && (
        <>
          <Choices
            tiles
            label={label}
            options={LANGUAGE_OPTIONS}
            value={answers.language}
            onChange={(language) => setValue('language', language)}
          />
          <LanguageNotes faith={answers.faith} language={answers.language ?? phoneLanguage} />
        </>
      )}
    </StepScreen>
  );
}
