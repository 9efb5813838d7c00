import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isWindowActive, nextFirmStart, type ScheduleBlock } from '../lock';
import { tallyAt, type Ledger } from './ledger';

const WINDOW_CAP_MINUTES = 240;

export interface RewardTerms {
  rewardMinutes: number;
  dailyLimitMinutes: number | null;
  blocks: readonly ScheduleBlock[];
}

export type RewardCut = 'cap' | 'firm' | 'dailyLimit';

export interface RewardOffer {
  minutes: number;
  endsAt: Date;
  /** What made it less than the parent's reward minutes. */
  cutBy: RewardCut | null;
}

/** What a reading finished at `now` is worth. The child is shown this before reading too. */
export function offerReward(ledger: Ledger, now: Date, terms: RewardTerms): RewardOffer {
  const { window } = ledger;
  const { rewardMinutes, dailyLimitMinutes, blocks } = terms;
  const from = window && isWindowActive(window, now) ? new Date(window.endsAt) : now;
  const leftToday = (dailyLimitMinutes ?? Infinity) - tallyAt(ledger, now).minutes;

  const limits: [RewardCut, Date | null][] = [
    ['firm', nextFirmStart(now, blocks)],
    ['dailyLimit', addMinutes(from, Math.min(leftToday, rewardMinutes))],
    ['cap', addMinutes(now, WINDOW_CAP_MINUTES)],
  ];
  let endsAt = addMinutes(from, rewardMinutes);
  let cutBy: RewardCut | null = null;
  for (const [cut, limit] of limits) {
    if (limit && limit < endsAt) [cutBy, endsAt] = [cut, limit];
  }

  const minutes = Math.max(0, differenceInMinutes(endsAt, from, { roundingMethod: 'round' }));
  return { minutes, endsAt, cutBy: minutes < rewardMinutes ? cutBy : null };
}
