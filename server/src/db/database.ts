import pg from 'pg';
import { Refusal } from '../refusal';

export interface Sql {
  query<Row extends object>(text: string, values?: unknown[]): Promise<Row[]>;
}

export interface Database extends Sql {
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

// Together they stay under the 10 seconds that the app waits, so that it hears the 503.
export const CONNECT_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 5000;

// Lost connection, out of resources, shutting down, and read-only after a failover.
const OUTAGE_STATE = /^(08|53|57|25006)/;

const isOutage = (error: unknown): boolean =>
  !(error instanceof pg.DatabaseError) || OUTAGE_STATE.test(error.code ?? '');

const unavailable = (cause: unknown): Refusal =>
  new Refusal('unavailable', 'The database is not answering. Try again shortly.', { cause });

/** A dropped connection also fails its next query. As an unheard event it would end the process. */
export const ignoreDroppedConnection = (): void => {};

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: 30_000,
  });
  pool.on('error', ignoreDroppedConnection);
  pool.on('connect', (client) => client.on('error', ignoreDroppedConnection));

  async function withConnection<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch((error) => Promise.reject(unavailable(error)));
    let outage: Refusal | undefined;
    const query: Sql['query'] = async (text, values) => {
      // A rollback on a dead connection would wait out a second timeout.
      if (outage) throw outage;
      try {
        return (await client.query(text, values)).rows;
      } catch (error) {
        if (isOutage(error)) outage = unavailable(error);
        throw outage ?? error;
      }
    };
    try {
      return await work({ query });
    } finally {
      client.release(outage);
    }
  }

  return {
    query: (text, values) => withConnection((sql) => sql.query(text, values)),
    transaction: (work) =>
      withConnection(async (sql) => {
        await sql.query('BEGIN');
        try {
          const result = await work(sql);
          await sql.query('COMMIT');
          return result;
        } catch (error) {
          await sql.query('ROLLBACK');
          throw error;
        }
      }),
    close: () => pool.end(),
  };
}
