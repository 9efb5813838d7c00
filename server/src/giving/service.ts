import { SHARE_PCT, type Cause, type CauseChoice } from '@lamplit/core';
import type { Sql } from '../db/database';
import { notSignedIn } from '../refusal';
import { CURRENCY } from '../subscription/plans';

export type Recipient = Pick<Cause, 'type' | 'name' | 'city'>;

export const NONPROFIT: Recipient = {
  type: 'nonprofit',
  name: 'A nonprofit chosen by Lamplit',
  city: null,
};

export async function readCause(sql: Sql, accountId: string): Promise<Cause | null> {
  const [cause] = await sql.query<Omit<Cause, 'sharePct' | 'currency'>>(
    `SELECT id, type, name, city, (
       SELECT coalesce(sum(cents), 0)::float8
       FROM shares JOIN payments p ON reference = payment_reference
       WHERE p.account_id = $1 AND currency = $2
     ) AS "totalCents"
     FROM causes WHERE account_id = $1`,
    [accountId, CURRENCY],
  );
  return cause ? { ...cause, sharePct: SHARE_PCT, currency: CURRENCY } : null;
}

export async function chooseCause(sql: Sql, accountId: string, choice: CauseChoice) {
  const { type, name, city } = choice.type === 'worship' ? choice : NONPROFIT;
  await sql.query(
    `INSERT INTO causes (account_id, type, name, city)
     SELECT id, $2, $3, $4 FROM accounts WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (account_id) DO UPDATE SET type = $2, name = $3, city = $4`,
    [accountId, type, name, city || null],
  );
  const cause = await readCause(sql, accountId);
  if (!cause) throw notSignedIn();
  return cause;
}
