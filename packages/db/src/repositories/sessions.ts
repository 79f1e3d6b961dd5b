import type { User } from '@turboprop/domain';
import type { Queryable } from '../connection.ts';

export const createSessionRepository = (db: Queryable) => ({
  async add(tokenHash: string, userId: string, expiresAt: Date): Promise<void> {
    const sql = 'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)';
    await db.query(sql, [tokenHash, userId, expiresAt]);
  },

  async find(tokenHash: string, now: Date): Promise<(User & { expiresAt: Date }) | undefined> {
    const [session] = await db.query<User & { expiresAt: Date }>(
      `SELECT users.id, users.email, expires_at AS "expiresAt"
       FROM sessions JOIN users ON users.id = user_id
       WHERE token_hash = $1 AND expires_at > $2`,
      [tokenHash, now],
    );
    return session;
  },

  async extend(tokenHash: string, expiresAt: Date): Promise<void> {
    const sql = 'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1';
    await db.query(sql, [tokenHash, expiresAt]);
  },

  async remove(tokenHash: string): Promise<void> {
    await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
  },
});
