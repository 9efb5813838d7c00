import { z } from 'zod';
import { cellSchema, type Difficulty } from '../passage/passage';
import { requiredLine } from '../text';

export const AGE_BANDS = ['4-6', '7-9', '10-12', '13+'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const TOLERANCES = ['lenient', 'normal', 'strict'] as const;
export type Tolerance = (typeof TOLERANCES)[number];
export const THRESHOLD_PCT: Record<Tolerance, number> = { lenient: 60, normal: 75, strict: 90 };

export const NICKNAME_MAX = 30;
export const REWARD_MINUTES = { min: 1, max: 120 } as const;
export const DAILY_LIMIT_MINUTES = { min: 5, max: 720 } as const;

export const childProfileSchema = z.object({
  id: z.string(),
  nickname: requiredLine(NICKNAME_MAX),
  ageBand: z.enum(AGE_BANDS, 'notAChoice'),
  ...cellSchema.shape,
});
export type ChildProfile = z.infer<typeof childProfileSchema>;

export const readingSettingsSchema = z.object({
  rewardMinutes: z.int().min(REWARD_MINUTES.min).max(REWARD_MINUTES.max),
  tolerance: z.enum(TOLERANCES),
  quizEnabled: z.boolean(),
  dailyLimitMinutes: z.int().min(DAILY_LIMIT_MINUTES.min).max(DAILY_LIMIT_MINUTES.max).nullable(),
});
export type ReadingSettings = z.infer<typeof readingSettingsSchema>;

export const DEFAULT_DIFFICULTY: Record<AgeBand, Difficulty> = {
  '4-6': 1,
  '7-9': 2,
  '10-12': 3,
  '13+': 4,
};

export const defaultReadingSettings = (ageBand?: AgeBand): ReadingSettings => ({
  rewardMinutes: 10,
  tolerance: ageBand === '4-6' ? 'lenient' : 'normal',
  quizEnabled: false,
  dailyLimitMinutes: null,
});
