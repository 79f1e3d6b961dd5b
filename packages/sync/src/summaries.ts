import { ok, type RecordKind, type Result } from '@turboprop/domain';
import type { Ledger } from './ledger.ts';

/** A list reads this many changed records one by one before the index is written again. */
const MOST_CHANGED = 8;
/** Records read in one turn, so that a save never waits long behind a new index. */
const TURN_RECORDS = 100;

/** Makes a kind's summaries whole: from the stored index, and the records changed since. */
export async function loadSummaries(ledger: Ledger, kind: RecordKind): Promise<Result<void>> {
  for (;;) {
    const whole = await ledger.turn('read', async () => {
      await ledger.refresh();
      const view = ledger.view(kind);
      const { unread } = view.summaries ?? (await ledger.openIndex(kind));
      await ledger.absorb(kind, [...unread].slice(0, TURN_RECORDS), false);
      return unread.size === 0;
    });
    if (!whole.success) return whole;
    if (whole.data) return ok(undefined);
  }
}

/**
 * Writes the index again if it has fallen behind. Afterwards every record of the kind has been read
 * since it was last written, or is in the index, so the unreadable ones are known.
 */
export async function tidySummaries(ledger: Ledger, kind: RecordKind): Promise<Result<void>> {
  const behind = () => {
    const { indexed, ids, changed, unreadable } = ledger.view(kind);
    return (indexed ? changed.size - unreadable.size : ids.size) > MOST_CHANGED;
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
  await ledger.turn('save', () => ledger.writeIndex(kind));
  return loaded;
}
