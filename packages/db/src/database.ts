import type { Connection } from './connection.ts';
import { createCounterRepository } from './repositories/counters.ts';
import { createHistoryRepository } from './repositories/history.ts';
import { createMagicLinkRepository } from './repositories/magic-links.ts';
import { createRecordRepository } from './repositories/records.ts';
import { createSessionRepository } from './repositories/sessions.ts';
import { createShareRepository } from './repositories/shares.ts';
import { createUserRepository } from './repositories/users.ts';

export const createDatabase = (connection: Connection) => ({
  connection,
  users: createUserRepository(connection),
  magicLinks: createMagicLinkRepository(connection),
  sessions: createSessionRepository(connection),
  counters: createCounterRepository(connection),
  records: createRecordRepository(connection),
  history: createHistoryRepository(connection),
  shares: createShareRepository(connection),

  async removeExpired(now: Date): Promise<void> {
    for (const table of ['magic_links', 'sessions', 'orphaned_sessions', 'counters']) {
      await connection.query(`DELETE FROM ${table} WHERE expires_at <= $1`, [now]);
    }
  },
});

export type Database = ReturnType<typeof createDatabase>;
