// What a device does when the server no longer has what it acknowledged.
import {
  MAX_ASKED_REVISIONS,
  ok,
  recordKinds,
  type RecordKind,
  type Result,
} from '@turboprop/domain';
import type { Entry } from './entry.ts';
import type { Ledger } from './ledger.ts';
import { applyAdoption, applyLoss } from './reconcile.ts';
import { inParts } from './storage.ts';
import type { Transport } from './transport.ts';

const BATCH = 100;

/** Goes through every readable entry, deletions included, a few at a time. */
async function eachBatch(
  ledger: Ledger,
  visit: (kind: RecordKind, entries: Map<string, Entry>) => Promise<Result<unknown>>,
): Promise<Result<void>> {
  const all = await ledger.turn('read', () => ledger.storage.keys());
  if (!all.success) return all;
  for (const kind of recordKinds) {
    const live = new Set(ledger.keys.idsIn(all.data, kind, 'record'));
    const gone = ledger.keys.idsIn(all.data, kind, 'gone').filter((id) => !live.has(id));
    for (const [area, ids] of [
      ['record', [...live]],
      ['gone', gone],
    ] as const) {
      for (const part of inParts([...ids], BATCH)) {
        const read = await ledger.turn('read', () => ledger.entries(kind, part, area));
        if (!read.success) return read;
        const visited = await visit(kind, new Map(read.data.map(({ id, entry }) => [id, entry])));
        if (!visited.success) return visited;
      }
    }
  }
  return ok(undefined);
}

/**
 * Puts every version that the server has lost back in the outbox, and gives their number. What the
 * device has seen is lowered last, so a run that is cut short is made again.
 */
export async function heal(ledger: Ledger, transport: Transport): Promise<Result<number>> {
  const held = new Set<number>();
  const stored = new Map(recordKinds.map((kind) => [kind, new Map<string, number>()]));
  const listed = await eachBatch(ledger, async (kind, entries) => {
    for (const [id, { revision, past = [] }] of entries) {
      stored.get(kind)!.set(id, revision);
      for (const each of [revision, ...past]) if (each > 0) held.add(each);
    }
    return ok(undefined);
  });
  if (!listed.success) return listed;

  const lost = new Set<number>();
  for (const part of inParts([...held], MAX_ASKED_REVISIONS)) {
    const reply = await transport.unknown(part);
    if (!reply.success) return reply;
    for (const revision of reply.data.revisions) lost.add(revision);
  }
  const after = [...held].reduce((best, each) => (lost.has(each) ? best : Math.max(best, each)), 0);

  let count = 0;
  for (const [kind, revisions] of stored) {
    const ids = [...revisions].flatMap(([id, revision]) => (lost.has(revision) ? id : []));
    count += ids.length;
    for (const part of inParts(ids, BATCH)) {
      const marked = await ledger.turn('save', () =>
        ledger.update(kind, part, 'server', (entry) =>
          entry && lost.has(entry.revision) ? applyLoss(entry, after, ledger.newId) : entry,
        ),
      );
      if (!marked.success) return marked;
    }
  }
  return ledger.turn('save', async () => {
    for (const kind of recordKinds) {
      if ((await ledger.cursor(kind)) > after) await ledger.setCursor(kind, after);
    }
    await ledger.setSeen(after);
    return count;
  });
}

/** Moves an earlier account's entries into this one. A run that is cut short can be made again. */
export async function adopt(ledger: Ledger, earlier: Ledger): Promise<Result<void>> {
  const moved = new Set<string>();
  const copied = await eachBatch(earlier, (kind, entries) =>
    ledger.turn('save', () =>
      ledger.update(kind, [...entries.keys()], 'server', (own, id) => {
        moved.add(`${kind}/${id}`);
        return applyAdoption(kind, own, entries.get(id)!, ledger.newId);
      }),
    ),
  );
  if (!copied.success) return copied;
  const kept = await ledger.turn('save', async () => {
    const { storage, keys } = ledger;
    const all = await storage.keys();
    // Text that cannot be read goes along, to be reported as it was.
    for (const kind of recordKinds) {
      const sources = [
        ...earlier.keys.idsIn(all, kind, 'record').map((id) => ['record', id] as const),
        ...earlier.keys.idsIn(all, kind, 'kept').map((id) => ['kept', id] as const),
      ].filter(([area, id]) => area === 'kept' || !moved.has(`${kind}/${id}`));
      if (sources.length === 0) continue;
      const texts = await storage.getMany(
        sources.map(([area, id]) => earlier.keys.of(kind, area, id)),
      );
      await storage.setMany([
        [keys.of(kind, 'stamp'), ledger.newId()],
        ...sources.map(([, id], n): [string, string] => [keys.of(kind, 'kept', id), texts[n]!]),
      ]);
    }
    await ledger.refresh();
  });
  return kept.success ? earlier.turn('save', () => earlier.wipe()) : kept;
}
