import { createHash } from 'node:crypto';
import {
  MAX_PAST_REVISIONS,
  type Change,
  type Outcome,
  type PushReply,
  type RecordKind,
} from '@turboprop/domain';
import type { Int8, Queryable } from '../connection.ts';
import { HEAD, OWNED, type Head } from './record-rows.ts';

/** A checked change, with its content as JSON. */
export type Write = Change & { text: string | null };

export interface Batch {
  userId: string;
  kind: RecordKind;
  now: Date;
  /** How large the account may grow, and what to say past that. */
  limit?: { chars: number; message: string };
}

export interface Written extends PushReply {
  /** The changes that do not build on the server's version. They have no outcome yet. */
  conflicting: string[];
}

/** What a row takes beside its content. A deleted record's marker takes it too. */
const ROW_CHARS = 200;
/** Revisions follow the clock, so that those given after a restore are never the ones it lost. */
const REVISIONS_PER_MS = 100;

/**
 * Whether the change builds on the server's version, continues the run of edits that made it, or
 * makes a deleted record anew. A late retry of its first making does not.
 */
const follows = ({ baseRevision, edit }: Write, head: Head) =>
  baseRevision === Number(head.revision) ||
  (edit.id === head.editId && edit.count > head.editCount) ||
  (baseRevision === 0 && head.chars === 0 && edit.id !== head.firstEditId);

/** Whether a change that the server lost is known to come after the version that it has. */
const outdates = ({ lost }: Write, { revision, copyOf }: Head) =>
  lost !== undefined &&
  (Number(revision) <= lost.after || (copyOf !== null && lost.past.includes(Number(copyOf))));

function replacedBy({ lost }: Write, head: Head | undefined): string | null {
  if (!lost) return head?.replaces ?? null;
  const all = new Set<number>([...JSON.parse(head?.replaces ?? '[]'), ...lost.past]);
  return JSON.stringify([...all].sort((a, b) => a - b).slice(-2 * MAX_PAST_REVISIONS));
}

const READ = `SELECT users.revision AS "lastRevision", users.chars AS "accountChars",
    (SELECT max(revision) ${OWNED}) AS newest, heads.*
  FROM users LEFT JOIN (SELECT ${HEAD} ${OWNED} AND id = ANY($3::uuid[])) AS heads ON true
  WHERE users.id = $1`;

// One statement, which does nothing if the account has moved on since it was read. Its row lock
// makes an account's writes commit in the order of their revisions, so a reader never skips one.
const STORE = `WITH account AS (
    UPDATE users SET revision = $5, chars = $6 WHERE id = $1 AND revision = $3 RETURNING id
  ), noted AS (
    INSERT INTO history (user_id, first_revision, last_revision)
    SELECT id, $4::int8, $5::int8 FROM account RETURNING user_id
  ), stored AS (
    INSERT INTO records (user_id, kind, id, revision, first_edit_id, edit_id, edit_count,
      data, chars, digest, replaces, copy_of)
    SELECT account.id, $2::text, r.id, r.revision, r.edit_id, r.edit_id, r.edit_count,
      r.data, r.chars, r.digest, r.replaces, r.copy_of
    FROM account, unnest($7::uuid[], $8::int8[], $9::uuid[], $10::int4[], $11::text[], $12::int4[],
      $13::text[], $14::text[], $15::int8[])
      AS r (id, revision, edit_id, edit_count, data, chars, digest, replaces, copy_of)
    ON CONFLICT (user_id, kind, id) DO UPDATE SET
      revision = excluded.revision, edit_id = excluded.edit_id, edit_count = excluded.edit_count,
      data = excluded.data, chars = excluded.chars, digest = excluded.digest,
      replaces = excluded.replaces, copy_of = excluded.copy_of
    RETURNING id
  ) SELECT id FROM account`;

/** Undefined, with nothing written, if the account is gone or another write got in between. */
export async function tryWrite(
  db: Queryable,
  { userId, kind, now, limit }: Batch,
  writes: Write[],
): Promise<Written | undefined> {
  const found = await db.query<Head & Record<'lastRevision' | 'accountChars' | 'newest', Int8>>(
    READ,
    [userId, kind, writes.map(({ id }) => id)],
  );
  const [account] = found;
  if (!account) return undefined;
  const headOf = new Map(found.map((head) => [head.id, head]));
  const first = Math.max(Number(account.lastRevision), now.getTime() * REVISIONS_PER_MS) + 1;
  let chars = Number(account.accountChars);

  const outcomes: Outcome[] = [];
  const conflicting: string[] = [];
  const rows: unknown[][] = [];
  for (const change of writes) {
    const { id, edit, text, lost, baseRevision } = change;
    const head = headOf.get(id);
    const size = text?.length ?? 0;
    const growth = size - (head?.chars ?? -ROW_CHARS);
    const digest = createHash('sha256')
      .update(text ?? '')
      .digest('base64');
    if (head?.digest === digest) {
      outcomes.push({ status: 'saved', id, revision: Number(head.revision) });
    } else if (head && !follows(change, head) && !outdates(change, head)) {
      conflicting.push(id);
    } else if (limit && growth > 0 && chars + growth > limit.chars) {
      outcomes.push({ status: 'refused', id, message: limit.message });
    } else {
      const revision = first + rows.length;
      const lineage = [replacedBy(change, head), lost?.unedited ? baseRevision : null];
      rows.push([id, revision, edit.id, edit.count, text, size, digest, ...lineage]);
      outcomes.push({ status: 'saved', id, revision });
      chars += growth;
    }
  }
  if (!rows[0]) return { outcomes, conflicting };

  const last = first + rows.length - 1;
  const columns = rows[0].map((_, column) => rows.map((row) => row[column]));
  const params = [userId, kind, account.lastRevision, first, last, chars, ...columns];
  if ((await db.query(STORE, params)).length === 0) return undefined;
  return { outcomes, conflicting, moved: { from: Number(account.newest), to: last } };
}

/** Keeps other writes to the account out until the transaction ends. False if it is gone. */
export const lockAccount = async (tx: Queryable, userId: string): Promise<boolean> =>
  (await tx.query('SELECT 1 FROM users WHERE id = $1 FOR UPDATE', [userId])).length > 0;
