import type { Entitlement, PlanId } from '@lamplit/core';
import type { Database, Sql } from '../db/database';
import { setShareAside } from '../giving/ledger';
import { invalid } from '../validate';
import { CURRENCY, PLANS } from './plans';
import { readEntitlement } from './service';

export interface Payment {
  email: string;
  planId: PlanId;
  /** The bank's or store's own id for the transaction. */
  reference: string;
  /** What was really paid, where that is not the plan's price. */
  amountCents?: number;
}

export interface Receipt {
  alreadyRecorded: boolean;
  entitlement: Entitlement;
}

/** The new period starts when the trial or the last period ends, so that paying early loses no day. */
async function extend(sql: Sql, accountId: string, planId: PlanId, now: Date): Promise<void> {
  // Months are added in the connection's zone, which is otherwise the database's own.
  await sql.query("SET LOCAL TIME ZONE 'UTC'");
  await sql.query(
    `INSERT INTO subscriptions AS s (account_id, plan_id, paid_until)
     VALUES ($1, $2, $3::timestamptz + $4::interval)
     ON CONFLICT (account_id) DO UPDATE
     SET plan_id = $2, paid_until = greatest($3, s.trial_ends_at, s.paid_until) + $4`,
    [accountId, planId, now, `${PLANS[planId].months} months`],
  );
}

/**
 * Records money that has been received: extends the subscription and sets the share aside, once
 * for each reference however often it is called. This is where a store's notifications would connect.
 */
export function recordPayment(db: Database, payment: Payment, now: Date): Promise<Receipt> {
  const { email, planId, reference, amountCents } = payment;

  return db.transaction(async (sql) => {
    const [account] = await sql.query<{ id: string }>(
      'SELECT id FROM accounts WHERE email = $1 FOR KEY SHARE',
      [email],
    );
    if (!account) throw invalid('email', 'belongs to no account');

    const paidCents = amountCents ?? PLANS[planId].priceCents;
    const [isNew] = await sql.query(
      `INSERT INTO payments (reference, account_id, plan_id, amount_cents, currency, paid_at)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING reference`,
      [reference, account.id, planId, paidCents, CURRENCY, now],
    );
    if (isNew) {
      await extend(sql, account.id, planId, now);
      await setShareAside(sql, { accountId: account.id, reference, paidCents });
    } else {
      const [same] = await sql.query(
        `SELECT FROM payments WHERE reference = $1 AND account_id = $2 AND plan_id = $3
           AND amount_cents = coalesce($4, amount_cents)`,
        [reference, account.id, planId, amountCents],
      );
      if (!same) throw invalid('reference', 'is already recorded for a different payment');
    }
    return { alreadyRecorded: !isNew, entitlement: await readEntitlement(sql, account.id, now) };
  });
}
