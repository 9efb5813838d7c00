import { countWords, QUIZ, quizRequestSchema } from '@lamplit/core';
import { looseChoice, validator } from '../validate';

const { text, language } = quizRequestSchema.shape;

export const validQuizRequest = validator(
  quizRequestSchema.extend({
    text: text.refine(
      (value) => countWords(value) >= QUIZ.wordsMin,
      `must have at least ${QUIZ.wordsMin} words`,
    ),
    language: looseChoice(language),
  }),
);
