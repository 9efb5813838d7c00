import { describe, expect, it } from 'vitest';
import { expectProblem, newEmail, PASSWORD, tally, times } from './support/client';
import { START, startApi } from './support/testApi';

const api = await startApi();
const signup = (email, password) => api.call('POST /auth/signup', { body: { email, password } });

describe('signing up and in', () => {
  it('makes an account that has no subscription or cause yet', async () => {
    const session = await api.signUp();
    expect(session.account).toEqual({
      id: expect.any(String),
      email: session.email,
      createdAt: START.toISOString(),
      subscriptionStatus: 'none',
      trialEndsAt: null,
      causeId: null,
      hasPassword: true,
    });
    await api.account(session).expect(200, session.account).expect('Cache-Control', 'no-store');
  });

  it('takes an email in any case or width, with stray spaces', async () => {
    const { account } = await api.signUp(' Mixed.Case@Example.COM\n');
    expect(account.email).toBe('mixed.case@example.com');
    const { body } = await api.logIn('\u200FMIXED.case＠example.com\u00A0').expect(200);
    expect(body.account.id).toBe(account.id);
    await expectProblem(signup('mixed.CASE@example.com', PASSWORD), 'emailTaken', 'email');
  });

  it('takes a password however its accents were composed, but in no other case', async () => {
    const email = newEmail();
    await signup(email, 'la\u0301mpara vieja').expect(201);
    await api.logIn(email, 'l\u00E1mpara vieja\r\n').expect(200);
    await expectProblem(api.logIn(email, 'L\u00E1mpara vieja'), 'wrongCredentials');
  });

  it('makes one account out of simultaneous sign-ups', async () => {
    const email = newEmail();
    expect(tally(await times(5, () => signup(email, PASSWORD)))).toEqual({ 201: 1, 409: 4 });
  });

  it('answers an unknown email exactly as a wrong password', async () => {
    const { email } = await api.signUp();
    const known = await api.logIn(email, 'not the password').expect(401);
    await api.logIn(newEmail(), 'not the password').expect(401, known.body);
  });

  it('stores an argon2id hash, and neither the password nor a token', async () => {
    const { token, refreshToken } = await api.signUp();
    const stored = await api.everythingStored();
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, token, refreshToken]) expect(stored).not.toContain(secret);
  });
});

describe('the account', () => {
  it.each([
    'GET /account',
    'PUT /account/password',
    'DELETE /account',
    'GET /subscription',
    'POST /subscription/purchase',
    'GET /cause',
    'PUT /cause',
  ])('guards %s', async (route) => {
    await expectProblem(api.call(route), 'unauthorized');
    await expectProblem(api.call(route, { token: 'made-up' }), 'unauthorized');
  });

  it('does not let a token replace the password', async () => {
    const { email, token } = await api.signUp();
    const change = api.call('PUT /account/password', {
      token,
      body: { email, password: 'child’s own' },
    });
    await expectProblem(change, 'passwordAlreadySet', 'password');
    await api.logIn(email).expect(200);
  });

  it('leaves nothing behind when deleted, and touches no other account', async () => {
    const [gone, kept] = await times(2, () => api.signUp());
    const { token } = gone;
    await api
      .call('POST /subscription/purchase', { token, body: { planId: 'yearly' } })
      .expect(200);
    await api.call('PUT /cause', { token, body: { type: 'worship', name: 'Hilltop' } }).expect(200);

    await api.call('DELETE /account', { token }).expect(204);

    const stored = await api.everythingStored();
    for (const trace of [gone.email, gone.account.id, 'Hilltop'])
      expect(stored).not.toContain(trace);
    await api.account(gone).expect(401);
    await api.refresh(gone).expect(401);
    await api.logIn(gone.email).expect(401);
    await api.account(kept).expect(200);
  });
});
