import { ok, SUMMARY_VERSION, type RecordKind, type Result } from '@turboprop/domain';
import type { Ledger } from './ledger.ts';

/** A list reads this many changed records one by one before the index is written again. */
const MOST_CHANGED = 8;
/** Records read in one turn, so that a save never waits long behind a new index. */
const TURN_RECORDS = 100;

export interface ReadProgress {
  done: number;
  total: number;
}

/**
 * Makes a kind's summaries whole: from the stored index, and the records changed since.
 * `onProgress` is called only when those are many, as at the first start after an upgrade.
 */
export async function loadSummaries(
  ledger: Ledger,
  kind: RecordKind,
  onProgress?: (progress: ReadProgress) => void,
): Promise<Result<void>> {
  for (;;) {
    const left = await ledger.turn('read', async () => {
      await ledger.refresh();
      const view = ledger.view(kind);
      const { unread } = view.summaries ?? (await ledger.openIndex(kind));
      await ledger.absorb(kind, [...unread].slice(0, TURN_RECORDS), false);
      return unread.size;
    });
    if (!left.success) return left;
    if (left.data === 0) return ok(undefined);
    // The marks of deleted records count among the unread.
    const total = Math.max(ledger.view(kind).ids.size, left.data);
    onProgress?.({ done: total - left.data, total });
  }
}

/** Stores summaries that are whole. The marks go last, so a crash costs only time. */
async function writeIndex(ledger: Ledger, kind: RecordKind): Promise<void> {
  await ledger.refresh();
  const { storage, keys } = ledger;
  const view = ledger.view(kind);
  const left = new Set(keys.idsIn(view.unreadable.keys(), kind, 'record'));
  const mark = (id: string) => keys.of(kind, 'changed', id);
  await storage.setMany([
    ...[...left].map((id): [string, string] => [mark(id), '1']),
    [keys.index(kind), JSON.stringify(view.summaries!.list())],
  ]);
  const earlier = Array.from({ length: SUMMARY_VERSION }, (_, n) => keys.index(kind, n));
  const spent = [...view.changed].filter((id) => !left.has(id)).map(mark);
  await storage.removeMany([...earlier, ...spent]);
  [view.changed, view.indexed] = [left, true];
}

/**
 * Writes the index again if it has fallen behind. Afterwards every record of the kind has been read
 * since it was last written, or is in the index, so the unreadable ones are known.
 */
export async function tidySummaries(ledger: Ledger, kind: RecordKind): Promise<Result<void>> {
  const behind = () => {
    const { indexed, ids, changed, unreadable } = ledger.view(kind);
    return Math.max(changed.size, indexed ? 0 : ids.size) - unreadable.size > MOST_CHANGED;
  };
  const few = await ledger.turn('read', async () => {
    await ledger.refresh();
    const { summaries, indexed, ids, changed } = ledger.view(kind);
    if (behind()) return false;
    if (!summaries) await ledger.hold(kind, [...(indexed ? changed : ids)]);
    return true;
  });
  if (!few.success) return few;
  if (few.data) return ok(undefined);
  const loaded = await loadSummaries(ledger, kind);
  if (!loaded.success) return loaded;
  // A full device only makes its lists slower.
  await ledger.turn('save', () => writeIndex(ledger, kind));
  return loaded;
}
