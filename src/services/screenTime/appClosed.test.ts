// The edges that random schedules seldom reach.
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { block, EVERY_DAY, MINUTE, rewardWindow } from '../../../core/src/lock/test/cases';
import { testPhone } from './test/phone';

beforeAll(() => void vi.stubEnv('TZ', 'America/New_York'));
afterAll(() => vi.unstubAllEnvs());

const at = Date.parse;

it.each([1, 2, 3])('ends a %i-minute reward though iOS calls early', async (minutes) => {
  const start = at('2027-01-08T12:00:00.999');
  const end = start + minutes * MINUTE;
  const phone = testPhone(start);
  await phone.apply({ alwaysLocked: true, window: rewardWindow(start, end) });
  expect(phone.openGameAt(end - 2001)).toBe('opens');
  phone.openGameAt(end - 1999);
  expect(phone.openGameAt(end)).toBe('shielded');
});

it('cuts a reward short at a firm block on a phone that is always locked', async () => {
  const phone = testPhone(at('2027-01-08T20:00'));
  await phone.apply({
    alwaysLocked: true,
    blocks: [block(EVERY_DAY, '20:10', '07:00', { firm: true })],
    window: rewardWindow('2027-01-08T20:00', '2027-01-08T20:30'),
  });
  expect(phone.openGameAt(at('2027-01-08T20:09'))).toBe('opens');
  expect(phone.openGameAt(at('2027-01-08T20:10'))).toBe('shielded');
});

it('locks at the jump for a block that starts in the skipped hour', async () => {
  const phone = testPhone(at('2027-03-13T12:00'));
  await phone.apply({ blocks: [block([0], '02:30', '05:00')] });
  expect(phone.openGameAt(at('2027-03-14T01:59'))).toBe('opens');
  expect(phone.openGameAt(at('2027-03-14T03:00'))).toBe('shielded');
});

it("stays open when a reward ends in a repeated hour's second pass, after the block did", async () => {
  const phone = testPhone(at('2027-11-07T01:15-04:00'));
  await phone.apply({
    blocks: [block([6], '21:00', '01:30')],
    window: rewardWindow('2027-11-07T01:15-04:00', '2027-11-07T01:15-05:00'),
  });
  expect(phone.openGameAt(at('2027-11-07T01:20-05:00'))).toBe('opens');
});
