import { randomUUID } from 'node:crypto';
import { entitlementSchema, offerSchema } from '@lamplit/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { entitlementAt } from '../src/subscription/entitlement';
import { recordPayment } from '../src/subscription/payments';
import { after, DAY } from '../src/time';
import { expectProblem, times } from './support/client';
import { START, startApi } from './support/testApi';

const TRIAL_END = '2027-02-07T09:00:00.000Z';

const api = await startApi();

const purchase = ({ token }, planId = 'monthly') =>
  api.call('POST /subscription/purchase', { token, body: { planId } });
const entitlementOf = async ({ token }) =>
  entitlementSchema.parse((await api.call('GET /subscription', { token })).body);
const pay = ({ email }, planId = 'monthly', reference = randomUUID()) =>
  recordPayment(api.db, { email, planId, reference }, api.clock.now);

async function signedInAt({ email }, instant) {
  api.clock.now = new Date(instant);
  return (await api.logIn(email)).body;
}

it('offers both plans and the trial without a token', async () => {
  const offer = offerSchema.parse((await api.call('GET /plans')).body);
  expect(offer).toMatchObject({ trialDays: 7, plans: [{ id: 'monthly' }, { id: 'yearly' }] });
});

describe('the trial', () => {
  it('starts with the first purchase, which takes no money', async () => {
    const parent = await api.signUp();
    expect(await entitlementOf(parent)).toEqual({ status: 'none', planId: null, endsAt: null });

    await purchase(parent).expect(200, { status: 'trial', planId: 'monthly', endsAt: TRIAL_END });

    const { body } = await api.account(parent);
    expect(body).toMatchObject({ subscriptionStatus: 'trial', trialEndsAt: TRIAL_END });
    expect(await api.db.query('SELECT FROM payments WHERE account_id = $1', [body.id])).toEqual([]);
  });

  it('is not lengthened by a double tap or a change of plan', async () => {
    const parent = await api.signUp();
    await times(3, () => purchase(parent).expect(200));
    const later = await signedInAt(parent, '2027-02-07T08:59:59Z');
    await purchase(later, 'yearly').expect({
      status: 'trial',
      planId: 'yearly',
      endsAt: TRIAL_END,
    });
  });

  it('expires with no grace, and is not given twice', async () => {
    const parent = await api.signUp();
    await purchase(parent);
    const later = await signedInAt(parent, TRIAL_END);

    const message = await expectProblem(purchase(later, 'yearly'), 'paymentRequired');

    expect(message).toMatch('Nothing was charged');
    expect(await entitlementOf(later)).toEqual({
      status: 'expired',
      planId: 'monthly',
      endsAt: TRIAL_END,
    });
  });
});

describe('a payment', () => {
  it('lasts a calendar month, then three days of grace', async () => {
    const parent = await api.signUp();
    await pay(parent);
    for (const [at, status, endsAt] of [
      ['2027-02-28T08:59:59Z', 'active', '2027-02-28T09:00:00.000Z'],
      ['2027-02-28T09:00:00Z', 'grace', '2027-03-03T09:00:00.000Z'],
      ['2027-03-03T09:00:00Z', 'expired', '2027-03-03T09:00:00.000Z'],
    ]) {
      const session = await signedInAt(parent, at);
      await expectProblem(purchase(session, 'yearly'), 'paymentRequired');
      expect(await entitlementOf(session)).toEqual({ status, planId: 'monthly', endsAt });
    }
  });

  it('runs from the end of a trial, or from today after a lapse', async () => {
    const parent = await api.signUp();
    await purchase(parent);
    expect((await pay(parent, 'yearly')).entitlement.endsAt).toBe('2028-02-07T09:00:00.000Z');
    api.clock.now = new Date('2028-06-01T00:00:00Z');
    expect((await pay(parent)).entitlement.endsAt).toBe('2028-07-01T00:00:00.000Z');
  });

  it('counts each reference once when reports arrive together', async () => {
    const parent = await api.signUp();
    const references = [randomUUID(), randomUUID()];
    const receipts = await times(6, (n) => pay(parent, 'yearly', references[n % 2]));
    expect(receipts.filter(({ alreadyRecorded }) => !alreadyRecorded)).toHaveLength(2);
    expect((await entitlementOf(parent)).endsAt).toBe('2029-01-31T09:00:00.000Z');
  });

  it('is refused for an unknown email, or under another payment’s reference', async () => {
    const [payer, other] = await times(2, () => api.signUp());
    await pay(payer, 'monthly', 'invoice-1');
    await expect(pay(other, 'monthly', 'invoice-1')).rejects.toThrow('a different payment');
    await expect(pay(payer, 'yearly', 'invoice-1')).rejects.toThrow('a different payment');
    await expect(pay({ email: 'nobody@example.com' })).rejects.toThrow('no account');
    expect((await entitlementOf(other)).status).toBe('none');
  });
});

it('changes status exactly at endsAt, and never leaves expired by itself', () => {
  const instant = fc.nat(40 * DAY).map((ms) => after(START, ms));
  fc.assert(
    fc.property(instant, instant, fc.constantFrom('trialEndsAt', 'paidUntil'), (now, end, key) => {
      const term = { planId: 'monthly', trialEndsAt: null, paidUntil: null, [key]: end };
      const statusAt = (ms) => entitlementAt(new Date(ms), term).status;
      const { status, endsAt } = entitlementAt(now, term);
      if (status === 'expired') return statusAt(+now + 400 * DAY) === 'expired';
      return statusAt(Date.parse(endsAt) - 1) === status && statusAt(Date.parse(endsAt)) !== status;
    }),
  );
});
