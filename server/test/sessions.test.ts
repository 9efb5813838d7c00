import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sweepExpired } from '../src/db/sweep';
import { DAY, HOUR, MINUTE } from '../src/time';
import { expectProblem, times } from './support/client';
import { startApi } from './support/testApi';

const api = await startApi();
const refreshed = async (session) => (await api.refresh(session).expect(200)).body;

it('ends an access token after an hour, and a refresh gives a new pair', async () => {
  const first = await api.signUp();
  api.clock.advance(HOUR);
  await expectProblem(api.account(first), 'unauthorized');

  const second = await refreshed(first);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  await api.account(second).expect(200, first.account);
});

it('takes neither kind of token for the other', async () => {
  const { token, refreshToken } = await api.signUp();
  await api.account({ token: refreshToken }).expect(401);
  await api.refresh({ refreshToken: token }).expect(401);
});

it('retires a pair once the next is used, and survives a straggling request', async () => {
  const first = await api.signUp();
  const second = await refreshed(first);
  await api.account(second).expect(200);

  await api.account(first).expect(401);
  await api.refresh(first).expect(401);
  await api.account(second).expect(200);
});

it('ends the session when a retired refresh token turns up later', async () => {
  const copied = await api.signUp();
  const otherPhone = (await api.logIn(copied.email)).body;
  const current = await refreshed(await refreshed(copied));
  api.clock.advance(3 * MINUTE);

  await api.refresh(copied).expect(401);
  await api.refresh(current).expect(401);
  await api.account(otherPhone).expect(200);
});

it('honours either reply to two simultaneous refreshes', async () => {
  const session = await api.signUp();
  const [used, saved] = await times(2, () => refreshed(session));
  await api.account(used).expect(200);
  await api.refresh(saved).expect(200);
});

it('keeps a family signed in whichever replies are lost', async () => {
  const step = fc.record({ lost: fc.boolean(), used: fc.boolean(), days: fc.nat(30) });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      let held = await api.signUp();
      for (const { lost, used, days } of steps) {
        api.clock.advance(days * DAY);
        const reply = await refreshed(held);
        if (lost) continue;
        held = reply;
        if (used) await api.account(held).expect(200);
      }
      await api.account(await refreshed(held)).expect(200);
    }),
    { numRuns: 15 },
  );
});

it('signs out one phone, as often as asked', async () => {
  const phone = await api.signUp();
  const tablet = (await api.logIn(phone.email)).body;
  const unseenReply = await refreshed(phone);
  const body = { refreshToken: phone.refreshToken };

  await times(2, () => api.call('POST /auth/logout', { body }).expect(204));

  await api.account(phone).expect(401);
  await api.refresh(unseenReply).expect(401);
  await api.account(tablet).expect(200);
});

it('ends a session left for a year, and sweeps only that one', async () => {
  const [idle, busy] = await times(2, () => api.signUp());
  api.clock.advance(364 * DAY);
  const renewed = await refreshed(busy);
  api.clock.advance(DAY);
  await api.refresh(idle).expect(401);

  await sweepExpired(api.db, api.clock.now);

  const left = await api.db.query('SELECT FROM sessions WHERE account_id = $1', [idle.account.id]);
  expect(left).toEqual([]);
  await api.refresh(renewed).expect(200);
});
