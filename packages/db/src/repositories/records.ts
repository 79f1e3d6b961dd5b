import {
  recordKinds,
  type Outcome,
  type Page,
  type PushReply,
  type RecordKind,
  type RemoteRecord,
} from '@turboprop/domain';
import { batched, together } from '../batched.ts';
import type { Connection, Int8, Queryable } from '../connection.ts';
import { OWNED, select } from './record-rows.ts';
import {
  lockAccount,
  tryWrites,
  type Batch,
  type Job,
  type Write,
  type Written,
} from './record-writes.ts';
import { settleLinks } from './report-links.ts';

/** A larger write would hold up the others of its group. */
const MOST_GROUPED_CHARS = 50_000;

async function writeLocked(tx: Queryable, batch: Batch, writes: Write[]) {
  const { userId, kind, now } = batch;
  if (!(await lockAccount(tx, userId))) return undefined;
  const [written] = await tryWrites(tx, [{ ...batch, writes }]);
  if (kind === 'report') await settleLinks(tx, { userId, now }, writes);
  return written;
}

async function withConflicts(db: Queryable, batch: Batch, written: Written): Promise<PushReply> {
  const { conflicting, outcomes, moved } = written;
  if (conflicting.length === 0) return { outcomes, moved };
  const params = [batch.userId, batch.kind, conflicting];
  const found = await select(db, 'id = ANY($3::uuid[])', params, conflicting.length);
  const conflicts = found.map((current): Outcome => ({
    status: 'conflict',
    id: current.id,
    current,
  }));
  return { outcomes: [...outcomes, ...conflicts], moved };
}

const NEWEST_OF_EACH_KIND = `SELECT account AS key, ${recordKinds
  .map(
    (kind) =>
      `(SELECT max(revision) FROM records WHERE user_id = account AND kind = '${kind}') AS "${kind}"`,
  )
  .join(', ')} FROM unnest($1::uuid[]) AS account`;

/** Small writes of different accounts that arrive together share their statements and their commit. */
function groupWrites(db: Connection): (job: Job) => Promise<Written | undefined> {
  const grouped = together(async (jobs: readonly Job[]) => {
    const lastOfEach = [...new Map(jobs.map((job) => [job.userId, job])).values()];
    const written = await tryWrites(db, lastOfEach);
    return jobs.map((job) => written[lastOfEach.indexOf(job)]);
  });
  return async (job) => {
    const chars = job.writes.reduce((sum, { text }) => sum + (text?.length ?? 0), 0);
    return chars <= MOST_GROUPED_CHARS ? grouped(job) : (await tryWrites(db, [job]))[0];
  };
}

export const createRecordRepository = (db: Connection, tryWrite = groupWrites(db)) => ({
  /**
   * Saves each change that builds on the server's version. Conflicts that would not fit in one
   * reply have no outcome. Undefined if the account has been deleted.
   */
  async write(batch: Batch, writes: Write[]): Promise<PushReply | undefined> {
    // Most writes meet no other and need no transaction. A report changes together with its link.
    const written =
      (batch.kind !== 'report' && (await tryWrite({ ...batch, writes }))) ||
      (await db.transaction((tx) => writeLocked(tx, batch, writes)));
    return written && withConflicts(db, batch, written);
  },

  /** A deleted record is found too, with `null` data. */
  async find(userId: string, kind: RecordKind, id: string): Promise<RemoteRecord | undefined> {
    return (await select(db, 'id = $3', [userId, kind, id], 1))[0];
  },

  async page(userId: string, kind: RecordKind, after: number, limit: number): Promise<Page> {
    const records = await select(db, 'revision > $3', [userId, kind, after], limit);
    if (records.length === 0) return { records, remaining: 0 };
    const [rest] = await db.query<{ count: Int8 }>(`SELECT count(*) ${OWNED} AND revision > $3`, [
      userId,
      kind,
      records.at(-1)!.revision,
    ]);
    return { records, remaining: Number(rest!.count) };
  },

  /** The newest revision of each kind, for an account's id. */
  revisions: batched(async (userIds) => {
    type Newest = { key: string } & Record<RecordKind, Int8 | null>;
    const rows = await db.query<Newest>(NEWEST_OF_EACH_KIND, [userIds]);
    return rows.map((row) => ({
      key: row.key,
      revisions: Object.fromEntries(recordKinds.map((kind) => [kind, Number(row[kind])])),
    }));
  }),
});
