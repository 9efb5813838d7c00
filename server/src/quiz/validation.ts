import { countWords, QUIZ, quizRequestSchema } from '@lamplit/core';
import { looseChoice, validator } from '../validate';

const { text, language } = quizRequestSchema.shape;

export const validQuizRequest = validator(
  quizRequestSchema.extend({
    text: text.refine(
      // The opening nearly always settles it, which saves counting the whole text.
      (value) => [value.slice(0, 80), value].some((part) => countWords(part) >= QUIZ.wordsMin),
      `must have at least ${QUIZ.wordsMin} words`,
    ),
    language: looseChoice(language),
  }),
);
