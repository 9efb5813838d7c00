import type { Credentials, ParentAccount } from '@lamplit/core';
import pg from 'pg';
import { hashSecret } from '../auth/secrets';
import type { Sql } from '../db/database';
import { notSignedIn, Refusal } from '../refusal';
import { entitlementAt, TERM_COLUMNS, type Term } from '../subscription/entitlement';

interface NewAccount {
  email: string;
  passwordHash?: string;
  appleSubject?: string;
}

type AccountRow = Term &
  Pick<ParentAccount, 'email' | 'causeId' | 'hasPassword'> & { createdAt: Date };

const UNIQUE_VIOLATION = '23505';

const emailTaken = () =>
  new Refusal('emailTaken', 'email already has an account. Sign in, or reset its password.', {
    field: 'email',
  });

export async function createAccount(sql: Sql, account: NewAccount, now: Date): Promise<string> {
  const [created] = await sql.query<{ id: string }>(
    `INSERT INTO accounts (email, password_hash, apple_subject, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING id`,
    [account.email, account.passwordHash, account.appleSubject, now],
  );
  if (created) return created.id;
  throw emailTaken();
}

export async function readAccount(sql: Sql, id: string, now: Date): Promise<ParentAccount> {
  const [row] = await sql.query<AccountRow>(
    `SELECT email, created_at AS "createdAt", password_hash IS NOT NULL AS "hasPassword",
            c.id AS "causeId", ${TERM_COLUMNS}
     FROM accounts a
     LEFT JOIN subscriptions s ON s.account_id = a.id
     LEFT JOIN causes c ON c.account_id = a.id
     WHERE a.id = $1`,
    [id],
  );
  if (!row) throw notSignedIn();
  return {
    id,
    email: row.email,
    createdAt: row.createdAt.toISOString(),
    subscriptionStatus: entitlementAt(now, row).status,
    trialEndsAt: row.trialEndsAt?.toISOString() ?? null,
    causeId: row.causeId,
    hasPassword: row.hasPassword,
  };
}

/**
 * The token lives on the child's phone, so it may set a first password and never replace one.
 * The email changes too: there, Apple's is the child's, and reset codes go to it.
 */
export async function setFirstPassword(
  sql: Sql,
  id: string,
  { email, password }: Credentials,
): Promise<void> {
  const [updated] = await sql
    .query(
      `WITH updated AS (
         UPDATE accounts SET email = $2, password_hash = $3
         WHERE id = $1 AND password_hash IS NULL RETURNING id
       ), voided AS (DELETE FROM reset_codes WHERE account_id IN (SELECT id FROM updated))
       SELECT id FROM updated`,
      [id, email, await hashSecret(password)],
    )
    .catch((error: unknown) => {
      throw error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION
        ? emailTaken()
        : error;
    });
  if (updated) return;
  throw new Refusal('passwordAlreadySet', 'password is already set. Reset it by email.', {
    field: 'password',
  });
}

/** Sessions, subscription and cause go with it. Payments and their shares stay, unlinked. */
export async function deleteAccount(sql: Sql, id: string): Promise<void> {
  await sql.query('DELETE FROM accounts WHERE id = $1', [id]);
}
