import { z } from 'zod';
import { requiredLine } from '../text';

export const BLOCK_LABEL_MAX = 40;

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const scheduleBlockSchema = z
  .object({
    id: z.string(),
    label: requiredLine(BLOCK_LABEL_MAX),
    /** 0 is Sunday, and names the day on which the block starts. */
    weekdays: z.array(z.int().min(0).max(6)).min(1, 'noWeekdays'),
    start: timeOfDay,
    end: timeOfDay,
    enabled: z.boolean(),
    /** No reward unlocks a firm block. */
    firm: z.boolean().optional(),
  })
  .refine((block) => block.start !== block.end, { error: 'sameTimes', path: ['end'] });
export type ScheduleBlock = z.infer<typeof scheduleBlockSchema>;

export const rewardWindowSchema = z.object({
  id: z.string(),
  attemptId: z.string(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  state: z.enum(['active', 'ended', 'revoked']),
});
export type RewardWindow = z.infer<typeof rewardWindowSchema>;

/** Tokens are the system's own and opaque, behind a prefix: `app:`, `category:` or `site:`. */
export const lockPolicySchema = z.object({
  id: z.string(),
  lockedTokens: z.array(z.string()),
  allowedTokens: z.array(z.string()),
  alwaysLocked: z.boolean(),
});
export type LockPolicy = z.infer<typeof lockPolicySchema>;

export interface LockInputs {
  blocks: readonly ScheduleBlock[];
  alwaysLocked: boolean;
  window?: RewardWindow | null;
  pausedUntil?: string | null;
}

export type LockState = {
  /** The next change of `state`, or null when none will come. */
  until: Date | null;
} & (
  | { state: 'locked'; reason: 'schedule' | 'always' | 'firm' }
  | { state: 'unlocked'; reason: 'reward' }
  | { state: 'open'; reason: 'paused' | 'unscheduled' }
);
