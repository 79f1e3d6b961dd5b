import { MAX_RECORD_CHARS, type RemoteRecord } from '@turboprop/domain';
import type { Int8, Queryable } from '../connection.ts';

/** A record's row, without its content. */
export interface Head {
  id: string;
  revision: Int8;
  firstEditId: string;
  editId: string;
  editCount: number;
  chars: number;
  digest: string;
  replaces: string | null;
  copyOf: Int8 | null;
}

export const HEAD = `id, revision, chars, digest, replaces, copy_of AS "copyOf",
  first_edit_id AS "firstEditId", edit_id AS "editId", edit_count AS "editCount"`;
export const OWNED = 'FROM records WHERE user_id = $1 AND kind = $2';

/**
 * The records that match `filter`, oldest change first: at most `limit`, and only as many as fit in
 * one reply.
 */
export async function select(
  db: Queryable,
  filter: string,
  params: unknown[],
  limit: number,
): Promise<RemoteRecord[]> {
  const rows = await db.query<Head & { data: string | null }>(
    `SELECT ${HEAD}, data FROM (
       SELECT *, sum(chars) OVER (ORDER BY revision) AS running
       FROM (SELECT * ${OWNED} AND ${filter} ORDER BY revision LIMIT $4) AS page
     ) AS sized WHERE running <= ${MAX_RECORD_CHARS} ORDER BY revision`,
    [...params, limit],
  );
  return rows.map(({ id, revision, editId, editCount, data, replaces }) => ({
    id,
    revision: Number(revision),
    edit: { id: editId, count: editCount },
    data: data === null ? null : JSON.parse(data),
    ...(replaces && { replaces: JSON.parse(replaces) }),
  }));
}
