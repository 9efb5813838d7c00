import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { lockStateAt, nextFirmStart } from './state';
import { anyBlocks, clockChanges, DAY, iso, MINUTE, rarely, rewardWindow } from './test/cases';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const DAYS_BEFORE = 8;
const DAYS_AFTER = 19;

/** What a clock that never runs backwards shows at each minute, read from Intl and not from Date. */
function clockFaces(timeZone, first) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    weekday: 'short',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  let latest = { stamp: '' };
  return Array.from({ length: (DAYS_BEFORE + DAYS_AFTER) * 1440 }, (_, index) => {
    const parts = format.formatToParts(first + index * MINUTE);
    const face = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
    const time = `${face.hour}:${face.minute}`;
    const stamp = `${face.year}${face.month}${face.day}${time}`;
    if (stamp > latest.stamp) latest = { stamp, time, weekday: WEEKDAYS.indexOf(face.weekday) };
    return latest;
  });
}

function holds({ enabled, weekdays, start, end }, { weekday, time }) {
  if (!enabled) return false;
  const beganToday = weekdays.includes(weekday) && start <= time;
  if (start < end) return beganToday && time < end;
  return beganToday || (weekdays.includes((weekday + 6) % 7) && time < end);
}

function modelAt(minute, faces, { blocks, alwaysLocked, reward, pause }) {
  if (pause !== null && minute < pause) return { state: 'open', reason: 'paused' };
  const holding = blocks.filter((block) => holds(block, faces[minute]));
  if (holding.some((block) => block.firm)) return { state: 'locked', reason: 'firm' };
  if (reward?.state === 'active' && reward.from <= minute && minute < reward.from + reward.length) {
    return { state: 'unlocked', reason: 'reward' };
  }
  if (alwaysLocked) return { state: 'locked', reason: 'always' };
  if (holding.length > 0) return { state: 'locked', reason: 'schedule' };
  return { state: 'open', reason: 'unscheduled' };
}

const around = (minute, before, after) => fc.integer({ min: minute - before, max: minute + after });
const CHANGE = DAYS_BEFORE * 1440;

const anyMoment = fc
  .oneof(around(CHANGE, 180, 180), around(CHANGE, 7.5 * 1440, 2 * 1440))
  .chain((minute) =>
    fc.record({
      minute: fc.constant(minute),
      milliseconds: fc.constantFrom(0, 1, 30_000, 59_999),
      blocks: anyBlocks,
      alwaysLocked: rarely,
      pause: fc.option(around(minute, 600, 1440), { freq: 2 }),
      reward: fc.option(
        fc.record({
          from: around(minute, 240, 60),
          length: fc.integer({ min: 1, max: 240 }),
          state: fc.constantFrom('active', 'active', 'active', 'ended', 'revoked'),
        }),
      ),
    }),
  );

afterAll(() => vi.unstubAllEnvs());

describe.each(clockChanges)('in $zone around $at', ({ zone, at, shift }) => {
  const first = Date.parse(at) - DAYS_BEFORE * DAY;
  const instantOf = (minute) => first + minute * MINUTE;
  let faces;

  function firstFrom(start, isIt) {
    for (let minute = start; minute < faces.length; minute++) {
      if (isIt(minute)) return new Date(instantOf(minute));
    }
    return null;
  }

  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    const offsetAt = (minute) => new Date(instantOf(minute)).getTimezoneOffset();
    expect(offsetAt(CHANGE - 1) - offsetAt(CHANGE)).toBe(shift);
    faces = clockFaces(zone, first);
  });

  it('gives the state, reason and next change of a minute-by-minute model', () => {
    const agrees = fc.property(anyMoment, (moment) => {
      const { minute, milliseconds, blocks, alwaysLocked, reward, pause } = moment;
      const expected = modelAt(minute, faces, moment);
      const until = firstFrom(minute, (m) => modelAt(m, faces, moment).state !== expected.state);
      const window =
        reward &&
        rewardWindow(instantOf(reward.from), instantOf(reward.from + reward.length), reward.state);
      const inputs = { blocks, alwaysLocked, window, pausedUntil: pause && iso(instantOf(pause)) };

      const now = new Date(instantOf(minute) + milliseconds);
      expect(lockStateAt(now, inputs)).toEqual({ ...expected, until });
    });
    fc.assert(agrees, { numRuns: 250 });
  });

  it('finds the next firm block where the model does', () => {
    const agrees = fc.property(anyMoment, ({ minute, blocks }) => {
      const isFirm = (m) => blocks.some((block) => block.firm && holds(block, faces[m]));
      expect(nextFirmStart(new Date(instantOf(minute)), blocks)).toEqual(firstFrom(minute, isFirm));
    });
    fc.assert(agrees, { numRuns: 50 });
  });
});
