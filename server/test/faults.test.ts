import { describe, expect, it, vi } from 'vitest';
import { recordPayment } from '../src/subscription/payments';
import { ARABIC, ENGLISH, SENTENCE } from './support/catalogue';
import { expectProblem, newEmail, PASSWORD } from './support/client';
import { startDatabaseProxy } from './support/databaseProxy';
import { START, startApi, startProcess } from './support/testApi';

const direct = await startApi();

async function behindProxy() {
  const proxy = await startDatabaseProxy(direct.databaseUrl);
  const api = await startProcess({ databaseUrl: proxy.url });
  return { proxy, api, parent: await api.signUp() };
}

describe('when PostgreSQL goes away', () => {
  it('answers 503, goes on serving readers, and recovers by itself', async () => {
    const { proxy, api, parent } = await behindProxy();
    await api.passages(ENGLISH).expect(200);
    const requests = [
      () => api.call('GET /health'),
      () => api.account(parent),
      () => api.refresh(parent),
      () => api.logIn(parent.email),
      () => api.passages(ARABIC),
    ];

    proxy.goDown();
    for (const send of requests) await expectProblem(send(), 'unavailable');
    await api.passages(ENGLISH).expect(200);
    await api.quiz(SENTENCE).expect(200);
    expect(api.logLines.join()).not.toContain(ARABIC.faith);

    proxy.comeBack();
    for (const send of requests) await send().expect(200);
  });

  it('gives up on old and new connections that say nothing', async () => {
    const { proxy, api, parent } = await behindProxy();
    proxy.goSilent();
    const requests = [api.account(parent), api.call('GET /health')];
    await Promise.all(requests.map((request) => expectProblem(request, 'unavailable')));
    proxy.comeBack();
    await api.account(parent).expect(200);
  });

  it('leaves no half of a sign-up', async () => {
    const { proxy, api } = await behindProxy();
    const body = { email: newEmail(), password: PASSWORD };
    proxy.goDownAt('INSERT INTO session_tokens');
    await expectProblem(api.call('POST /auth/signup', { body }), 'unavailable');
    proxy.comeBack();
    await api.call('POST /auth/signup', { body }).expect(201);
  });

  it('leaves no payment without its share', async () => {
    const { proxy, api, parent } = await behindProxy();
    const payment = { email: parent.email, planId: 'monthly', reference: 'r', amountCents: 400 };
    proxy.goDownAt('INSERT INTO shares');
    await expect(recordPayment(api.db, payment, START)).rejects.toThrow('not answering');
    proxy.comeBack();
    expect((await recordPayment(api.db, payment, START)).alreadyRecorded).toBe(false);
    expect(await api.db.query('SELECT cents FROM shares')).toEqual([{ cents: 100 }]);
  });
});

it('logs routes and faults, and nothing that a family sent', async () => {
  const { email, token, refreshToken, account } = await direct.signUp();
  // PostgreSQL quotes the value that fails this check in its error message.
  await direct.db.query('ALTER TABLE causes ADD CHECK (name::integer > 0)');
  const [body, from] = [{ type: 'worship', name: 'Hilltop' }, '203.0.113.9'];

  const message = await expectProblem(direct.call('PUT /cause', { token, body, from }), 'internal');
  await direct.call('GET /Hilltop?faith=hindu').expect(404);

  await vi.waitFor(() => expect(direct.logLines.at(-1)).toContain('"status":404'));
  expect(direct.logLines.slice(-4, -1).map((line) => JSON.parse(line))).toMatchObject([
    { method: 'POST', route: '/auth/signup', status: 201 },
    { route: '/cause', fault: { type: 'DatabaseError', code: '22P02' } },
    { method: 'PUT', route: '/cause', status: 500 },
  ]);
  for (const text of [email, PASSWORD, token, refreshToken, account.id, from, 'Hilltop', 'hindu']) {
    expect(direct.logLines.join() + message).not.toContain(text);
  }
});
