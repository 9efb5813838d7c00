import { randomInt } from 'node:crypto';
import type { CodeRequest, PasswordReset, Session } from '@lamplit/core';
import type { Context } from '../context';
import { emailFrom } from '../limits/caller';
import type { Mailer } from '../mail/mailer';
import { Refusal } from '../refusal';
import { after, MINUTE } from '../time';
import { resetMail } from './resetMail';
import { hashSecret, secretMatches } from './secrets';
import { startSession } from './sessions';

const CODE_LIFE_MINUTES = 30;

const wrongCode = () =>
  new Refusal('wrongCode', 'code is wrong or out of date. Use the newest one.', { field: 'code' });

function requireMailer({ mailer }: Context): Mailer {
  if (mailer) return mailer;
  throw new Refusal('notConfigured', 'Password reset by email is not set up on this server.');
}

export async function sendResetCode(
  context: Context,
  { email, language }: CodeRequest,
  caller: string,
) {
  const { db, limits, log, now } = context;
  const mailer = requireMailer(context);
  await limits.codeRequests.spend(emailFrom(email, caller));
  await limits.allCodeRequests.spend(email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const [stored] = await db.query(
    `INSERT INTO reset_codes (account_id, code_hash, expires_at)
     SELECT id, $2, $3 FROM accounts WHERE email = $1 FOR KEY SHARE
     ON CONFLICT (account_id) DO UPDATE SET code_hash = $2, expires_at = $3
     RETURNING account_id`,
    [email, await hashSecret(code), after(now(), CODE_LIFE_MINUTES * MINUTE)],
  );
  if (!stored) return;
  const mail = resetMail(email, language, code, CODE_LIFE_MINUTES);
  // Not awaited: the mail server's delay or refusal would tell the caller that the account exists.
  mailer.send(mail).catch((fault) => log.error({ fault }, 'mail not sent'));
}

/** Sets the password, signs every phone out, and signs this one in. */
export async function resetPassword(
  context: Context,
  { email, code, password }: PasswordReset,
  caller: string,
): Promise<Session> {
  const { db, limits, now } = context;
  requireMailer(context);
  await limits.codeGuesses.spend(emailFrom(email, caller));
  await limits.allCodeGuesses.spend(email);

  const [sent] = await db.query<{ accountId: string; hash: string }>(
    `SELECT account_id AS "accountId", code_hash AS hash
     FROM reset_codes JOIN accounts ON id = account_id WHERE email = $1 AND expires_at > $2`,
    [email, now()],
  );
  if (!(await secretMatches(code, sent?.hash)) || !sent) throw wrongCode();
  for (const limit of [limits.passwordGuesses, limits.codeRequests, limits.codeGuesses]) {
    await limit.forgive(emailFrom(email, caller));
  }

  const { accountId, hash } = sent;
  const newHash = await hashSecret(password);
  return db.transaction(async (sql) => {
    await sql.query('UPDATE accounts SET password_hash = $2 WHERE id = $1', [accountId, newHash]);
    const [spent] = await sql.query(
      'DELETE FROM reset_codes WHERE account_id = $1 AND code_hash = $2 RETURNING account_id',
      [accountId, hash],
    );
    if (!spent) throw wrongCode();
    await sql.query('DELETE FROM sessions WHERE account_id = $1', [accountId]);
    return startSession(sql, accountId, now());
  });
}
