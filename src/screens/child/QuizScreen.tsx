import { earnsReward, QUIZ } from '@lamplit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Choices } from '../../components/common/Choices';
import { Intro } from '../../components/common/Intro';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { Submit } from '../../components/common/Submit';
import { Text } from '../../components/common/Text';
import { Lamp } from '../../components/lamp/Lamp';
import { forDisplay } from '../../components/reading/forDisplay';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';

export function QuizScreen({ navigation, route }: ScreenProps<'Quiz'>) {
  const { attempt, questions, passage } = route.params;
  const { language } = passage;
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<number[]>([]);
  const score = questions.filter(({ correctIndex }, at) => answers[at] === correctIndex).length;
  const total = QUIZ.questions;
  const isLast = index === total - 1;

  const record = useAction(useStores().rewards.record, (_, marked) =>
    earnsReward(marked) ? navigation.replace('Reward', { attemptId: marked.id }) : setIndex(total),
  );
  const next = () => (isLast ? record.run({ ...attempt, quizScore: score }) : setIndex(index + 1));

  const question = questions[index];
  if (!question) {
    return (
      <Screen
        title={t('quiz.title')}
        footer={
          <Button
            size="large"
            icon="auto-stories"
            label={t('quiz.newPassage')}
            onPress={() => navigation.replace('Reading')}
          />
        }
      >
        <View className="grow justify-center">
          <Intro title={t('quiz.failed')} hint={t('quiz.score', { score, total })}>
            <Lamp brightness={0.3} size={160} />
          </Intro>
        </View>
      </Screen>
    );
  }

  const [ask = '', phrase] = question.prompt.split('\n');
  const count = t('quiz.count', { number: index + 1, total });
  return (
    <Screen
      key={index}
      title={count}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      pinned={<ProgressBar label={count} value={(index + 1) / total} />}
      footer={
        <Submit
          of={record}
          label={t(isLast ? 'common.done' : 'quiz.next')}
          disabled={answers[index] === undefined}
          onPress={next}
        />
      }
    >
      <Text role="heading" variant="title" language={language} centred>
        {ask}
      </Text>
      {phrase && (
        <View className="rounded-2xl bg-child-tint p-4">
          <Text variant="passage" language={language} centred>
            {forDisplay(phrase, passage)}
          </Text>
        </View>
      )}
      <Choices
        label={ask}
        language={language}
        options={question.options.map((option, value) => ({
          label: forDisplay(option, passage),
          value,
        }))}
        value={answers[index]}
        onChange={(answer) => setAnswers([...answers.slice(0, index), answer])}
      />
      <LeaveGuard dirty title={t('quiz.leaveTitle')} label={t('quiz.leave')} />
    </Screen>
  );
}
