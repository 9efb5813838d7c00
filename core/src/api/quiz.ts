import { z } from 'zod';
import { cellSchema } from '../passage/passage';

export const QUIZ = { questions: 3, options: 4, passMark: 2, textMax: 3000 } as const;

/** Strict, so that nothing but the passage and its language can ever be sent along. */
export const quizRequestSchema = z.strictObject({
  text: z.string('required').max(QUIZ.textMax, 'tooLong'),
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
