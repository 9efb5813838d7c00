import type { Passage, ReadingAttempt } from '@lamplit/core';
import { useAppNavigation } from '../navigation/routes';
import { useStores } from './useStores';

/** Enters an attempt, and takes one that passed on to its quiz or its reward. */
export function useSubmitAttempt(passage: Passage) {
  const navigation = useAppNavigation();
  const { rewards } = useStores();

  return async (attempt: ReadingAttempt) => {
    const questions = await rewards.submit(attempt, passage);
    if (!attempt.passed || !navigation.isFocused()) return;
    const next = questions
      ? ({ name: 'Quiz', params: { attempt, questions, passage } } as const)
      : ({ name: 'Reward', params: { attemptId: attempt.id } } as const);
    navigation.reset({ index: 1, routes: [{ name: 'ChildHome' }, next] });
  };
}
