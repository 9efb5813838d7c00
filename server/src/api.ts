import { setInterval } from 'node:timers';
import type { Passage } from '@lamplit/core';
import type { Express } from 'express';
import { createApp, type TrustedProxies } from './app';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { prepareDatabase } from './db/prepare';
import { sweepExpired } from './db/sweep';
import { createLimits } from './limits/limits';
import { MINUTE } from './time';

const SWEEP_EVERY = 10 * MINUTE;

export interface ApiOptions extends Pick<Context, 'log' | 'mailer' | 'apple'> {
  databaseUrl: string;
  catalogue: Passage[];
  trustedProxies?: TrustedProxies;
  rateLimitScale?: number;
  now?: Context['now'];
}

export interface Api {
  app: Express;
  context: Context;
  close(): Promise<void>;
}

/** Prepares the database and puts the API together. The entry point listens. */
export async function openApi(options: ApiOptions): Promise<Api> {
  const { databaseUrl, catalogue, log, mailer, apple } = options;
  const { trustedProxies = [], rateLimitScale = 1, now = () => new Date() } = options;

  await prepareDatabase(databaseUrl, catalogue, log).catch((cause: unknown) => {
    throw new Error('Cannot prepare the database at DATABASE_URL.', { cause });
  });
  const db = openDatabase(databaseUrl);
  const context = { db, limits: createLimits(db, rateLimitScale), log, now, mailer, apple };

  const sweeper = setInterval(() => {
    sweepExpired(db, now()).catch((fault: unknown) => log.warn({ fault }, 'sweep failed'));
  }, SWEEP_EVERY).unref();

  return {
    app: createApp(context, trustedProxies),
    context,
    close() {
      sweeper.close();
      return db.close();
    },
  };
}
