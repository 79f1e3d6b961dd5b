import { createHash } from 'node:crypto';
import {
  MAX_PAST_REVISIONS,
  type Change,
  type Outcome,
  type PushReply,
  type RecordKind,
} from '@turboprop/domain';
import type { Int8, Queryable } from '../connection.ts';
import { HEAD, type Head } from './record-rows.ts';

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

/** One request's changes. */
export type Job = Batch & { writes: Write[] };

/** An account as it was read, with one of the records that its job names, if any exists. */
type Found = Head & Record<'lastRevision' | 'accountChars' | 'newest', Int8> & { userId: string };

// A job's ids are one text, since an array cannot hold arrays of different lengths. OFFSET makes
// each job a look-up by key, however small the tables were when the statement was planned.
// The ids are split in a subquery, which runs once: a plain call would run again for every row.
const READ = `SELECT job.user_id AS "userId", found.*
  FROM unnest($1::uuid[], $2::text[], $3::text[]) AS job (user_id, kind, ids), LATERAL (
    SELECT users.revision AS "lastRevision", users.chars AS "accountChars", heads.*,
      (SELECT max(revision) FROM records WHERE user_id = job.user_id AND kind = job.kind) AS newest
    FROM users LEFT JOIN (
      SELECT ${HEAD} FROM records WHERE user_id = job.user_id AND kind = job.kind
        AND id = ANY(ARRAY(SELECT unnest(string_to_array(job.ids, ','))::uuid))
    ) AS heads ON true
    WHERE users.id = job.user_id OFFSET 0
  ) AS found`;

// One statement, which passes over an account that has moved on since it was read, or is locked.
// Its row lock makes an account's writes commit in the order of their revisions, so a reader never
// skips one.
const STORE = `WITH account AS (
    UPDATE users SET revision = job.last_revision, chars = job.chars
    FROM unnest($1::uuid[], $2::text[], $3::int8[], $4::int8[], $5::int8[], $6::int8[])
      AS job (id, kind, read_revision, first_revision, last_revision, chars)
    WHERE users.id = job.id AND users.revision = job.read_revision AND users.id = ANY(ARRAY(
      SELECT id FROM users WHERE id = ANY($1::uuid[]) FOR NO KEY UPDATE SKIP LOCKED))
    RETURNING job.id, job.kind, job.first_revision, job.last_revision
  ), noted AS (
    INSERT INTO history (user_id, first_revision, last_revision)
    SELECT id, first_revision, last_revision FROM account RETURNING user_id
  ), stored AS (
    INSERT INTO records (user_id, kind, id, revision, first_edit_id, edit_id, edit_count,
      data, chars, digest, replaces, copy_of)
    SELECT account.id, account.kind, r.id, r.revision, r.edit_id, r.edit_id, r.edit_count,
      r.data, r.chars, r.digest, r.replaces, r.copy_of
    FROM account JOIN unnest($7::uuid[], $8::uuid[], $9::int8[], $10::uuid[], $11::int4[],
      $12::text[], $13::int4[], $14::text[], $15::text[], $16::int8[])
      AS r (user_id, id, revision, edit_id, edit_count, data, chars, digest, replaces, copy_of)
      ON r.user_id = account.id
    ON CONFLICT (user_id, kind, id) DO UPDATE SET
      revision = excluded.revision, edit_id = excluded.edit_id, edit_count = excluded.edit_count,
      data = excluded.data, chars = excluded.chars, digest = excluded.digest,
      replaces = excluded.replaces, copy_of = excluded.copy_of
    RETURNING id
  ) SELECT id FROM account`;

const columnsOf = (rows: unknown[][]) =>
  rows[0]!.map((_, column) => rows.map((row) => row[column]));

/** What comes of a job, with the rows that `STORE` needs for it: the account's and the records'. */
function decide({ userId, kind, now, limit, writes }: Job, found: Found[]) {
  const account = found[0]!;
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
      rows.push([userId, id, revision, edit.id, edit.count, text, size, digest, ...lineage]);
      outcomes.push({ status: 'saved', id, revision });
      chars += growth;
    }
  }
  const last = first + rows.length - 1;
  const moved = rows[0] && { from: Number(account.newest), to: last };
  const written: Written = { outcomes, conflicting, moved };
  return { written, rows, account: [userId, kind, account.lastRevision, first, last, chars] };
}

/**
 * Does the jobs, each of a different account, in two statements and one commit. A job's answer is
 * undefined, with nothing written, if its account is gone or another write got in between.
 */
export async function tryWrites(
  db: Queryable,
  jobs: readonly Job[],
): Promise<(Written | undefined)[]> {
  const asked = jobs.map(({ userId, kind, writes }) => [
    userId,
    kind,
    writes.map(({ id }) => id).join(),
  ]);
  const found = new Map(jobs.map(({ userId }): [string, Found[]] => [userId, []]));
  for (const row of await db.query<Found>(READ, columnsOf(asked))) found.get(row.userId)!.push(row);
  const decided = jobs.map((job) => {
    const own = found.get(job.userId)!;
    return own[0] && decide(job, own);
  });

  const storing = decided.flatMap((each) => (each?.rows[0] ? each : []));
  const stored = new Set<string>();
  if (storing.length > 0) {
    const params = [storing.map(({ account }) => account), storing.flatMap(({ rows }) => rows)];
    for (const { id } of await db.query<{ id: string }>(STORE, params.flatMap(columnsOf)))
      stored.add(id);
  }
  return decided.map((each, index) =>
    each?.rows[0] && !stored.has(jobs[index]!.userId) ? undefined : each?.written,
  );
}

/** Keeps other writes to the account out until the transaction ends. False if it is gone. */
export const lockAccount = async (tx: Queryable, userId: string): Promise<boolean> =>
  (await tx.query('SELECT 1 FROM users WHERE id = $1 FOR UPDATE', [userId])).length > 0;
