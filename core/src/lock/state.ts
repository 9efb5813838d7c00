import { millisecondsInDay } from 'date-fns/constants';
import type { LockInputs, LockState, RewardWindow, ScheduleBlock } from './records';
import { minuteOfWeekAt, nextInstantAt } from './wallClock';
import { covers, tableEdges, weekTables, type WeekTables } from './week';

/** All that decides the lock, for the screens and the shield alike. Instants are epoch milliseconds. */
export interface LockRules extends WeekTables {
  reward: { from: number; until: number } | null;
  pausedUntil: number | null;
}

// The schedule repeats weekly, but a skipped hour can swallow one week's only change.
const SEARCH_SPAN = 15 * millisecondsInDay;

const rewardOf = (window: LockInputs['window']): LockRules['reward'] =>
  window?.state === 'active'
    ? { from: Date.parse(window.startsAt), until: Date.parse(window.endsAt) }
    : null;

const isRewarded = (reward: LockRules['reward'], instant: number) =>
  reward !== null && reward.from <= instant && instant < reward.until;

export const isWindowActive = (window: RewardWindow | null | undefined, now: Date) =>
  isRewarded(rewardOf(window), now.getTime());

export const lockRules = (inputs: LockInputs): LockRules => ({
  ...weekTables(inputs),
  reward: rewardOf(inputs.window),
  pausedUntil: inputs.pausedUntil ? Date.parse(inputs.pausedUntil) : null,
});

export function lockStateAt(now: Date, inputs: LockInputs): LockState {
  const rules = lockRules(inputs);
  const { weekly, firm, reward, pausedUntil } = rules;

  function standingAt(instant: number) {
    if (pausedUntil !== null && instant < pausedUntil) {
      return { state: 'open', reason: 'paused' } as const;
    }
    const minute = minuteOfWeekAt(instant);
    if (covers(firm, minute)) return { state: 'locked', reason: 'firm' } as const;
    if (isRewarded(reward, instant)) return { state: 'unlocked', reason: 'reward' } as const;
    if (!covers(weekly, minute)) return { state: 'open', reason: 'unscheduled' } as const;
    return { state: 'locked', reason: inputs.alwaysLocked ? 'always' : 'schedule' } as const;
  }

  const edges = tableEdges(rules);
  const deadlines = [reward?.from, reward?.until, pausedUntil].filter(
    (at) => typeof at === 'number',
  );
  const nextBoundary = (after: number) =>
    Math.min(nextInstantAt(edges, after), ...deadlines.filter((at) => at > after));

  const start = now.getTime();
  const current = standingAt(start);
  const horizon = Math.max(start, ...deadlines) + SEARCH_SPAN;
  for (let at = nextBoundary(start); at <= horizon; at = nextBoundary(at)) {
    if (standingAt(at).state !== current.state) return { ...current, until: new Date(at) };
  }
  return { ...current, until: null };
}

/** The lock as the firm blocks alone would have it. */
export const firmStateAt = (now: Date, blocks: readonly ScheduleBlock[]): LockState =>
  lockStateAt(now, { blocks: blocks.filter((block) => block.firm), alwaysLocked: false });

/** When a firm block next holds: `now` itself while inside one. */
export function nextFirmStart(now: Date, blocks: readonly ScheduleBlock[]): Date | null {
  const { state, until } = firmStateAt(now, blocks);
  return state === 'locked' ? now : until;
}
