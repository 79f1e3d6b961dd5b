import { randomUUID } from 'node:crypto';
import type { Queryable } from '../connection.ts';
import { select } from './record-rows.ts';
import { tryWrites, type Batch, type Write } from './record-writes.ts';

type Owner = Pick<Batch, 'userId' | 'now'>;

async function liveLinks(tx: Queryable, userId: string, ids: string[]) {
  const links = await tx.query<{ id: string; token: string }>(
    'SELECT report_id AS id, token FROM shares WHERE user_id = $1 AND report_id = ANY($2::uuid[])',
    [userId, ids],
  );
  return new Map(links.map(({ id, token }) => [id, token]));
}

/** Rewrites a stored report that shows a dead link as shared. Its devices then fetch the truth. */
async function tellTruth(tx: Queryable, owner: Owner, id: string, live: string | undefined) {
  const [report] = await select(tx, 'id = $3', [owner.userId, 'report', id], 1);
  if (!report?.data?.shared || report.data.shareToken === live) return;
  const data = { ...report.data, ...(live ? { shareToken: live } : { shared: false }) };
  const edit = { id: randomUUID(), count: 1 };
  const write = { id, baseRevision: report.revision, edit, data, text: JSON.stringify(data) };
  await tryWrites(tx, [{ ...owner, kind: 'report', writes: [write] }]);
}

/** Ends whatever links the reports have. The account must be locked. */
export async function revokeLinks(tx: Queryable, owner: Owner, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const ended = await tx.query<{ id: string }>(
    'DELETE FROM shares WHERE user_id = $1 AND report_id = ANY($2::uuid[]) RETURNING report_id AS id',
    [owner.userId, ids],
  );
  for (const { id } of ended) await tellTruth(tx, owner, id, undefined);
}

/**
 * Follows a write of reports. A deletion revokes, as does a report that is no longer shared, also
 * when the change conflicts or is refused: the pilot meant the link to stop working. A lost change
 * that names another link than the live one revokes too, since a restore has revived that one.
 */
export async function settleLinks(tx: Queryable, owner: Owner, writes: Write[]): Promise<void> {
  const ids = writes.map(({ id }) => id);
  const live = await liveLinks(tx, owner.userId, ids);
  const namesDeadLink = ({ id, data }: Write) => data?.shared && data.shareToken !== live.get(id);
  const revokes = (write: Write) =>
    write.data === null || write.data.shared === false || (write.lost && namesDeadLink(write));
  const ending = writes.filter((write) => live.has(write.id) && revokes(write)).map(({ id }) => id);
  const untrue = writes.filter((write) => namesDeadLink(write) && !ending.includes(write.id));
  await revokeLinks(tx, owner, ending);
  for (const { id } of untrue) await tellTruth(tx, owner, id, live.get(id));
}
