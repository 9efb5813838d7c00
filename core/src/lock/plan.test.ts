import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { buildLockPlan } from './plan';
import { block, fullestSchedule, iso, planInputs, rewardWindow, tokensOf } from './test/cases';
import { countTokens, selectionFits } from './tokens';
import { scheduleFits } from './wakes';

beforeAll(() => void vi.stubEnv('TZ', 'America/New_York'));
afterAll(() => vi.unstubAllEnvs());

const NOW = '2027-01-08T17:00Z';
const planOf = (inputs, now = NOW) => buildLockPlan(new Date(now), planInputs(inputs));
const oneShots = ({ wakes }) =>
  wakes.filter(({ kind }) => kind === 'once').map(({ start, end }) => [iso(start), iso(end)]);

describe('buildLockPlan', () => {
  const window = rewardWindow(NOW, '2027-01-08T17:01:00.700Z');

  it('ends a one-minute reward with an interval that is already running, and backs it up', () => {
    expect(oneShots(planOf({ window }))).toEqual([
      [iso('2027-01-08T16:45Z'), iso('2027-01-08T17:01Z')],
      [iso('2027-01-08T17:02Z'), iso('2027-01-09T17:02Z')],
    ]);
  });

  it('has the interval of a long reward running from the start too', () => {
    const [[start]] = oneShots(planOf({ window: rewardWindow(NOW, '2027-01-08T19:00Z') }));
    expect(Date.parse(start)).toBeLessThan(Date.parse(NOW));
  });

  it('starts a backup after both passes of a repeated hour', () => {
    const plan = planOf({ pausedUntil: iso('2027-11-07T01:20-04:00') }, '2027-11-07T00:30-04:00');
    expect(oneShots(plan)[1][0]).toBe(iso('2027-11-07T02:00-05:00'));
  });

  it('asks no wake for a revoked reward or a pause that is over', () => {
    const plan = planOf({ window: { ...window, state: 'revoked' }, pausedUntil: iso(NOW) });
    expect(oneShots(plan)).toEqual([]);
  });

  it('needs all 20 wakes for the fullest schedule with a reward and a pause', () => {
    const inputs = { blocks: fullestSchedule(480), window, pausedUntil: iso('2027-01-08T18:00Z') };
    expect(planOf(inputs).wakes).toHaveLength(20);
  });

  it('holds the clock while a lock is set, through a reward too', () => {
    expect(planOf({ alwaysLocked: true, window }).holdsClock).toBe(true);
    expect(planOf({ alwaysLocked: true, lockedTokens: [] }).holdsClock).toBe(false);
    expect(planOf({ alwaysLocked: false }).holdsClock).toBe(false);
  });
});

describe('the limits of iOS', () => {
  it('refuses a sixteenth time, also in a disabled block', () => {
    const blocks = fullestSchedule(480);
    expect(scheduleFits([...blocks, block([4], '08:01', '08:00')])).toBe(true);
    expect(scheduleFits([...blocks, block([4], '08:00', '09:00', { enabled: false })])).toBe(false);
  });

  it.each(['app', 'category', 'site'])('refuses a fifty-first %s', (kind) => {
    const tokens = ['app', 'category', 'site'].flatMap((each) => tokensOf(each, 50));
    expect(selectionFits(tokens)).toBe(true);
    expect(selectionFits([...tokens, `${kind}:more`])).toBe(false);
  });

  it('counts each token once, under its kind', () => {
    const tokens = ['app:a', 'app:a', 'app:b', 'site:app:c'];
    expect(countTokens(tokens)).toEqual({ apps: 2, categories: 0, sites: 1 });
  });
});
