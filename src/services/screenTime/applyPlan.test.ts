import { describe, expect, it, vi } from 'vitest';
import {
  block,
  DAY,
  EVERY_DAY,
  fullestSchedule,
  HOUR,
  iso,
  MINUTE,
  rewardWindow,
  shield,
  tokensOf,
} from '../../../core/src/lock/test/cases';
import { testPhone } from './test/phone';

const NOON = new Date(2027, 0, 8, 12).getTime();
const OK = { ok: true };
const FAILED = { ok: false, error: 'failed' };
const locked = { alwaysLocked: true };
const rewarded = (minutes) => ({ ...locked, window: rewardWindow(NOON, NOON + minutes * MINUTE) });

async function phoneWith(inputs) {
  const phone = testPhone(NOON);
  expect(await phone.apply(inputs)).toEqual(OK);
  return phone;
}

/** Lets some calls of a native function through, and answers the next one in its place. */
function interrupt(bridge, name, calls, answer) {
  const real = bridge[name];
  bridge[name] = (argument) => (calls-- === 0 ? answer() : real(argument));
}

describe('applying a plan', () => {
  it('lets allowed beat locked, and leaves apps that nobody chose alone', async () => {
    const lockedTokens = ['app:maps', 'category:social'];
    const { open } = await phoneWith({
      ...locked,
      lockedTokens,
      allowedTokens: ['app:maps', 'app:messages'],
    });
    expect(open({ token: 'app:chat', category: 'category:social' })).toBe('shielded');
    expect(open({ token: 'app:messages', category: 'category:social' })).toBe('opens');
    expect(open({ token: 'app:maps' })).toBe('opens');
    expect(open({ token: 'app:phone' })).toBe('opens');
  });

  it('leaves the wakes alone when nothing has changed a minute later', async () => {
    const inputs = { ...rewarded(60), pausedUntil: iso(NOON + 5 * MINUTE) };
    const phone = await phoneWith(inputs);
    const calls = [vi.spyOn(phone.bridge, 'startWake'), vi.spyOn(phone.bridge, 'stopWake')];
    phone.openGameAt(NOON + MINUTE);
    expect(await phone.apply(inputs)).toEqual(OK);
    for (const call of calls) expect(call).not.toHaveBeenCalled();
  });

  it('keeps the shield when the re-lock is refused, and lifts it on the next try', async () => {
    const phone = await phoneWith(locked);
    phone.failMonitoring(true);
    expect(await phone.apply(rewarded(1))).toEqual(FAILED);
    expect(phone.openGameAt(NOON)).toBe('shielded');

    phone.failMonitoring(false);
    expect(await phone.apply(rewarded(1))).toEqual(OK);
    expect(phone.openGameAt(NOON + 57_000)).toBe('opens');
    expect(phone.openGameAt(NOON + MINUTE)).toBe('shielded');
  });

  it.each([
    ['startWake', 0],
    ['startWake', 1],
    ['setPlan', 0],
    ['stopWake', 0],
  ])('still locks again if the app is killed at %s call %i', async (name, calls) => {
    const phone = await phoneWith(rewarded(5));
    await new Promise((killed) => {
      interrupt(phone.bridge, name, calls, () => new Promise(() => killed()));
      void phone.apply(rewarded(15));
    });
    phone.openGameAt(NOON + 10 * MINUTE);
    expect(phone.openGameAt(NOON + 15 * MINUTE)).toBe('shielded');
  });

  it('puts a full set of wakes back, whichever new one is refused', async () => {
    const full = (first, minutes) => ({
      ...rewarded(minutes),
      alwaysLocked: false,
      blocks: fullestSchedule(first),
      pausedUntil: iso(NOON + minutes * MINUTE),
    });
    const inForce = async ({ bridge }) => [
      await bridge.getPlan(),
      new Set(await bridge.listWakes()),
    ];

    for (let calls = 0; calls < 19; calls++) {
      const phone = await phoneWith(full(480, 5));
      const before = await inForce(phone);
      interrupt(phone.bridge, 'startWake', calls, async () => 'excessiveActivities');
      expect(await phone.apply(full(600, 9))).toEqual(FAILED);
      expect(await inForce(phone)).toEqual(before);
      expect(await phone.apply(full(600, 9))).toEqual(OK);
    }
  });

  it('reports a plan that could not be stored', async () => {
    const phone = await phoneWith(locked);
    const wakes = await phone.bridge.listWakes();
    vi.spyOn(phone.bridge, 'setPlan').mockRejectedValue(new Error('The disk is full.'));
    expect(await phone.apply(rewarded(5))).toEqual(FAILED);
    expect(await phone.bridge.listWakes()).toEqual(wakes);
  });

  it('replaces a stored plan that is damaged', async () => {
    const phone = await phoneWith(locked);
    vi.spyOn(phone.bridge, 'getPlan').mockResolvedValue('{"wakes": [');
    expect(await phone.apply(rewarded(5))).toEqual(OK);
    expect(phone.openGameAt(NOON)).toBe('opens');
  });

  it.each(['lockedTokens', 'allowedTokens'])(
    'refuses 51 apps in %s and keeps the shield',
    async (list) => {
      const phone = await phoneWith(locked);
      expect(await phone.apply({ ...locked, [list]: tokensOf('app', 51) })).toEqual(FAILED);
      expect(phone.openGameAt(NOON)).toBe('shielded');
    },
  );

  it('ends with the last of several plans sent at once', async () => {
    const phone = await phoneWith(rewarded(5));
    await Promise.all([phone.apply(rewarded(30)), phone.apply(locked), phone.apply(rewarded(5))]);
    expect(phone.openGameAt(NOON + 4 * MINUTE)).toBe('opens');
    expect(phone.openGameAt(NOON + 5 * MINUTE)).toBe('shielded');
  });

  it('keeps locking when the clock is put back a month before a reward', async () => {
    const phone = testPhone(NOON - 30 * DAY);
    expect(await phone.apply(rewarded(5))).toEqual(OK);
    expect(phone.openGameAt(NOON - 30 * DAY)).toBe('shielded');
  });

  it("words the shield for a firm block without the app's help", async () => {
    const phone = await phoneWith({
      ...locked,
      blocks: [block(EVERY_DAY, '21:00', '07:00', { firm: true })],
    });
    expect(phone.shieldLook().subtitle).toBe(shield.subtitle);
    phone.openGameAt(NOON + 9 * HOUR);
    expect(phone.shieldLook().subtitle).toBe(shield.firmSubtitle);
  });
});

it('clears the shield, the plan and every wake', async () => {
  const phone = await phoneWith(locked);
  expect(await phone.screenTime.clear()).toEqual(OK);
  expect(phone.openGameAt(NOON)).toBe('opens');
  expect(phone.saved()).toMatchObject({ plan: null, activities: [] });
});
