import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Sql } from '../db/database';
import { sha256 } from '../digest';
import { Refusal } from '../refusal';
import { DAY, MINUTE } from '../time';

export interface Limit {
  /** Counts one use, and refuses when it is one too many. */
  spend(key: string): Promise<void>;
  forgive(key: string): Promise<void>;
}

function limitOver(limiter: RateLimiterAbstract, disguise = (key: string) => key): Limit {
  return {
    async spend(key) {
      try {
        await limiter.consume(disguise(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSec = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
        const message = `Too many requests. Try again in ${retryAfterSec} s.`;
        throw new Refusal('rateLimited', message, { retryAfterSec });
      }
    },
    async forgive(key) {
      await limiter.delete(disguise(key));
    },
  };
}

/** `scale` widens the limits on an address's traffic, and never those on guessing. */
export function createLimits(sql: Sql, scale: number) {
  const storeClient = {
    query: async ({ text, values }: { text: string; values: unknown[] }) => {
      const rows = await sql.query(text, values);
      return { rows, rowCount: rows.length };
    },
  };
  const inMemory = (points: number, windowMs: number) =>
    limitOver(new RateLimiterMemory({ points, duration: windowMs / 1000 }));
  const shared = (keyPrefix: string, points: number, windowMs: number) =>
    limitOver(
      new RateLimiterPostgres({
        storeClient,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix,
        points,
        duration: windowMs / 1000,
      }),
      sha256,
    );

  return {
    // By address. Who reads what is never stored, so the first two stay in memory.
    passages: inMemory(6000 * scale, MINUTE),
    quiz: inMemory(3000 * scale, MINUTE),
    signIn: shared('sign-in', 1000 * scale, 15 * MINUTE),
    signedIn: shared('signed-in', 6000 * scale, 15 * MINUTE),

    // By email and address together, so that a stranger uses up only their own tries.
    passwordGuesses: shared('password-guesses', 10, 15 * MINUTE),
    codeRequests: shared('code-requests', 5, DAY),
    codeGuesses: shared('code-guesses', 10, DAY),

    // By email alone: many addresses together could flood an inbox, or run through six digits.
    allCodeRequests: shared('all-code-requests', 15, DAY),
    allCodeGuesses: shared('all-code-guesses', 30, DAY),
  };
}

export type Limits = ReturnType<typeof createLimits>;
