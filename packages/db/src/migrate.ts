import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { ClientBase } from 'pg';
import { StartupError } from './connection.ts';

/** Brings the schema up to date. With `lock`, copies that start together take turns. */
export async function migrate(
  client: { query(sql: string): Promise<unknown> },
  lock: boolean,
): Promise<void> {
  const dir = fileURLToPath(new URL('../migrations', import.meta.url));
  await runner({
    dbClient: client as ClientBase,
    dir,
    migrationsTable: 'migrations',
    direction: 'up',
    noLock: !lock,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  // The runner passes over migrations that it has no file for.
  const known = await readdir(dir);
  const { rows } = await (client as ClientBase).query<{ name: string }>(
    'SELECT name FROM migrations',
  );
  if (rows.some(({ name }) => !known.includes(`${name}.sql`))) {
    throw new StartupError(
      'A newer version of Turboprop Planner has upgraded this database. Run that version or a later one.',
    );
  }
}
