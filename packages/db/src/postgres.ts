import { createHash } from 'node:crypto';
import { Socket } from 'node:net';
import pg from 'pg';
import { StartupError, type Connection, type Queryable } from './connection.ts';
import { migrate } from './migrate.ts';

/** Serialization failure and deadlock: the database asks for the transaction to be run again. */
const RETRY_CODES = ['40001', '40P01'];
const MAX_ATTEMPTS = 5;
/** How long a request waits for a connection, and then for each answer. */
const WAIT_MS = 10_000;
/** How long shutdown waits for the database to take its leave. */
const CLOSE_MS = 1000;

/** Statements are few and fixed, so each connection plans each of them once. */
const names = new Map<string, string>();
function nameOf(sql: string): string {
  if (!names.has(sql)) names.set(sql, createHash('sha256').update(sql).digest('base64url'));
  return names.get(sql)!;
}

const queryable = (source: pg.Pool | pg.PoolClient): Queryable => ({
  query: async <Row>(sql: string, params?: unknown[]) =>
    (await source.query({ text: sql, values: params, name: params && nameOf(sql) })).rows as Row[],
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

/** A migration may take long, so it has a connection of its own, with no limit on a statement. */
async function prepare(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config).on('error', () => {});
  try {
    await client.connect();
    const { rows } = await client.query<{ version: string }>('SELECT version()');
    // CockroachDB has no advisory locks.
    await migrate(client, !rows[0]!.version.includes('CockroachDB'));
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot use the database at DATABASE_URL: ${message || code}`);
  } finally {
    await client.end();
  }
}

/** `onLost` hears of connections that break. The pool replaces them. */
export async function connectPostgres(
  url: string,
  onLost: (error: Error) => void,
): Promise<Connection> {
  const config = { connectionString: url, connectionTimeoutMillis: WAIT_MS };
  await prepare(config);

  const sockets = new Set<Socket>();
  function stream() {
    const socket = new Socket().on('close', () => sockets.delete(socket));
    sockets.add(socket);
    return socket;
  }
  const pool = new pg.Pool({ ...config, query_timeout: WAIT_MS, stream });
  // The pool repeats the error of an idle client, and is silent about one in use.
  pool.on('connect', (client) => client.on('error', onLost)).on('error', () => {});
  return {
    ...queryable(pool),
    transaction: (work) => transact(pool, work),
    // Its disk cannot be seen from here. It refuses a write itself, with code 53100.
    hasRoom: () => true,
    close() {
      // A database that has stopped answering would hold its sockets, and the process, open.
      setTimeout(() => sockets.forEach((socket) => socket.destroy()), CLOSE_MS).unref();
      return pool.end();
    },
  };
}
