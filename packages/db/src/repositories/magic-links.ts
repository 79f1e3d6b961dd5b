import type { Queryable } from '../connection.ts';

export const createMagicLinkRepository = (db: Queryable) => ({
  async add(tokenHash: string, email: string, expiresAt: Date): Promise<void> {
    const sql = 'INSERT INTO magic_links (token_hash, email, expires_at) VALUES ($1, $2, $3)';
    await db.query(sql, [tokenHash, email, expiresAt]);
  },

  /** Uses a link up and gives its address. Of two callers at once, only one gets it. */
  async redeem(tokenHash: string, now: Date): Promise<string | undefined> {
    const [link] = await db.query<{ email: string }>(
      'DELETE FROM magic_links WHERE token_hash = $1 AND expires_at > $2 RETURNING email',
      [tokenHash, now],
    );
    return link?.email;
  },
});
