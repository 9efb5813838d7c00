import { z } from 'zod';
import { requiredLine, typed } from '../text';

export const SHARE_PCT = 25;
export const CAUSE_TEXT_MAX = 120;

export const causeChoiceSchema = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('worship'),
      name: requiredLine(CAUSE_TEXT_MAX),
      city: typed().max(CAUSE_TEXT_MAX, 'tooLong').nullish(),
    }),
    z.object({ type: z.literal('nonprofit') }),
  ],
  'notAChoice',
);
export type CauseChoice = z.infer<typeof causeChoiceSchema>;

export const causeSchema = z.object({
  id: z.string(),
  type: z.enum(['worship', 'nonprofit']),
  name: z.string(),
  city: z.string().nullable(),
  sharePct: z.number(),
  /** All that this account's payments have set aside, for this cause and earlier ones. */
  totalCents: z.int(),
  currency: z.string(),
});
export type Cause = z.infer<typeof causeSchema>;
