import {
  MAX_BATCH_RECORDS,
  MAX_RECORD_CHARS,
  ok,
  recordKinds,
  refusedAs,
  type Change,
  type Failure,
  type Outcome,
  type RecordKind,
  type Result,
} from '@turboprop/domain';
import { leavingSheets, recallSheets } from './companions.ts';
import type { Entry } from './entry.ts';
import type { Ledger } from './ledger.ts';
import { applyRemote } from './reconcile.ts';
import { heal } from './recovery.ts';
import type { Transport } from './transport.ts';

export interface SyncProgress {
  direction: 'up' | 'down';
  kind: RecordKind;
  done: number;
  total: number;
}

interface Exchange {
  ledger: Ledger;
  transport: Transport;
  /** Called after each batch has been stored. */
  report(progress: SyncProgress): void;
}

/** A sync goes round again after healing the server, or merging with what it fetched. */
const MOST_ROUNDS = 4;
const MERGED_KINDS = ['settings', 'loadSheet', 'report'] as const;

/** Makes a call with the newest revision that the device holds. */
async function withSeen<T>(ledger: Ledger, call: (seen: number) => Promise<Result<T>>) {
  const seen = await ledger.turn('read', () => ledger.seen());
  return seen.success ? call(seen.data) : seen;
}

const revisionOf = (outcome: Outcome) =>
  outcome.status === 'saved'
    ? outcome.revision
    : outcome.status === 'conflict'
      ? outcome.current.revision
      : 0;

function changeOf(id: string, { revision, past = [], data, pending }: Entry): Change {
  const { edit, lost } = pending!;
  return {
    id,
    baseRevision: revision,
    edit,
    data,
    lost: lost && { ...lost, past: [...past, revision] },
  };
}

/** Whether the request's content was at fault, and not the connection, the session or the server. */
const blamesContent = (error: Failure) =>
  error.kind === 'invalidInput' ||
  (error.kind === 'server' && (error.status === 400 || error.status === 413));

type Pending = Entry & Required<Pick<Entry, 'pending'>>;

/** Another tab may have dealt with the edit while the request was under way. */
const awaits = (entry: Entry | undefined, sent: Change): entry is Pending =>
  entry?.pending?.edit.id === sent.edit.id && entry.revision === sent.baseRevision;

function applyOutcome(kind: RecordKind, stored: Pending, sent: Change, outcome: Outcome) {
  // The server ends a link whatever it makes of the change.
  const heard = stored.pending.revokes && stored.pending.edit.count === sent.edit.count;
  const entry = heard ? { ...stored, pending: { ...stored.pending, revokes: undefined } } : stored;
  if (outcome.status === 'conflict') return applyRemote(kind, entry, outcome.current);
  if (outcome.status === 'saved') {
    return applyRemote(kind, entry, { ...sent, revision: outcome.revision });
  }
  if (entry.pending.refusal === outcome.message) return entry;
  return { ...entry, pending: { ...entry.pending, refusal: outcome.message } };
}

/** Sends a batch. One that is refused whole is halved until the record at fault stands alone. */
async function send(
  exchange: Exchange,
  kind: RecordKind,
  changes: Change[],
): Promise<Result<void>> {
  const { ledger, transport } = exchange;
  const reply = await withSeen(ledger, (seen) => transport.push(kind, changes, seen));
  if (!reply.success && !blamesContent(reply.error)) return reply;
  if (!reply.success && changes.length > 1) {
    const half = changes.length >> 1;
    const first = await send(exchange, kind, changes.slice(0, half));
    return first.success ? send(exchange, kind, changes.slice(half)) : first;
  }
  const outcomes: Outcome[] = reply.success
    ? reply.data.outcomes
    : [{ status: 'refused', id: changes[0]!.id, message: reply.error.message }];
  const outcomeOf = new Map(outcomes.map((outcome) => [outcome.id, outcome]));
  const sent = new Map(changes.map((change) => [change.id, change]));
  let moved = reply.success ? reply.data.moved : undefined;
  return ledger.turn('save', async () => {
    await ledger.see(outcomes.map(revisionOf));
    await ledger.update(kind, [...sent.keys()], 'server', (entry, id) => {
      const [change, outcome] = [sent.get(id)!, outcomeOf.get(id)];
      if (outcome && awaits(entry, change)) return applyOutcome(kind, entry, change, outcome);
      moved = undefined;
      return entry;
    });
    // A device that was up to date need not fetch what it has just sent.
    if (moved && moved.from === (await ledger.cursor(kind))) await ledger.setCursor(kind, moved.to);
  });
}

async function push(exchange: Exchange, kind: RecordKind): Promise<Result<void>> {
  const { ledger, report } = exchange;
  const ids = [...ledger.view(kind).outbox];
  for (let start = 0; start < ids.length; start += MAX_BATCH_RECORDS) {
    const part = ids.slice(start, start + MAX_BATCH_RECORDS);
    const stored = await ledger.turn('read', () => ledger.entries(kind, part));
    if (!stored.success) return stored;

    const batches: { changes: Change[]; chars: number }[] = [];
    for (const { id, entry, chars } of stored.data) {
      if (!entry.pending || entry.pending.rivals.length > 0) continue;
      if ((batches.at(-1)?.chars ?? Infinity) + chars > MAX_RECORD_CHARS) {
        batches.push({ changes: [], chars: 0 });
      }
      const batch = batches.at(-1)!;
      batch.changes.push(changeOf(id, entry));
      batch.chars += chars;
    }
    for (const { changes } of batches) {
      const result = await send(exchange, kind, changes);
      if (!result.success) return result;
    }
    report({ direction: 'up', kind, done: start + part.length, total: ids.length });
  }
  return ok(undefined);
}

async function pull(exchange: Exchange, kind: RecordKind, newest: number): Promise<Result<void>> {
  const { ledger, transport, report } = exchange;
  const cursor = await ledger.turn('read', () => ledger.cursor(kind));
  if (!cursor.success) return cursor;
  let [after, done, more] = [cursor.data, 0, newest > cursor.data];
  while (more) {
    const page = await withSeen(ledger, (seen) => transport.pull(kind, after, seen));
    if (!page.success) return page;
    const { records, remaining } = page.data;
    if (records.length === 0) break;
    const remote = new Map(records.map((record) => [record.id, record]));
    after = records.at(-1)!.revision;
    const stored = await ledger.turn('save', async () => {
      await ledger.see([after]);
      await ledger.update(kind, [...remote.keys()], 'server', (entry, id) => {
        const record = remote.get(id)!;
        // Whether an unsent new record conflicts with a deleted one is for the server to say.
        const madeAnew = entry?.revision === 0 && record.data === null;
        const stale = entry && entry.revision >= record.revision;
        // So is the fate of a lost version, and a report's edit must reach it to end the link.
        const unsent =
          entry?.pending?.rivals.length === 0 && (entry.pending.lost || kind === 'report');
        return madeAnew || stale || unsent ? entry : applyRemote(kind, entry, record);
      });
      await ledger.setCursor(kind, after);
    });
    if (!stored.success) return stored;
    done += records.length;
    more = remaining > 0;
    report({ direction: 'down', kind, done, total: done + remaining });
  }
  return ok(undefined);
}

async function round(exchange: Exchange): Promise<Result<void>> {
  const { ledger, transport } = exchange;
  const leaving = leavingSheets(ledger);
  for (const kind of recordKinds) {
    const pushed = await push(exchange, kind);
    if (!pushed.success) return pushed;
  }
  const latest = await withSeen(ledger, transport.revisions);
  if (!latest.success) return latest;
  for (const kind of recordKinds) {
    const pulled = await pull(exchange, kind, latest.data.revisions[kind] ?? 0);
    if (!pulled.success) return pulled;
  }
  if (leaving.length === 0) return ok(undefined);
  return ledger.turn('save', () => recallSheets(ledger, leaving));
}

export interface SyncOutcome {
  /** How many records the server had lost, which this device offered back. */
  healed: number;
}

/** Sends the outbox, then fetches what is new. Stopping at any point loses nothing. */
export async function runExchange(exchange: Exchange): Promise<Result<SyncOutcome>> {
  const { ledger, transport } = exchange;
  const mergerWaits = () =>
    MERGED_KINDS.some((kind) => {
      const { outbox, conflicts, refused } = ledger.view(kind);
      return [...outbox].some((id) => !conflicts.has(id) && !refused.has(id));
    });
  let healed = 0;
  for (let left = MOST_ROUNDS - 1; ; left--) {
    const result = await round(exchange);
    if (left > 0 && refusedAs(result, 'historyLost')) {
      const marked = await heal(ledger, transport);
      if (!marked.success) return marked;
      healed += marked.data;
    } else if (!result.success) return result;
    else if (left === 0 || !mergerWaits()) return ok({ healed });
  }
}
