import { lockStateAt, scheduleFits } from '@lamplit/core';
import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import {
  anyBlocks,
  clockChanges,
  DAY,
  HOUR,
  iso,
  MINUTE,
  rarely,
  rewardWindow,
  SECOND,
} from '../../../core/src/lock/test/cases';
import { testPhone } from './test/phone';

const LEAD = 2 * SECOND;
const RUNS = Number(process.env.LOCK_RUNS ?? 30);

const anyMinutes = (max) => fc.oneof(fc.integer({ min: 1, max: 16 }), fc.integer({ min: 1, max }));

const anySchedule = fc.record({ blocks: anyBlocks.filter(scheduleFits), alwaysLocked: rarely });

/** What can be done in the app, each as the change that it makes to the lock's inputs. */
const anyVisit = fc.oneof(
  { weight: 3, arbitrary: fc.record({ reward: anyMinutes(240) }) },
  { weight: 2, arbitrary: fc.record({ pause: anyMinutes(1440) }) },
  fc.constant({ window: null, pausedUntil: null }),
  anySchedule,
);

function changeOf(visit, now) {
  if (visit.reward) return { window: rewardWindow(now, now + visit.reward * MINUTE) };
  return visit.pause ? { pausedUntil: iso(now + visit.pause * MINUTE) } : visit;
}

/** The phone lies idle for seconds or for days, or is picked up just around the next change. */
const anyGap = fc.oneof(
  ...[MINUTE, HOUR, 12 * HOUR, 2 * DAY].map((max) =>
    fc.record({ idle: fc.noBias(fc.integer({ min: 1, max })) }),
  ),
  fc.record({ pastChange: fc.constantFrom(-2001, -1700, -1000, -300, 0, 400, 30 * SECOND) }),
);

const anyLife = fc.record({
  schedule: anySchedule,
  visits: fc.array(anyVisit, { maxLength: 8 }),
  gaps: fc.infiniteStream(anyGap),
  beforeClockChange: fc.noBias(fc.oneof(fc.nat(3 * HOUR), fc.nat(41 * DAY))),
});

afterAll(() => vi.unstubAllEnvs());

it.each(clockChanges)(
  'the shield follows lockStateAt for six weeks with the app closed, in $zone across $at',
  async ({ zone, at }) => {
    vi.stubEnv('TZ', zone);
    const clockChange = Date.parse(at);
    const fixedUses = [-40, -1, 0, 10, 40, 70].map((minutes) => clockChange + minutes * MINUTE);
    const seen = new Set();

    const follows = fc.asyncProperty(
      anyLife,
      async ({ schedule, visits, gaps, beforeClockChange }) => {
        let now = clockChange - beforeClockChange;
        let inputs = schedule;
        const phone = testPhone(now, { save: undefined });
        const dueAt = (instant) =>
          lockStateAt(new Date(instant), inputs).state === 'locked' ? 'shielded' : 'opens';

        function openGame() {
          const shown = phone.openGameAt(now);
          seen.add(shown);
          if (shown === dueAt(now)) return;
          // A reward can end, and a block with it, within one lead.
          const change = lockStateAt(new Date(now), inputs).until?.getTime() ?? Infinity;
          expect([dueAt(Math.min(change, now + LEAD)), dueAt(now + LEAD)], iso(now)).toContain(
            shown,
          );
        }

        function waitThenOpenGame() {
          const { idle = DAY, pastChange } = gaps.next().value;
          const change = pastChange === undefined ? null : lockStateAt(new Date(now), inputs).until;
          const next = change ? Math.max(now + 1, change.getTime() + pastChange) : now + idle;
          now = Math.min(next, ...fixedUses.filter((use) => use > now));
          openGame();
        }

        for (const [index, visit] of [schedule, ...visits].entries()) {
          if (index > 1) waitThenOpenGame();
          inputs = { ...inputs, ...changeOf(visit, now) };
          expect(await phone.apply(inputs)).toEqual({ ok: true });
          openGame();
        }
        const end = now + 42 * DAY;
        while (now < end) waitThenOpenGame();
      },
    );

    await fc.assert(follows, { numRuns: RUNS, endOnFailure: true });
    expect([...seen].sort()).toEqual(['opens', 'shielded']);
  },
);
