import { addMinutes } from 'date-fns/addMinutes';
import { earnsReward, type ReadingAttempt } from '../attempt';
import { isWindowActive, type RewardWindow, type ScheduleBlock } from '../lock';
import { rememberPassage } from '../passage';
import { tallyAt, type Ledger } from './ledger';
import { offerReward, type RewardOffer, type RewardTerms } from './offer';

export const PAUSE_MINUTES = { min: 5, max: 24 * 60 } as const;
/** After this many fails a child may take another passage, or ask a parent to listen. */
export const FAILS_BEFORE_HELP = 3;

function extendWindow(
  window: RewardWindow | null,
  offer: RewardOffer,
  attemptId: string,
  now: Date,
): RewardWindow | null {
  if (offer.minutes === 0) return window;
  const endsAt = offer.endsAt.toISOString();
  if (window && isWindowActive(window, now)) return { ...window, attemptId, endsAt };
  return { id: attemptId, attemptId, startsAt: now.toISOString(), endsAt, state: 'active' };
}

/** Enters an attempt with the reward that it earns. Entering the same one again changes nothing. */
export function recordAttempt(
  ledger: Ledger,
  attempt: ReadingAttempt,
  now: Date,
  terms: RewardTerms,
): Ledger {
  if (ledger.attempts.some(({ id }) => id === attempt.id)) return ledger;

  const { passageId } = attempt;
  const offer = earnsReward(attempt) ? offerReward(ledger, now, terms) : null;
  const fails = ledger.deal?.passageId === passageId ? ledger.deal.fails : 0;
  const entered: Ledger = {
    ...ledger,
    attempts: [{ ...attempt, rewardMinutes: offer?.minutes ?? null }, ...ledger.attempts],
    recentPassageIds: rememberPassage(ledger.recentPassageIds, passageId),
    deal: attempt.passed ? null : { passageId, fails: fails + 1 },
  };
  if (!offer) return entered;

  const { day, readings, minutes } = tallyAt(ledger, now);
  return {
    ...entered,
    window: extendWindow(ledger.window, offer, attempt.id, now),
    tally: { day, readings: readings + 1, minutes: minutes + offer.minutes },
  };
}

/** The shield would not lift, so the newest reward is kept for later and does not tick away. */
export function holdBackReward(ledger: Ledger, before: Ledger): Ledger {
  const [attempt] = ledger.attempts;
  if (!attempt?.rewardMinutes || attempt.id === before.attempts[0]?.id) return ledger;
  const minutes = (ledger.unclaimed?.minutes ?? 0) + attempt.rewardMinutes;
  return { ...ledger, window: before.window, unclaimed: { attemptId: attempt.id, minutes } };
}

/** Opens as much held-back time as fits now. The daily limit counted it when it was earned. */
export function claimReward(ledger: Ledger, now: Date, blocks: readonly ScheduleBlock[]): Ledger {
  if (!ledger.unclaimed) return ledger;
  const { attemptId, minutes } = ledger.unclaimed;
  const offer = offerReward(ledger, now, {
    rewardMinutes: minutes,
    dailyLimitMinutes: null,
    blocks,
  });
  return {
    ...ledger,
    window: extendWindow(ledger.window, offer, attemptId, now),
    unclaimed: offer.minutes < minutes ? { attemptId, minutes: minutes - offer.minutes } : null,
  };
}

/** Ends what has run out, for good, so that putting the clock back revives nothing. */
export function closeElapsed(ledger: Ledger, now: Date): Ledger {
  const { window, pausedUntil } = ledger;
  const windowOver = window?.state === 'active' && new Date(window.endsAt) <= now;
  const pauseOver = pausedUntil !== null && new Date(pausedUntil) <= now;
  if (!windowOver && !pauseOver) return ledger;
  return {
    ...ledger,
    window: windowOver ? { ...window, state: 'ended' } : window,
    pausedUntil: pauseOver ? null : pausedUntil,
  };
}

export const pauseLock = (ledger: Ledger, now: Date, minutes: number): Ledger => ({
  ...ledger,
  pausedUntil: addMinutes(now, Math.min(minutes, PAUSE_MINUTES.max)).toISOString(),
});

export const lockNow = ({ window, ...ledger }: Ledger): Ledger => ({
  ...ledger,
  window: window?.state === 'active' ? { ...window, state: 'revoked' } : window,
  pausedUntil: null,
  unclaimed: null,
});
