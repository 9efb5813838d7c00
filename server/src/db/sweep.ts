import type { Sql } from './database';

/** Forgets what has run out. Every reader checks expiry itself, so a late sweep does no harm. */
export async function sweepExpired(sql: Sql, now: Date): Promise<void> {
  await sql.query(
    `WITH expired AS (
       DELETE FROM session_tokens WHERE refresh_expires_at <= $1 RETURNING session_id
     )
     DELETE FROM sessions s
     WHERE id IN (SELECT session_id FROM expired)
       AND NOT EXISTS (
         SELECT FROM session_tokens WHERE session_id = s.id AND refresh_expires_at > $1
       )`,
    [now],
  );
  await sql.query('DELETE FROM reset_codes WHERE expires_at <= $1', [now]);
  await sql.query('DELETE FROM spent_nonces WHERE expires_at <= $1', [now]);
  await sql.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}
