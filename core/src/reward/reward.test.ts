import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  claimReward,
  closeElapsed,
  EMPTY_LEDGER,
  holdBackReward,
  lockNow,
  lockStateAt,
  offerReward,
  pauseLock,
  recordAttempt,
  tallyAt,
} from '..';
import { sampleAttempt } from '../../../test/support/samples';

const MINUTE = 60_000;
const at = (minutes) => new Date(new Date(2027, 0, 13, 16).getTime() + minutes * MINUTE);
const TERMS = { rewardMinutes: 10, dailyLimitMinutes: null, blocks: [] };
const BEDTIME = {
  id: 'b',
  label: 'Bed',
  weekdays: [3],
  start: '16:04',
  end: '17:00',
  enabled: true,
  firm: true,
};

const read = (ledger, minute, terms = {}, more = {}) =>
  recordAttempt(ledger, sampleAttempt(`a${ledger.attempts.length}`, more), at(minute), {
    ...TERMS,
    ...terms,
  });
const stateAt = (ledger, minute) =>
  lockStateAt(at(minute), { ...ledger, blocks: [], alwaysLocked: true }).state;

afterEach(() => vi.unstubAllEnvs());

test('each reward ends at min(max(now, endsAt) + minutes, now + 240), and history has what it added', () => {
  const readings = fc.array(fc.tuple(fc.nat(90), fc.integer({ min: 1, max: 120 })), {
    maxLength: 25,
    size: 'max',
  });
  fc.assert(
    fc.property(readings, (steps) => {
      let [ledger, now, end] = [EMPTY_LEDGER, 0, 0];
      for (const [wait, rewardMinutes] of steps) {
        now += wait;
        const from = Math.max(now, end);
        end = Math.min(from + rewardMinutes, now + 240);
        ledger = read(ledger, now, { rewardMinutes });
        expect(ledger.attempts[0].rewardMinutes).toBe(end - from);
        expect([stateAt(ledger, end - 0.01), stateAt(ledger, end)]).toEqual(['unlocked', 'locked']);
      }
    }),
  );
});

test('no calendar day earns more than the daily limit, or less than it could', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 30, max: 400 }), { maxLength: 30, size: 'max' }),
      fc.integer({ min: 5, max: 90 }),
      (waits, limit) => {
        let [ledger, now] = [EMPTY_LEDGER, 0];
        const earned = {};
        for (const wait of waits) {
          now += wait;
          const day = at(now).toDateString();
          const due = Math.min(25, limit - (earned[day] ??= 0));
          ledger = read(ledger, now, { rewardMinutes: 25, dailyLimitMinutes: limit });
          expect(ledger.attempts[0].rewardMinutes).toBe(due);
          earned[day] += due;
        }
      },
    ),
  );
});

test('going back a day does not refill the limit', () => {
  const ledger = read(EMPTY_LEDGER, 9 * 60, { dailyLimitMinutes: 10 });
  expect(offerReward(ledger, at(0), { ...TERMS, dailyLimitMinutes: 10 })).toMatchObject({
    minutes: 0,
    cutBy: 'dailyLimit',
  });
});

test('a reward is elapsed time, also across a clock change', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const { window } = recordAttempt(
    EMPTY_LEDGER,
    sampleAttempt('a'),
    new Date('2027-11-07T05:55:00Z'),
    TERMS,
  );
  expect(window.endsAt).toBe('2027-11-07T06:05:00.000Z');
});

test('one attempt grants once', () => {
  const once = read(EMPTY_LEDGER, 0);
  expect(recordAttempt(once, sampleAttempt('a0'), at(1), TERMS)).toBe(once);
  expect(holdBackReward(once, once)).toBe(once);
});

test.each([{ passed: false }, { quizScore: 0 }, { quizScore: 1 }])(
  '%o grants nothing',
  (result) => {
    expect(read(EMPTY_LEDGER, 0, {}, result)).toMatchObject({
      window: null,
      attempts: [{ rewardMinutes: null }],
    });
  },
);

test('a firm block cuts a reward short, and inside it there is none', () => {
  const terms = { ...TERMS, blocks: [BEDTIME] };
  expect(offerReward(EMPTY_LEDGER, at(0), terms)).toEqual({
    minutes: 4,
    endsAt: at(4),
    cutBy: 'firm',
  });
  expect(read(EMPTY_LEDGER, 30, terms)).toMatchObject({
    window: null,
    attempts: [{ rewardMinutes: 0 }],
  });
});

test('held-back time waits out a firm block, and is claimed once and counted once', () => {
  const held = holdBackReward(read(EMPTY_LEDGER, -20), EMPTY_LEDGER);
  expect(stateAt(held, -19)).toBe('locked');
  expect(claimReward(held, at(30), [BEDTIME])).toEqual(held);

  const claimed = claimReward(held, at(90), [BEDTIME]);
  expect(claimed.window.endsAt).toBe(at(100).toISOString());
  expect(claimReward(claimed, at(91), [])).toBe(claimed);
  expect(tallyAt(claimed, at(91)).minutes).toBe(10);
});

test('a window or pause that was seen to end stays ended when the clock goes back', () => {
  const running = pauseLock(read(EMPTY_LEDGER, 0), at(0), 5);
  expect([1, 6].map((minute) => stateAt(running, minute))).toEqual(['open', 'unlocked']);
  expect(stateAt(closeElapsed(running, at(10)), 1)).toBe('locked');
  expect(stateAt(lockNow(running), 1)).toBe('locked');
});

test('a pause lasts a day at most, and replaces an earlier one', () => {
  const long = pauseLock(EMPTY_LEDGER, at(0), 5000);
  expect(long.pausedUntil).toBe(at(1440).toISOString());
  expect(pauseLock(long, at(1), 5).pausedUntil).toBe(at(6).toISOString());
});
