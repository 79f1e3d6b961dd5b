import type { User } from '@turboprop/domain';
import type { Connection } from '../connection.ts';

export const createUserRepository = (db: Connection) => ({
  /** The account of a proven address, made on first use. */
  async ensure(email: string): Promise<User> {
    const [user] = await db.query<User>(
      `INSERT INTO users (email) VALUES ($1)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id, email`,
      [email],
    );
    return user!;
  },

  async findByApple(subject: string): Promise<User | undefined> {
    const sql = 'SELECT id, email FROM users WHERE apple_subject = $1';
    return (await db.query<User>(sql, [subject]))[0];
  },

  async linkApple(id: string, subject: string): Promise<void> {
    await db.query('UPDATE users SET apple_subject = $2 WHERE id = $1', [id, subject]);
  },

  /** Sessions, records and share links go with the account. Its devices are told until `forgetAt`. */
  remove: ({ id, email }: User, forgetAt: Date): Promise<void> =>
    db.transaction(async (tx) => {
      await tx.query('DELETE FROM magic_links WHERE email = $1', [email]);
      await tx.query(
        `INSERT INTO orphaned_sessions (token_hash, expires_at)
         SELECT token_hash, $2::timestamptz FROM sessions WHERE user_id = $1 ON CONFLICT DO NOTHING`,
        [id, forgetAt],
      );
      await tx.query('DELETE FROM users WHERE id = $1', [id]);
    }),
});
