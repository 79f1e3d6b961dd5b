import type { Queryable } from '../connection.ts';

interface Count {
  hits: number;
  expiresAt: Date;
}

export const createCounterRepository = (db: Queryable) => ({
  /** Adds one to a count, which starts again `windowMs` after its first hit. */
  async hit(name: string, now: Date, windowMs: number): Promise<Count> {
    const [count] = await db.query<Count>(
      `INSERT INTO counters AS c (name, hits, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (name) DO UPDATE SET
         hits = CASE WHEN c.expires_at > $2 THEN c.hits + 1 ELSE 1 END,
         expires_at = CASE WHEN c.expires_at > $2 THEN c.expires_at ELSE excluded.expires_at END
       RETURNING hits, expires_at AS "expiresAt"`,
      [name, now, new Date(now.getTime() + windowMs)],
    );
    return count!;
  },
});
