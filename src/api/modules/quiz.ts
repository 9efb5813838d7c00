import { quizSchema, type QuizRequest } from '@lamplit/core';
import type { Client } from '../client';

const QUIZ_TIMEOUT_MS = 8000;

export const quizCalls = ({ open }: Client) => ({
  make: ({ text, language }: QuizRequest) =>
    open(quizSchema, {
      method: 'post',
      url: '/quiz',
      data: { text, language },
      timeout: QUIZ_TIMEOUT_MS,
    }),
});
