import type { User } from '@turboprop/domain';
import type { Int8, Queryable } from '../connection.ts';

interface LiveSession extends User {
  expiresAt: Date;
  /** The last revision given to the account. */
  revision: Int8;
}

export const createSessionRepository = (db: Queryable) => ({
  async add(tokenHash: string, userId: string, expiresAt: Date): Promise<void> {
    const sql = 'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)';
    await db.query(sql, [tokenHash, userId, expiresAt]);
  },

  async find(tokenHash: string, now: Date): Promise<LiveSession | undefined> {
    const [session] = await db.query<LiveSession>(
      `SELECT users.id, users.email, users.revision, expires_at AS "expiresAt"
       FROM sessions JOIN users ON users.id = user_id
       WHERE token_hash = $1 AND expires_at > $2`,
      [tokenHash, now],
    );
    return session;
  },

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
