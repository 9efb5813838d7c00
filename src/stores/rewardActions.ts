import {
  claimReward,
  holdBackReward,
  recordAttempt,
  type Passage,
  type QuizQuestion,
  type QuizSkip,
  type ReadingAttempt,
} from '@lamplit/core';
import { ApiError, type Api } from '../api';
import type { Services } from '../services/types';
import type { History } from './history';
import type { LockStore } from './lockStore';
import { Refusal } from './refusal';
import type { SavedStore } from './savedStore';
import { blocksOf, rewardTermsOf, settingsOf } from './selectors';
import { unattended } from './unattended';

interface Parts {
  services: Services;
  saved: SavedStore;
  lock: LockStore;
  history: History;
  api: Api;
}

/** From a finished reading to an open window. */
export function createRewardActions({ services, saved, lock, history, api }: Parts) {
  async function record(attempt: ReadingAttempt): Promise<void> {
    try {
      await lock.change(
        'ledger',
        (ledger) => recordAttempt(ledger, attempt, services.now(), rewardTermsOf(saved.getState())),
        holdBackReward,
      );
    } catch (error) {
      // The attempt stands and its minutes wait in the ledger, which is what the screens show.
      if (!(error instanceof Refusal)) throw error;
    }
    void unattended(history.archive());
  }

  async function quizFor(
    attempt: ReadingAttempt,
    passage: Passage,
  ): Promise<QuizQuestion[] | QuizSkip | null> {
    if (!attempt.passed || !settingsOf(saved.getState()).quizEnabled) return null;
    if (attempt.approvedByParent) return 'approved';
    if (passage.kind === 'family') return 'family';
    try {
      return await api.quiz.make(passage);
    } catch (error) {
      const kind = error instanceof ApiError && error.kind;
      return kind === 'offline' || kind === 'timeout' ? kind : 'error';
    }
  }

  return {
    record,

    /** Records the attempt, unless a quiz stands before the reward: then it gives the questions. */
    async submit(attempt: ReadingAttempt, passage: Passage): Promise<QuizQuestion[] | null> {
      const quiz = await quizFor(attempt, passage);
      if (Array.isArray(quiz)) return quiz;
      await record({ ...attempt, quizSkipped: quiz });
      return null;
    },

    claim: () =>
      lock.change('ledger', (ledger) =>
        claimReward(ledger, services.now(), blocksOf(saved.getState())),
      ),
  };
}
