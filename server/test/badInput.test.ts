import { gzipSync } from 'node:zlib';
import { problemSchema } from '@lamplit/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createAppleStandIn } from '../../dev/server/appleStandIn';
import { SENTENCE } from './support/catalogue';
import { expectProblem, newEmail, PASSWORD } from './support/client';
import { startApi } from './support/testApi';

const api = await startApi({ apple: await createAppleStandIn() });
const { token } = await api.signUp();
const send = (route, body) => api.call(route, { token, body });
const sendBytes = (route, bytes) => send(route, bytes).serialize((body) => body);

const credentials = { email: newEmail(), password: PASSWORD };
const GOOD_BODIES = {
  'POST /quiz': { text: SENTENCE, language: 'en' },
  'POST /auth/signup': credentials,
  'POST /auth/login': credentials,
  'POST /auth/refresh': { refreshToken: 'unknown' },
  'POST /auth/logout': { refreshToken: 'unknown' },
  'POST /auth/forgot': { email: credentials.email },
  'POST /auth/reset': { ...credentials, code: '123456' },
  'POST /auth/apple': { identityToken: 'unknown', nonce: 'unknown' },
  'PUT /account/password': credentials,
  'POST /subscription/purchase': { planId: 'monthly' },
  'PUT /cause': { type: 'worship', name: 'Église du Phare', city: 'Brest' },
};

describe.each(Object.entries(GOOD_BODIES))('%s', (route, good) => {
  const fields = Object.keys(good);

  it('refuses a body that is not a JSON object, or is too large', async () => {
    for (const body of ['{"a":', '{"a":"\0"}', '[]', 'null', '"text"', undefined]) {
      await expectProblem(send(route, body), 'invalid', 'body');
    }
    await expectProblem(send(route).type('form').send(good), 'invalid', 'body');
    await expectProblem(send(route, { [fields[0]]: 'a'.repeat(70_000) }), 'tooLarge', 'body');
  });

  it.each(fields)('names %s when it holds a NUL, too much, or no text', async (field) => {
    const [text, long] = [good[field], 'long '.repeat(1000)];
    for (const value of [`${text}\0`, `\ud800${text}`, long, 7, true, [text], { text }]) {
      await expectProblem(send(route, { ...good, [field]: value }), 'invalid', field);
    }
  });

  it('never answers 500', async () => {
    const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary', size: 'medium' }));
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fields), value, async (field, odd) => {
        const { status, body } = await send(route, { ...good, [field]: odd });
        expect(status).toBeLessThan(500);
        if (status >= 400) problemSchema.parse(body);
      }),
      { numRuns: 20 },
    );
  });
});

it.each([
  ['POST /auth/signup', { email: '  ' }, 'email is required, as text.'],
  [
    'POST /auth/signup',
    { email: 'a@example' },
    'email must be an address such as name@example.com.',
  ],
  ['POST /auth/forgot', { email: 'a@example.com\r\nBcc: b@example.com' }, 'must be an address'],
  ['POST /auth/forgot', { email: 'a,b@example.com' }, 'must be an address'],
  ['POST /auth/signup', { password: 'short' }, 'password must be at least 8 characters.'],
  ['POST /auth/reset', { code: '12345' }, 'code must be the 6 digits from the email.'],
  ['PUT /cause', { type: 'club' }, 'type must be one of: worship, nonprofit.'],
  ['PUT /cause', { name: ' \u200B ' }, 'name is required, as text.'],
  ['PUT /cause', { name: 'a'.repeat(121) }, 'name must be at most 120 characters.'],
  ['POST /quiz', { nickname: 'Sunny' }, 'nickname is not accepted here.'],
  ['POST /quiz', { text: 'Only three words …' }, 'text must have at least 4 words.'],
  ['POST /quiz', { text: 'lamp '.repeat(600) + 'a' }, 'text must be at most 3000 characters.'],
])('words a refusal of %s as a sentence (%#)', async (route, change, sentence) => {
  const refusal = send(route, { ...GOOD_BODIES[route], ...change });
  expect(await expectProblem(refusal, 'invalid', Object.keys(change)[0])).toMatch(sentence);
});

it('reads a body with a byte order mark, and refuses Latin-1 rather than misspell it', async () => {
  const json = JSON.stringify(GOOD_BODIES['PUT /cause']);
  const { body } = await sendBytes('PUT /cause', Buffer.from(`\uFEFF${json}`));
  expect(body.name).toBe('Église du Phare');
  await expectProblem(sendBytes('PUT /cause', Buffer.from(json, 'latin1')), 'invalid', 'body');
});

it('refuses a compressed body that is broken, or too large once unpacked', async () => {
  const zipped = (bytes) => sendBytes('POST /quiz', bytes).set('Content-Encoding', 'gzip');
  await expectProblem(zipped(Buffer.from('not gzip')), 'invalid', 'body');
  await expectProblem(zipped(gzipSync(' '.repeat(1_000_000))), 'tooLarge', 'body');
});

it.each(['GET /nowhere', 'GET /%E0%A4%A', 'GET /quiz', 'GET /dev/mail'])(
  'has no %s',
  async (route) => {
    await expectProblem(send(route), 'notFound');
  },
);
