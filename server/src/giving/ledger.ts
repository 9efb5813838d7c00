import { SHARE_PCT } from '@lamplit/core';
import type { Sql } from '../db/database';
import { NONPROFIT, readCause, type Recipient } from './service';

/** Rounded up, so that a cause never gets less than was promised. */
export const shareOf = (paidCents: number): number => Math.ceil((paidCents * SHARE_PCT) / 100);

export async function setShareAside(
  sql: Sql,
  payment: { accountId: string; reference: string; paidCents: number },
): Promise<void> {
  const { type, name, city } = (await readCause(sql, payment.accountId)) ?? NONPROFIT;
  await sql.query(
    `INSERT INTO shares (payment_reference, cents, cause_type, cause_name, cause_city)
     VALUES ($1, $2, $3, $4, $5)`,
    [payment.reference, shareOf(payment.paidCents), type, name, city],
  );
}

/** First and last day, as YYYY-MM-DD in UTC. */
export interface Period {
  from?: string;
  to?: string;
}

export type CauseTotal = Recipient & { payments: number; totalCents: number; currency: string };

/** Families who wrote the same name and city, in whatever case, are added together. */
export const totalsByCause = (sql: Sql, { from, to }: Period): Promise<CauseTotal[]> =>
  sql.query(
    `SELECT cause_type AS type, min(cause_name) AS name, min(cause_city) AS city,
            count(*)::integer AS payments, sum(cents)::float8 AS "totalCents", currency
     FROM shares JOIN payments ON reference = payment_reference
     WHERE daterange($1, $2, '[]') @> (paid_at AT TIME ZONE 'UTC')::date
     GROUP BY cause_type, lower(cause_name), lower(cause_city), currency
     ORDER BY "totalCents" DESC, name, city`,
    [from, to],
  );
