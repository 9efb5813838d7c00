import { randomBytes, randomUUID } from 'node:crypto';
import type { Session } from '@lamplit/core';
import { readAccount } from '../account/service';
import type { Context } from '../context';
import type { Sql } from '../db/database';
import { sha256 } from '../digest';
import { notSignedIn } from '../refusal';
import { after, DAY, HOUR, MINUTE } from '../time';

// Each refresh issues a pair of tokens one generation on. A pair is retired only when a later one
// is used, which proves that the reply arrived. Until then the phone may ask again.

const ACCESS_LIFE = HOUR;
const REFRESH_LIFE = 365 * DAY;
/** How long after a rotation a retired token may still be a request that the network held up. */
const STRAGGLER_WINDOW = 2 * MINUTE;

interface Pair {
  accountId: string;
  sessionId: string;
  generation: number;
}

const SELECT_PAIR = `
  SELECT s.account_id AS "accountId", s.id AS "sessionId", t.generation,
         s.generation AS "inUse", s.rotated_at AS "rotatedAt"
  FROM session_tokens t JOIN sessions s ON s.id = t.session_id`;
type StoredPair = Pair & { inUse: number; rotatedAt: Date };

const newToken = (): string => randomBytes(32).toString('base64url');

async function issue(sql: Sql, pair: Pair, now: Date): Promise<Session> {
  const token = newToken();
  const refreshToken = newToken();
  const expiries = [after(now, ACCESS_LIFE), after(now, REFRESH_LIFE)];
  await sql.query(
    `INSERT INTO session_tokens (access_hash, refresh_hash, session_id, generation,
                                 access_expires_at, refresh_expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [sha256(token), sha256(refreshToken), pair.sessionId, pair.generation, ...expiries],
  );
  return { token, refreshToken, account: await readAccount(sql, pair.accountId, now) };
}

async function retireEarlierPairs(sql: Sql, pair: StoredPair, now: Date): Promise<void> {
  if (pair.generation === pair.inUse) return;
  await sql.query(
    'UPDATE sessions SET generation = $2, rotated_at = $3 WHERE id = $1 AND generation < $2',
    [pair.sessionId, pair.generation, now],
  );
}

/** Call it inside the transaction that proved who is signing in. */
export async function startSession(sql: Sql, accountId: string, now: Date): Promise<Session> {
  const sessionId = randomUUID();
  await sql.query('INSERT INTO sessions (id, account_id, rotated_at) VALUES ($1, $2, $3)', [
    sessionId,
    accountId,
    now,
  ]);
  return issue(sql, { accountId, sessionId, generation: 0 }, now);
}

export async function endSession(sql: Sql, refreshToken: string): Promise<void> {
  await sql.query(
    `DELETE FROM sessions
     WHERE id = (SELECT session_id FROM session_tokens WHERE refresh_hash = $1)`,
    [sha256(refreshToken)],
  );
}

export async function refreshSession(context: Context, refreshToken: string): Promise<Session> {
  const now = context.now();
  const session = await context.db.transaction(async (sql) => {
    const [pair] = await sql.query<StoredPair>(
      `${SELECT_PAIR} WHERE t.refresh_hash = $1 AND t.refresh_expires_at > $2 FOR UPDATE OF s`,
      [sha256(refreshToken), now],
    );
    if (!pair) return null;
    if (pair.generation < pair.inUse) {
      // Two holders have gone separate ways, and there is no telling which one is the thief.
      if (now > after(pair.rotatedAt, STRAGGLER_WINDOW)) await endSession(sql, refreshToken);
      return null;
    }
    await retireEarlierPairs(sql, pair, now);
    return issue(sql, { ...pair, generation: pair.generation + 1 }, now);
  });
  if (!session) throw notSignedIn();
  return session;
}

/** The id of the account that an access token speaks for. */
export async function authenticate({ db, now }: Context, token: string): Promise<string> {
  const [pair] = await db.query<StoredPair>(
    `${SELECT_PAIR} WHERE t.access_hash = $1 AND t.access_expires_at > $2`,
    [sha256(token), now()],
  );
  if (!pair || pair.generation < pair.inUse) throw notSignedIn();
  await retireEarlierPairs(db, pair, now());
  return pair.accountId;
}
