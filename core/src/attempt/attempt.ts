import { z } from 'zod';
import { QUIZ } from '../api';

export const attemptSchema = z.object({
  id: z.string(),
  passageId: z.string(),
  // Copied from the passage, so that history still reads after the shelf has changed.
  title: z.string(),
  sourceRef: z.string(),
  startedAt: z.iso.datetime(),
  durationSec: z.int().min(0),
  matchPct: z.number().min(0).max(100),
  /** Whether the reading passed. A failed quiz leaves this true and `rewardMinutes` null. */
  passed: z.boolean(),
  approvedByParent: z.boolean(),
  quizScore: z.int().nullable(),
  /** Why there was no quiz although it was switched on. */
  quizSkipped: z.enum(['offline', 'timeout', 'error', 'family', 'approved']).nullable(),
  rewardMinutes: z.int().nullable(),
});
export type ReadingAttempt = z.infer<typeof attemptSchema>;
export type QuizSkip = NonNullable<ReadingAttempt['quizSkipped']>;

export const earnsReward = ({ passed, quizScore }: ReadingAttempt): boolean =>
  passed && (quizScore === null || quizScore >= QUIZ.passMark);
