import type { User } from '@turboprop/domain';
import { batched } from '../batched.ts';
import type { Int8, Queryable } from '../connection.ts';

interface StoredSession extends User {
  key: string;
  expiresAt: Date;
  /** The last revision given to the account. */
  revision: Int8;
}

export const createSessionRepository = (db: Queryable) => ({
  async add(tokenHash: string, userId: string, expiresAt: Date): Promise<void> {
    const sql = 'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)';
    await db.query(sql, [tokenHash, userId, expiresAt]);
  },

  /** An expired one is found too, until it is swept away. */
  find: batched((tokenHashes) =>
    db.query<StoredSession>(
      `SELECT token_hash AS key, users.id, users.email, users.revision, expires_at AS "expiresAt"
       FROM sessions JOIN users ON users.id = user_id WHERE token_hash = ANY($1::text[])`,
      [tokenHashes],
    ),
  ),

  /** Whether the session ended because its account was deleted. */
  async isOrphaned(tokenHash: string): Promise<boolean> {
    const sql = 'SELECT 1 FROM orphaned_sessions WHERE token_hash = $1';
    return (await db.query(sql, [tokenHash])).length > 0;
  },

  async extend(tokenHash: string, expiresAt: Date): Promise<void> {
    const sql = 'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1';
    await db.query(sql, [tokenHash, expiresAt]);
  },

  async remove(tokenHash: string): Promise<void> {
    await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
  },
});
