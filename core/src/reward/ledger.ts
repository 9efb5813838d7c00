import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { attemptSchema } from '../attempt';
import { rewardWindowSchema } from '../lock';

const count = z.int().min(0);

/** Everything that a reading changes, in one record, so that it all commits in one write. */
export const ledgerSchema = z.object({
  window: rewardWindowSchema.nullable(),
  pausedUntil: z.iso.datetime().nullable(),
  /** Time that was earned while iOS refused to lift the shield. */
  unclaimed: z.object({ attemptId: z.string(), minutes: count }).nullable(),
  tally: z.object({ day: z.iso.date(), readings: count, minutes: count }).nullable(),
  deal: z.object({ passageId: z.string(), fails: count }).nullable(),
  /** Distinct, newest first. */
  recentPassageIds: z.array(z.string()),
  /** Newest first. Older attempts move to numbered pages, of which there are `pageCount`. */
  attempts: z.array(attemptSchema),
  pageCount: count,
});
export type Ledger = z.infer<typeof ledgerSchema>;

export const EMPTY_LEDGER: Ledger = {
  window: null,
  pausedUntil: null,
  unclaimed: null,
  tally: null,
  deal: null,
  recentPassageIds: [],
  attempts: [],
  pageCount: 0,
};

export function tallyAt({ tally }: Ledger, now: Date): NonNullable<Ledger['tally']> {
  // Tomorrow's tally still counts, or hopping between time zones would refill the daily limit.
  if (tally && [0, 1].includes(differenceInCalendarDays(parseISO(tally.day), now))) return tally;
  return { day: formatISO(now, { representation: 'date' }), readings: 0, minutes: 0 };
}
