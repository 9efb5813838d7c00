import { describe, expect, it } from 'vitest';
import { sweepExpired } from '../src/db/sweep';
import { callerOf } from '../src/limits/caller';
import { after, MINUTE } from '../src/time';
import { ENGLISH, SENTENCE } from './support/catalogue';
import { expectProblem, newEmail, PASSWORD, tally, times } from './support/client';
import { startApi, startProcess } from './support/testApi';

const STRANGER = '203.0.113.9';

const api = await startApi();
const { databaseUrl } = api;

describe('password guesses', () => {
  it('stop at ten across processes, and the parent still signs in', async () => {
    const { email } = await api.signUp();
    const processes = [api, await startProcess({ databaseUrl, rateLimitScale: 100 })];

    const guesses = await times(30, (n) => processes[n % 2].logIn(email, `guess ${n}`, STRANGER));

    expect(tally(guesses)).toEqual({ 401: 10, 429: 20 });
    const { headers } = await api.logIn(` ${email.toUpperCase()}`, PASSWORD, STRANGER).expect(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    await api.logIn(email, PASSWORD, '198.51.100.4').expect(200);
    await api.logIn((await api.signUp()).email, PASSWORD, STRANGER).expect(200);
  });

  it('start afresh after the right password', async () => {
    const { email } = await api.signUp();
    await times(9, () => api.logIn(email, 'a slip').expect(401));
    await api.logIn(email).expect(200);
    await api.logIn(email, 'a slip').expect(401);
  });

  it.each([
    ['no proxy is trusted, as by default', undefined, (n) => `198.51.100.${n}`],
    ['it comes before what the one proxy added', 1, (n) => `198.51.100.${n}, ${STRANGER}`],
  ])('ignore a made-up X-Forwarded-For when %s', async (_name, trustedProxies, header) => {
    const server = await startProcess({ databaseUrl, trustedProxies });
    const email = newEmail();
    const guesses = await times(12, (n) => server.logIn(email, 'guess', header(n)));
    expect(tally(guesses)).toEqual({ 401: 10, 429: 2 });
  });

  it('are stored as hashes, and swept once their time is up', async () => {
    const email = newEmail();
    await api.logIn(email, 'guess', STRANGER).expect(401);
    expect(await api.everythingStored()).not.toMatch(new RegExp(`${email}|${STRANGER}`));

    await sweepExpired(api.db, new Date());
    expect(await api.db.query('TABLE rate_limits')).not.toEqual([]);
    await sweepExpired(api.db, after(new Date(), 15 * MINUTE));
    expect(await api.db.query('TABLE rate_limits')).toEqual([]);
  });
});

it.each([
  ['passages', 6000, () => api.passages(ENGLISH)],
  ['quiz', 3000, () => api.quiz(SENTENCE)],
])('limits one address on /%s to %i a minute', async (name, allowed, send) => {
  const from = (address) => send().set('X-Forwarded-For', address);
  await times(allowed - 1, () => api.context.limits[name].spend(STRANGER));

  await from(STRANGER).expect(200);
  await expectProblem(from(STRANGER), 'rateLimited');
  await from('198.51.100.4').expect(200);
});

it('counts an IPv6 network as one caller, and IPv4 alike in both notations', () => {
  const caller = (ip) => callerOf({ ip });
  expect(caller('2001:db8:0:1::5')).toBe(caller('2001:DB8:0:1:a:b:c:d'));
  expect(caller('2001:db8:0:1::5')).not.toBe(caller('2001:db8:0:2::5'));
  expect(caller(`::ffff:${STRANGER}`)).toBe(caller(STRANGER));
  expect(caller('not an address')).toBe(caller(undefined));
});
