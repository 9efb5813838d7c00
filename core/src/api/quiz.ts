import { z } from 'zod';
import { cellSchema } from '../passage/passage';
import { typed } from '../text';

export const QUIZ = { questions: 3, options: 4, passMark: 2, wordsMin: 4, textMax: 3000 } as const;

// Only line ends and tabs are evened out, because a quiz quotes the text letter for letter.
const plainSpacing = (text: string) =>
  text.replace(/\r\n?|[\v\f\u0085]/g, '\n').replace(/\t/g, ' ');

/** Strict, so that nothing but the passage and its language can ever be sent along. */
export const quizRequestSchema = z.strictObject({
  text: typed(plainSpacing).max(QUIZ.textMax, { error: 'tooLong', abort: true }),
  language: cellSchema.shape.language,
});
export type QuizRequest = z.infer<typeof quizRequestSchema>;

const questionSchema = z.object({
  /** In the passage's language. A second line, where there is one, is the phrase asked about. */
  prompt: z.string(),
  options: z.array(z.string()).length(QUIZ.options),
  correctIndex: z.int().min(0).lt(QUIZ.options),
});
export type QuizQuestion = z.infer<typeof questionSchema>;

export const quizSchema = z.array(questionSchema).length(QUIZ.questions);
