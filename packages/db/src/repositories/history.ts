import type { Int8, Queryable } from '../connection.ts';

export const createHistoryRepository = (db: Queryable) => ({
  /** Those of `revisions` that this database has never given to the account. */
  async unknown(userId: string, revisions: number[]): Promise<number[]> {
    const rows = await db.query<{ revision: Int8 }>(
      `SELECT revision FROM unnest($2::int8[]) AS revision WHERE revision < coalesce((
         SELECT first_revision FROM history WHERE user_id = $1 AND last_revision >= revision
         ORDER BY last_revision LIMIT 1
       ), revision + 1)`,
      [userId, revisions],
    );
    return rows.map(({ revision }) => Number(revision));
  },
});
