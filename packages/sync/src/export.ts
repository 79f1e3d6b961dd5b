import { ok, recordKinds, type Result } from '@turboprop/domain';
import type { Ledger } from './ledger.ts';
import { inParts } from './storage.ts';
import { statusOf } from './view.ts';

/** Years of reports are more than one string can hold, so only this many are in memory at once. */
const PART_RECORDS = 20;

/**
 * Writes one JSON text, in parts: every record as it is stored, by its kind, with both versions of
 * a conflict and the text of any unreadable one.
 */
export async function exportAll(
  ledger: Ledger,
  write: (part: string) => void,
): Promise<Result<void>> {
  const fresh = await ledger.turn('read', () => ledger.refresh());
  if (!fresh.success) return fresh;
  write('{"format":"turboprop-records","version":1,"records":{');
  for (const [index, kind] of recordKinds.entries()) {
    write(`${index > 0 ? ',' : ''}"${kind}":[`);
    let comma = '';
    for (const ids of inParts([...ledger.view(kind).ids], PART_RECORDS)) {
      const read = await ledger.turn('read', async () => {
        const entries = await ledger.entries(kind, ids);
        if (entries.length < ids.length) await ledger.absorb(kind, ids, false);
        return entries.flatMap(({ entry }) => (entry.data ? JSON.stringify(entry.data) : []));
      });
      if (!read.success) return read;
      if (read.data.length === 0) continue;
      write(comma + read.data.join(','));
      comma = ',';
    }
    write(']');
  }
  const { conflicts, unreadable } = statusOf(ledger.views);
  write(`},"conflicts":${JSON.stringify(conflicts)},"unreadable":${JSON.stringify(unreadable)}}`);
  return ok(undefined);
}
