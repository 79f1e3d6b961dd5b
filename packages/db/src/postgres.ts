import pg from 'pg';
import { StartupError, type Connection, type Queryable } from './connection.ts';
import { migrate } from './migrate.ts';

/** Serialization failure and deadlock: the database asks for the transaction to be run again. */
const RETRY_CODES = ['40001', '40P01'];
const MAX_ATTEMPTS = 5;

const queryable = (source: pg.Pool | pg.PoolClient): Queryable => ({
  query: async <Row>(sql: string, params?: unknown[]) =>
    (await source.query(sql, params)).rows as Row[],
});

async function transact<T>(
  pool: pg.Pool,
  work: (tx: Queryable) => Promise<T>,
  attempt = 1,
): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(queryable(client));
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, whatever state it is in.
    client.release(true);
    const again = error instanceof pg.DatabaseError && RETRY_CODES.includes(error.code ?? '');
    if (!again || attempt === MAX_ATTEMPTS) throw error;
    return transact(pool, work, attempt + 1);
  }
}

/** `onLost` hears of connections that break. The pool replaces them. */
export async function connectPostgres(
  url: string,
  onLost: (error: Error) => void,
): Promise<Connection> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // The pool repeats the error of an idle client, and is silent about one in use.
  pool.on('connect', (client) => client.on('error', onLost)).on('error', () => {});
  try {
    const client = await pool.connect();
    try {
      const { rows } = await client.query<{ version: string }>('SELECT version()');
      // CockroachDB has no advisory locks.
      await migrate(client, !rows[0]!.version.includes('CockroachDB'));
    } finally {
      client.release();
    }
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot use the database at DATABASE_URL: ${message || code}`);
  }
  return {
    ...queryable(pool),
    transaction: (work) => transact(pool, work),
    close: () => pool.end(),
  };
}
