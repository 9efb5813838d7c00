import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MINUTE, rewardWindow } from '../../../core/src/lock/test/cases';
import { testPhone } from './test/phone';

const NOW = Date.parse('2027-01-08T12:00Z');
const locked = { alwaysLocked: true };
const pickLocked = { role: 'locked', tokens: [] };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function isApproved({ screenTime }) {
  const answer = screenTime.isApproved();
  await vi.runAllTimersAsync();
  return answer;
}

it('raises no alarm over the status that a launch reports first, and leaves no wake', async () => {
  const phone = testPhone(NOW);
  expect(await phone.bridge.getStatus()).toBe('notDetermined');
  expect(await isApproved(phone)).toBe(true);
  expect(await phone.bridge.listWakes()).toEqual([]);
});

it('raises no alarm when iOS refuses wakes for another reason', async () => {
  const phone = testPhone(NOW);
  phone.failMonitoring(true);
  expect(await isApproved(phone)).toBe(true);
});

it('prompts only when asked, and again after a denial', async () => {
  const prompt = vi.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  const phone = testPhone(NOW, { saved: undefined, prompt });
  const request = () => phone.screenTime.requestAccess('child');

  expect(await isApproved(phone)).toBe(false);
  expect(await request()).toEqual({ ok: false, error: 'authorizationCanceled' });
  expect(await isApproved(phone)).toBe(false);
  expect(await request()).toEqual({ ok: true });
  expect(await isApproved(phone)).toBe(true);
  expect(prompt.mock.calls).toEqual([['child'], ['child']]);
});

it('names the error of a phone outside Family Sharing, where individual access works', async () => {
  const { screenTime, failAccessWith } = testPhone(NOW, { saved: undefined });
  failAccessWith('invalidAccountType');
  expect(await screenTime.requestAccess('child')).toEqual({
    ok: false,
    error: 'invalidAccountType',
  });
  expect(await screenTime.requestAccess('individual')).toEqual({ ok: true });
});

it('turns a native exception into a result', async () => {
  const { screenTime, bridge } = testPhone(NOW);
  vi.spyOn(bridge, 'requestAuthorization').mockRejectedValue(new Error('No connection to iOS.'));
  expect(await screenTime.requestAccess('child')).toEqual({ ok: false, error: 'unknown' });
});

it('notices a revocation while the status still reads approved, and at the next launch', async () => {
  const phone = testPhone(NOW);
  await isApproved(phone);
  phone.revoke();
  expect(await phone.bridge.getStatus()).toBe('approved');
  expect(await isApproved(phone)).toBe(false);
  expect(await phone.apply(locked)).toEqual({ ok: false, error: 'unauthorized' });
  expect(await isApproved(testPhone(NOW, { saved: phone.saved() }))).toBe(false);
});

it('locks again after a revocation only once the apps are picked again', async () => {
  const phone = testPhone(NOW, { pick: async () => ['app:game'] });
  await phone.apply(locked);
  phone.revoke();
  await phone.screenTime.requestAccess('child');
  await phone.apply(locked);
  expect(phone.openGameAt(NOW)).toBe('opens');

  await phone.apply({ ...locked, lockedTokens: await phone.screenTime.pickApps(pickLocked) });
  expect(phone.openGameAt(NOW)).toBe('shielded');
});

it('tells a cancelled picker from an emptied one', async () => {
  const pick = vi.fn().mockResolvedValueOnce(null).mockResolvedValueOnce([]);
  const { screenTime } = testPhone(NOW, { pick });
  expect(await screenTime.pickApps(pickLocked)).toBeNull();
  expect(await screenTime.pickApps(pickLocked)).toEqual([]);
});

it('ends a reward from the saved state alone', async () => {
  const phone = testPhone(NOW);
  await phone.apply({ ...locked, window: rewardWindow(NOW, NOW + 5 * MINUTE) });
  const reloaded = testPhone(NOW, { saved: phone.saved() });
  expect(reloaded.openGameAt(NOW + 4 * MINUTE)).toBe('opens');
  expect(reloaded.openGameAt(NOW + 5 * MINUTE)).toBe('shielded');
});
