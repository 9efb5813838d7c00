import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { createScratchDatabase } from '../../../dev/server/database';
import { createMailbox } from '../../../dev/server/mailbox';
import { openApi, type ApiOptions } from '../../src/api';
import { listen } from '../../src/http/listen';
import { createLog } from '../../src/log';
import { CATALOGUE } from './catalogue';
import { clientOf } from './client';

export const START = new Date('2027-01-31T09:00:00Z');

async function start(options: Partial<ApiOptions>) {
  const clock = { now: START, advance: (ms) => (clock.now = new Date(+clock.now + ms)) };
  const logLines: string[] = [];
  const mailer = createMailbox();
  const api = await openApi({
    catalogue: CATALOGUE,
    log: createLog('info', { write: (line) => logLines.push(line) }),
    now: () => clock.now,
    trustedProxies: ['loopback'],
    mailer,
    ...options,
  });
  const listener = await listen(api.app, 0, '127.0.0.1');
  const { db } = api.context;

  return {
    ...clientOf(listener.port),
    databaseUrl: options.databaseUrl,
    context: api.context,
    db,
    clock,
    logLines,
    mail: mailer.sent,
    /** Every row outside the catalogue, as text. */
    async everythingStored() {
      const tables = await db.query(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'passages' ORDER BY 1",
      );
      const rows = [];
      for (const { tablename } of tables) rows.push(await db.query(`TABLE ${tablename}`));
      return JSON.stringify(rows);
    },
    stop: () => listener.drain().then(api.close),
  };
}

/** One more API process, which lasts for the running test. */
export async function startProcess(options: Partial<ApiOptions>) {
  const api = await start(options);
  onTestFinished(api.stop);
  return api;
}

export async function databaseForTest() {
  const { url, drop } = await createScratchDatabase();
  onTestFinished(drop);
  return url;
}

/** An API on a database of its own, for a whole file. Each test begins at `START`. */
export async function startApi(options: Partial<ApiOptions> = {}) {
  const database = await createScratchDatabase();
  const api = await start({ databaseUrl: database.url, ...options }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  beforeEach(() => {
    api.clock.now = START;
  });
  afterAll(() => api.stop().finally(database.drop));
  return api;
}
