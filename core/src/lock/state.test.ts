import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { isWindowActive, lockStateAt } from './state';
import { block, EVERY_DAY, iso, rewardWindow } from './test/cases';
import { weeklyRanges } from './week';

beforeAll(() => void vi.stubEnv('TZ', 'America/New_York'));
afterAll(() => vi.unstubAllEnvs());

const stateAt = (now, inputs) =>
  lockStateAt(new Date(now), { blocks: [], alwaysLocked: false, ...inputs });
const is = (state, reason, until) => ({ state, reason, until: until && new Date(until) });

describe('lockStateAt', () => {
  it('runs a Friday night block into Saturday, and opens at its end', () => {
    const blocks = [block([5], '21:00', '07:00')];
    expect(stateAt('2027-01-09T06:59', { blocks })).toEqual(
      is('locked', 'schedule', '2027-01-09T07:00'),
    );
    expect(stateAt('2027-01-09T07:00', { blocks })).toEqual(
      is('open', 'unscheduled', '2027-01-15T21:00'),
    );
  });

  it('sees no end to blocks that touch all the way round the week', () => {
    const blocks = [block(EVERY_DAY, '08:00', '20:00'), block(EVERY_DAY, '20:00', '08:00')];
    expect(stateAt('2027-01-09T12:00', { blocks })).toEqual(is('locked', 'schedule', null));
  });

  it('ranks a pause over a firm block, and a firm block over a reward', () => {
    const blocks = [block(EVERY_DAY, '21:00', '07:00', { firm: true })];
    const inputs = { blocks, window: rewardWindow('2027-01-08T20:50', '2027-01-08T21:20') };
    expect(stateAt('2027-01-08T20:55', inputs)).toEqual(
      is('unlocked', 'reward', '2027-01-08T21:00'),
    );
    expect(stateAt('2027-01-08T21:05', inputs)).toEqual(is('locked', 'firm', '2027-01-09T07:00'));
    const paused = { ...inputs, pausedUntil: iso('2027-01-08T21:10') };
    expect(stateAt('2027-01-08T21:05', paused)).toEqual(is('open', 'paused', '2027-01-08T21:10'));
  });

  it('applies an edge in a skipped hour at the jump', () => {
    const { until } = stateAt('2027-03-14T01:00', { blocks: [block([0], '02:30', '05:00')] });
    expect(until).toEqual(new Date('2027-03-14T03:00-04:00'));
  });

  it('looks past a block that the skipped hour swallows', () => {
    const { until } = stateAt('2027-03-07T03:00', { blocks: [block([0], '02:15', '02:45')] });
    expect(until).toEqual(new Date('2027-03-21T02:15'));
  });

  it("does not lock again in a repeated hour's second pass", () => {
    const blocks = [block([6], '21:00', '01:30')];
    expect(stateAt('2027-11-07T01:15-04:00', { blocks }).state).toBe('locked');
    expect(stateAt('2027-11-07T01:15-05:00', { blocks }).state).toBe('open');
  });
});

describe('isWindowActive', () => {
  it.each([
    [999, 'active', false],
    [1000, 'active', true],
    [1999, 'active', true],
    [2000, 'active', false],
    [1500, 'ended', false],
    [1500, 'revoked', false],
  ])('at %i of 1000 to 2000, when %s, is %s', (now, state, expected) => {
    expect(isWindowActive(rewardWindow(1000, 2000, state), new Date(now))).toBe(expected);
  });
});

describe('weeklyRanges', () => {
  it('merges blocks, leaves out disabled ones and cuts at the end of the week', () => {
    const blocks = [
      block([6], '23:00', '01:00'),
      block([0], '01:00', '03:00'),
      block([0], '01:30', '02:00'),
      block([1], '08:00', '09:00', { enabled: false }),
    ];
    expect(weeklyRanges(blocks)).toEqual([
      [0, 180],
      [10020, 10080],
    ]);
  });
});
