import { PLAN_IDS, type Entitlement, type Offer, type PlanId } from '@lamplit/core';
import type { Sql } from '../db/database';
import { notSignedIn, Refusal } from '../refusal';
import { after, DAY } from '../time';
import { entitlementAt, TERM_COLUMNS, type Term } from './entitlement';
import { CURRENCY, PLANS, TRIAL_DAYS } from './plans';

export const OFFER: Offer = {
  trialDays: TRIAL_DAYS,
  currency: CURRENCY,
  plans: PLAN_IDS.map((id) => ({ id, priceCents: PLANS[id].priceCents })),
};

export async function readEntitlement(sql: Sql, accountId: string, now: Date) {
  const [term] = await sql.query<Term>(
    `SELECT ${TERM_COLUMNS} FROM subscriptions WHERE account_id = $1`,
    [accountId],
  );
  return entitlementAt(now, term);
}

/** Starts the one free trial. During it, a repeat only changes the plan. All else needs money. */
export async function purchase(
  sql: Sql,
  accountId: string,
  planId: PlanId,
  now: Date,
): Promise<Entitlement> {
  await sql.query(
    `INSERT INTO subscriptions AS s (account_id, plan_id, trial_ends_at)
     SELECT id, $2, $3 FROM accounts WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (account_id) DO UPDATE SET plan_id = $2
     WHERE s.paid_until IS NULL AND s.trial_ends_at > $4`,
    [accountId, planId, after(now, TRIAL_DAYS * DAY), now],
  );
  const entitlement = await readEntitlement(sql, accountId, now);
  if (entitlement.status === 'trial') return entitlement;
  // Nothing was written: the account was deleted a moment ago.
  if (entitlement.status === 'none') throw notSignedIn();
  throw new Refusal(
    'paymentRequired',
    'This needs a payment, which the app cannot take. Nothing was charged.',
  );
}
