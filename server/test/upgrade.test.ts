import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { expect, it } from 'vitest';
import { createAppleStandIn } from '../../dev/server/appleStandIn';
import { sha256 } from '../src/digest';
import { totalsByCause } from '../src/giving/ledger';
import { recordPayment } from '../src/subscription/payments';
import { CATALOGUE, ENGLISH } from './support/catalogue';
import { databaseForTest, START, startProcess } from './support/testApi';

// Each holds, as of START, a paying family, an Apple account on trial and a deleted account's share.
const FIXTURES = new URL('fixtures/', import.meta.url);

async function restore(file: string) {
  const databaseUrl = await databaseForTest();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(readFileSync(new URL(file, FIXTURES), 'utf8')).finally(() => client.end());
  return databaseUrl;
}

it.each(readdirSync(FIXTURES))('opens the database in %s with nothing lost', async (file) => {
  const apple = await createAppleStandIn();
  const api = await startProcess({ databaseUrl: await restore(file), apple });
  const email = 'paying@example.com';

  await api.logIn(email).expect(200);
  await api.account({ token: 'stored-token' }).expect(200);
  const { body: session } = await api.refresh({ refreshToken: 'stored-refresh-token' });
  expect(session.account).toMatchObject({ email, subscriptionStatus: 'active' });

  const claims = { sub: 'stored-subject', nonce: sha256('new'), exp: START / 1000 + 60 };
  const body = { identityToken: await apple.sign(claims), nonce: 'new' };
  const { account } = (await api.call('POST /auth/apple', { body })).body;
  expect(account).toMatchObject({ email: 'trial@example.com', subscriptionStatus: 'trial' });

  const pay = (reference) =>
    recordPayment(api.db, { email, planId: 'yearly', reference, amountCents: 4000 }, START);
  expect((await pay('bank-1')).alreadyRecorded).toBe(true);
  expect((await pay('bank-3')).entitlement.endsAt).toBe('2029-02-07T09:00:00.000Z');
  expect(await totalsByCause(api.db, {})).toMatchObject([
    { name: 'Église du Phare', city: 'Brest', totalCents: 2000 },
    { type: 'nonprofit', totalCents: 125 },
  ]);

  await api.passages(ENGLISH).expect(200, CATALOGUE.slice(0, 20));
});
