import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { ClientBase } from 'pg';

/** Brings the schema up to date. With `lock`, copies that start together take turns. */
export async function migrate(
  client: { query(sql: string): Promise<unknown> },
  lock: boolean,
): Promise<void> {
  await runner({
    dbClient: client as ClientBase,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    noLock: !lock,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
