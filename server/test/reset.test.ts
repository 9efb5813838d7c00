import { LANGUAGES } from '@lamplit/core';
import { expect, it, vi } from 'vitest';
import { MINUTE } from '../src/time';
import { expectProblem, newEmail, tally, times } from './support/client';
import { startApi, startProcess } from './support/testApi';

const NEW_PASSWORD = 'a brighter flame';
const STRANGER = '203.0.113.9';

const api = await startApi();
const { databaseUrl } = api;

const forgot = (email, from) => api.call('POST /auth/forgot', { body: { email }, from });
const reset = (email, code, from) =>
  api.call('POST /auth/reset', { body: { email, code, password: NEW_PASSWORD }, from });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function codeFor(email) {
  await forgot(email).expect(202);
  return api.mail.findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
}

async function parentWithCode() {
  const session = await api.signUp();
  return { ...session, code: await codeFor(session.email) };
}

it('changes the password, signs every phone out and this one in', async () => {
  const parent = await parentWithCode();
  expect(await api.everythingStored()).not.toContain(`"${parent.code}"`);
  await api.account(parent).expect(200);

  const { body: session } = await reset(parent.email, parent.code).expect(200);

  await api.account(session).expect(200);
  await api.account(parent).expect(401);
  await api.refresh(parent).expect(401);
  await api.logIn(parent.email).expect(401);
  await api.logIn(parent.email, NEW_PASSWORD).expect(200);
});

it.each(['٠١٢٣٤٥٦٧٨٩', '०१२३४५६७८९'])(
  'takes the code spaced out, in the digits %s',
  async (digits) => {
    const { email, code } = await parentWithCode();
    await reset(email.toUpperCase(), [...code].map((digit) => digits[digit]).join(' ')).expect(200);
  },
);

it('writes the mail in each language, and in English when none is named', async () => {
  async function mailIn(language) {
    const { email } = await api.signUp();
    await api.call('POST /auth/forgot', { body: { email, language } }).expect(202);
    const { subject, text } = api.mail.findLast(({ to }) => to === email);
    expect(text).toMatch(/^[^{}\d]+30[^{}\d]+\d{6}\.?$/);
    return subject;
  }
  const subjects = await Promise.all(LANGUAGES.map(mailIn));
  expect(new Set(subjects).size).toBe(LANGUAGES.length);
  expect(await mailIn(' ES ')).toMatch('contraseña');
  expect(await mailIn(undefined)).toMatch('password');

  const unknown = api.call('POST /auth/forgot', { body: { email: newEmail(), language: 'xx' } });
  await expectProblem(unknown, 'invalid', 'language');
});

it('keeps the parent’s code when the phone’s token is refused a new password', async () => {
  const { email, code, token } = await parentWithCode();
  const body = { email: newEmail(), password: NEW_PASSWORD };
  await api.call('PUT /account/password', { token, body }).expect(409);
  await reset(email, code).expect(200);
});

it('takes a code once, even when it is sent three times at once', async () => {
  const { email, code } = await parentWithCode();
  expect(tally(await times(3, () => reset(email, code)))).toEqual({ 200: 1, 400: 2 });
});

it('refuses a code that is wrong, another account’s or half an hour old', async () => {
  const { email, code } = await parentWithCode();
  await expectProblem(reset(email, otherThan(code)), 'wrongCode', 'code');
  await expectProblem(reset((await api.signUp()).email, code), 'wrongCode', 'code');
  await expectProblem(reset(newEmail(), code), 'wrongCode', 'code');
  api.clock.advance(30 * MINUTE);
  await expectProblem(reset(email, code), 'wrongCode', 'code');
  await api.logIn(email).expect(200);
});

it('answers alike with and without an account, up to the limit and past it', async () => {
  const [known, unknown] = [(await api.signUp()).email, newEmail()];
  for (const email of [known, unknown]) {
    expect(tally(await times(6, () => forgot(email)))).toEqual({ 202: 5, 429: 1 });
  }
  expect(api.mail.filter(({ to }) => to === known)).toHaveLength(5);
  expect(api.mail.filter(({ to }) => to === unknown)).toEqual([]);
});

it('lets a parent reset while a stranger asks for codes and guesses', async () => {
  const { email } = await api.signUp();
  await times(20, () => forgot(email, STRANGER));
  const code = await codeFor(email);
  const guesses = await times(40, () => reset(email, otherThan(code), STRANGER));
  expect(tally(guesses)).toEqual({ 400: 10, 429: 30 });
  await reset(email, code).expect(200);
});

it('bounds the guesses and the mail from many addresses together', async () => {
  const { email, code } = await parentWithCode();
  const guesses = await times(32, (n) => reset(email, otherThan(code), `198.51.100.${n}`));
  expect(tally(guesses)).toEqual({ 400: 30, 429: 2 });
  expect(tally(await times(16, (n) => forgot(email, `198.51.100.${n}`)))).toEqual({
    202: 14,
    429: 2,
  });
});

it('hides a mail server that hangs or refuses from the caller, and logs it', async () => {
  const { email } = await api.signUp();
  let refuse;
  const mailer = { send: () => new Promise((_resolve, reject) => (refuse = reject)) };
  const other = await startProcess({ databaseUrl, mailer });

  await other.call('POST /auth/forgot', { body: { email } }).expect(202);
  refuse(new Error(`550 no mailbox ${email}`));

  await vi.waitFor(() => expect(other.logLines.join()).toContain('mail not sent'));
  expect(other.logLines.join()).not.toContain(email);
});

it('says so when the server has no mail settings', async () => {
  const bare = await startProcess({ databaseUrl, mailer: undefined });
  const body = { email: newEmail(), code: '123456', password: NEW_PASSWORD };
  for (const route of ['POST /auth/forgot', 'POST /auth/reset']) {
    expect(await expectProblem(bare.call(route, { body }), 'notConfigured')).toMatch('not set up');
  }
});
