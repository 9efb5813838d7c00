import { randomUUID } from 'node:crypto';
import { createRemoteJWKSet, UnsecuredJWT, decodeJwt } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createAppleStandIn } from '../../dev/server/appleStandIn';
import { sha256 } from '../src/digest';
import { listen } from '../src/http/listen';
import { expectProblem, newEmail, PASSWORD, tally, times } from './support/client';
import { START, startApi, startProcess } from './support/testApi';

const apple = await createAppleStandIn();
const api = await startApi({ apple });
const { databaseUrl } = api;

async function proofOf(claims = {}, signer = apple) {
  const nonce = randomUUID();
  const usual = {
    sub: randomUUID(),
    email: newEmail(),
    nonce: sha256(nonce),
    exp: START / 1000 + 60,
  };
  return { nonce, identityToken: await signer.sign({ ...usual, ...claims }) };
}

const signIn = (body, server = api) => server.call('POST /auth/apple', { body });
const expectRefused = (proof) => expectProblem(signIn(proof), 'wrongCredentials', 'identityToken');

it('makes an account, and finds it again by subject whatever the email', async () => {
  const sub = randomUUID();
  const proof = await proofOf({ sub, email: 'Relay@Example.com', email_verified: 'true' });
  const { account } = (await signIn(proof).expect(200)).body;
  expect(account).toMatchObject({ email: 'relay@example.com', hasPassword: false });

  for (const email of [undefined, newEmail()]) {
    expect((await signIn(await proofOf({ sub, email }))).body.account).toEqual(account);
  }
});

it('lets such an account choose the parent’s email and a password, once', async () => {
  const { token, account } = (await signIn(await proofOf())).body;
  await api.logIn(account.email).expect(401);

  const choose = (email) =>
    api.call('PUT /account/password', { token, body: { email, password: PASSWORD } });
  await expectProblem(choose((await api.signUp()).email), 'emailTaken', 'email');
  const email = `parent-of-${account.email}`;
  expect(tally(await times(2, () => choose(email)))).toEqual({ 200: 1, 409: 1 });

  expect((await api.logIn(email)).body.account).toEqual({ ...account, email, hasPassword: true });
  await api.logIn(account.email).expect(401);
});

it('never takes over an account by its email', async () => {
  const { email } = await api.signUp();
  await expectProblem(signIn(await proofOf({ email })), 'emailTaken', 'email');
});

it.each([
  ['another issuer', { iss: 'https://issuer.example' }],
  ['another audience', { aud: 'com.example.other' }],
  ['an expiry that has passed', { exp: START / 1000 }],
  ['no expiry', { exp: undefined }],
  ['another nonce', { nonce: sha256('another') }],
  ['no nonce', { nonce: undefined }],
  ['no subject', { sub: undefined }],
])('refuses a token with %s', async (_name, claims) => {
  await expectRefused(await proofOf(claims));
});

it('refuses a token that Apple did not sign', async () => {
  await expectRefused(await proofOf({}, await createAppleStandIn()));
  const { nonce, identityToken } = await proofOf();
  await expectRefused({
    nonce,
    identityToken: new UnsecuredJWT(decodeJwt(identityToken)).encode(),
  });
  await expectRefused({ nonce, identityToken: 'not.a.token' });
});

it('refuses a token alone, and a request sent a second time', async () => {
  const proof = await proofOf();
  await expectRefused({ ...proof, nonce: sha256(proof.nonce) });
  await signIn(proof).expect(200);
  await expectRefused(proof);
});

it.each([{ email: undefined }, { email_verified: 'false' }])(
  'makes no account from %o',
  async (claims) => {
    await expectProblem(signIn(await proofOf(claims)), 'invalid', 'identityToken');
  },
);

it('answers 503, not 401, while the keys cannot be fetched', async () => {
  const keyServer = await listen((_req, res) => res.writeHead(502).end(), 0, '127.0.0.1');
  onTestFinished(keyServer.drain);
  const keys = createRemoteJWKSet(new URL(`http://127.0.0.1:${keyServer.port}`));
  const cutOff = await startProcess({ databaseUrl, apple: { ...apple, keys } });
  await expectProblem(signIn(await proofOf(), cutOff), 'unavailable');
});

it('says so when the server has no Apple settings', async () => {
  const refusal = signIn(await proofOf(), await startProcess({ databaseUrl }));
  expect(await expectProblem(refusal, 'notConfigured')).toMatch('not set up');
});
