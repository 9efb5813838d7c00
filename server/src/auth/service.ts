import type { Credentials, Session } from '@lamplit/core';
import { createAccount } from '../account/service';
import type { Context } from '../context';
import { emailFrom } from '../limits/caller';
import { Refusal } from '../refusal';
import { hashSecret, secretMatches } from './secrets';
import { startSession } from './sessions';

const wrongCredentials = () => new Refusal('wrongCredentials', 'The email or password is wrong.');

export async function signUp({ db, now }: Context, credentials: Credentials): Promise<Session> {
  const passwordHash = await hashSecret(credentials.password);
  return db.transaction(async (sql) => {
    const accountId = await createAccount(sql, { email: credentials.email, passwordHash }, now());
    return startSession(sql, accountId, now());
  });
}

export async function logIn(
  { db, limits, now }: Context,
  { email, password }: Credentials,
  caller: string,
): Promise<Session> {
  // Counted before it is checked, so that guesses sent all at once cannot slip past the limit.
  await limits.passwordGuesses.spend(emailFrom(email, caller));
  const [account] = await db.query<{ hash: string | null }>(
    'SELECT password_hash AS hash FROM accounts WHERE email = $1',
    [email],
  );
  if (!(await secretMatches(password, account?.hash))) throw wrongCredentials();
  await limits.passwordGuesses.forgive(emailFrom(email, caller));

  return db.transaction(async (sql) => {
    // A reset during the slow check above ends every session, and must not miss this one.
    const [unchanged] = await sql.query<{ id: string }>(
      'SELECT id FROM accounts WHERE email = $1 AND password_hash = $2 FOR SHARE',
      [email, account?.hash],
    );
    if (!unchanged) throw wrongCredentials();
    return startSession(sql, unchanged.id, now());
  });
}
