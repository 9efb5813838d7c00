import { fileURLToPath } from 'node:url';
import type { Passage } from '@lamplit/core';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { storeCatalogue } from '../passages/catalogue';
import { CONNECT_TIMEOUT_MS, ignoreDroppedConnection } from './database';

// The build copies this folder beside the bundle, so that one path serves both.
const MIGRATIONS = fileURLToPath(new URL('./migrations', import.meta.url).href);

/** Brings schema and passages up to this release. Processes that start together take turns. */
export async function prepareDatabase(url: string, catalogue: Passage[], log: Logger) {
  // A connection of its own, because a migration may take longer than a request's query may.
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  client.on('error', ignoreDroppedConnection);
  await client.connect();
  try {
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    });
    for (const { name } of applied) log.info({ migration: name }, 'migrated');
    if (await storeCatalogue(client, catalogue)) {
      log.info({ passages: catalogue.length }, 'catalogue loaded');
    }
  } finally {
    await client.end();
  }
}
