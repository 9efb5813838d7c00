import { randomUUID } from 'node:crypto';
import { causeSchema } from '@lamplit/core';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { shareOf } from '../src/giving/ledger';
import { NONPROFIT } from '../src/giving/service';
import { parseCommand } from '../src/operator/commands';
import { PLANS } from '../src/subscription/plans';
import { startApi } from './support/testApi';

const CHAPEL = { type: 'worship', name: 'Riverside Chapel', city: 'Leeds' };

const api = await startApi();
beforeEach(() => api.db.query('DELETE FROM shares'));

const choose = async ({ token }, body) =>
  causeSchema.parse((await api.call('PUT /cause', { token, body })).body);
const causeOf = async ({ token }) => (await api.call('GET /cause', { token }).expect(200)).body;
const operate = async (line) => parseCommand(line.split(' '))(api.db, api.clock.now);
const pay = ({ email }, cents, reference = randomUUID()) =>
  operate(
    `record-payment --email ${email} --plan monthly --reference ${reference} --cents ${cents}`,
  );

async function parentGivingTo(cause) {
  const parent = await api.signUp();
  await choose(parent, cause);
  return parent;
}

describe('the cause', () => {
  it('is null until chosen, and belongs to one account', async () => {
    const parent = await api.signUp();
    const cause = await choose(parent, {
      ...CHAPEL,
      name: ' Riverside\t Chapel\r\n',
      sharePct: 90,
    });

    expect(cause).toMatchObject({ ...CHAPEL, sharePct: 25, totalCents: 0 });
    expect(await causeOf(parent)).toEqual(cause);
    expect((await api.account(parent)).body.causeId).toBe(cause.id);
    expect(await causeOf(await api.signUp())).toBeNull();
  });

  it('needs no city, and drops the name and city for the nonprofit', async () => {
    const parent = await parentGivingTo(CHAPEL);
    expect(await choose(parent, { ...CHAPEL, type: ' Ｎonprofit' })).toMatchObject(NONPROFIT);
    for (const city of [undefined, null, '  ']) {
      expect((await choose(parent, { ...CHAPEL, city })).city).toBeNull();
    }
  });

  it('keeps a name as the text that it is', async () => {
    const parent = await api.signUp();
    for (const name of ["St Anne's'); --", '<b>$1 100%</b>', 'مسجد النور', '寺'.repeat(120)]) {
      await choose(parent, { ...CHAPEL, name });
      expect((await causeOf(parent)).name).toBe(name);
    }
  });
});

describe('the share', () => {
  it('is the fewest whole cents that make a quarter', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100_000_000 }), (paid) => {
        expect([0, 1, 2, 3]).toContain(shareOf(paid) * 4 - paid);
        expect(Number.isInteger(shareOf(paid))).toBe(true);
      }),
    );
  });

  it('comes from the plan’s price, and goes to the nonprofit when no cause is chosen', async () => {
    const { email } = await api.signUp();
    await operate(`record-payment --email ${email.toUpperCase()} --plan Yearly --reference a-1`);
    const totalCents = shareOf(PLANS.yearly.priceCents);
    expect(await operate('giving-totals')).toMatchObject([{ ...NONPROFIT, totalCents }]);
  });

  it('is written once, and stays with its cause through a change and a deletion', async () => {
    const parent = await parentGivingTo(CHAPEL);
    await pay(parent, 999, 'b-1');
    await choose(parent, { type: 'nonprofit' });
    await pay(parent, 999, 'b-1');
    await pay(parent, 400, 'b-2');
    expect((await causeOf(parent)).totalCents).toBe(350);

    await api.call('DELETE /account', parent).expect(204);

    expect(await operate('giving-totals')).toMatchObject([
      { ...CHAPEL, payments: 1, totalCents: 250 },
      { ...NONPROFIT, payments: 1, totalCents: 100 },
    ]);
  });
});

describe('the operator’s totals', () => {
  it('join spellings that differ in case, and keep cities apart', async () => {
    await pay(await parentGivingTo(CHAPEL), 400);
    await pay(await parentGivingTo({ ...CHAPEL, name: 'RIVERSIDE chapel' }), 400);
    await pay(await parentGivingTo({ ...CHAPEL, city: 'York' }), 400);
    expect(await operate('giving-totals')).toMatchObject([
      { city: 'Leeds', payments: 2, totalCents: 200 },
      { city: 'York', payments: 1, totalCents: 100 },
    ]);
  });

  it('put a payment in exactly one of two adjoining periods', async () => {
    const parent = await parentGivingTo(CHAPEL);
    api.clock.now = new Date('2027-03-31T23:59:59.999Z');
    await pay(parent, 400);
    api.clock.advance(1);
    await pay(parent, 800);
    expect(await operate('giving-totals --to 2027-03-31')).toMatchObject([{ totalCents: 100 }]);
    expect(await operate('giving-totals --from 2027-04-01')).toMatchObject([{ totalCents: 200 }]);
  });
});

it.each([
  ['refund', 'Commands:'],
  ['giving-totals --from 01/02/2027', 'from must be a date'],
  ['giving-totals --to 2027-02-30', 'to must be a date'],
  ['giving-totals --from 2027-02-02 --to 2027-02-01', 'to must not be before from'],
  ['record-payment --email a@example.com --plan monthly', 'reference is required'],
  ['record-payment --email a@example.com --plan weekly', 'plan must be one of: monthly, yearly'],
  [
    'record-payment --email a@example.com --plan monthly --reference r --cents 4.00',
    'cents must be a whole',
  ],
])('refuses the command "%s"', async (line, message) => {
  await expect(operate(line)).rejects.toThrow(message);
});
