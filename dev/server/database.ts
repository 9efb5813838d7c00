import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';
const ALREADY_CREATED = ['42P04', '23505'];

const codeOf = (error: unknown) => (error instanceof pg.DatabaseError ? error.code : undefined);

function unreachable(cause: unknown): never {
  throw new Error(
    'Cannot use PostgreSQL. Start it, or set DATABASE_URL to postgres://user:password@host:5432/lamplit with a user who may create databases.',
    { cause },
  );
}

function configuredUrl(): string {
  // pg takes its default user from $USER, which containers leave unset.
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username);
  return process.env.DATABASE_URL?.trim() || `postgres://${user}@127.0.0.1:5432/lamplit`;
}

export const nameOf = (url: string): string => decodeURI(new URL(url).pathname.slice(1));

function urlOf(database: string): string {
  const url = new URL(configuredUrl());
  url.pathname = `/${database}`;
  return url.href;
}

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const administer = async (statement: string) => run(urlOf('postgres'), statement);

const create = (name: string) =>
  administer(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);

/** The address of the development database, which is created if it is missing. */
export async function ensureDevDatabase(): Promise<string> {
  const url = configuredUrl();
  try {
    await run(url, 'SELECT 1');
  } catch (error) {
    if (codeOf(error) !== NO_SUCH_DATABASE) unreachable(error);
    await create(nameOf(url)).catch((failure: unknown) => {
      if (!ALREADY_CREATED.includes(codeOf(failure) ?? '')) unreachable(failure);
    });
  }
  return url;
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database on the same server. The development database is never opened. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `lamplit_scratch_${randomBytes(6).toString('hex')}`;
  await create(name).catch(unreachable);
  return { url: urlOf(name), drop: () => administer(`DROP DATABASE IF EXISTS ${name} (FORCE)`) };
}
