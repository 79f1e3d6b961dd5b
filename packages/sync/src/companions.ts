// Some records are deleted together: an aircraft with its load sheets, and a report with its plan.
// When a conflict over one of them ends in keeping it, the others come back too.
import { z } from 'zod';
import { remoteRecordSchema, type RecordContent, type RecordKind } from '@turboprop/domain';
import type { Ledger } from './ledger.ts';
import { edited } from './reconcile.ts';

type Fields = NonNullable<RecordContent>;

const SPARED_KINDS = ['aircraft', 'loadSheet', 'plan'] as const;
/** A conflict that is still open keeps spares for longer. */
const SPARE_MS = 30 * 86_400_000;

const spareSchema = z.object({ at: z.number(), data: remoteRecordSchema.shape.data.unwrap() });

/** Whether the aircraft is here, and in no doubt. */
function hasAircraft(ledger: Ledger, id: string): boolean {
  const { ids, deleted, conflicts } = ledger.view('aircraft');
  return ids.has(id) && !deleted.has(id) && !conflicts.has(id);
}

/** Whether to keep the content of a record that is being deleted. */
export function isSpared(ledger: Ledger, kind: RecordKind, data: Fields): boolean {
  if (kind === 'plan') return data.status === 'reported';
  if (kind !== 'loadSheet') return kind === 'aircraft';
  // A sheet whose aircraft stays was deleted for its own sake.
  return !hasAircraft(ledger, String(data.configId));
}

function readSpare(text: string | null) {
  try {
    return spareSchema.parse(JSON.parse(text!));
  } catch {
    return undefined;
  }
}

async function sparesOf({ storage, keys }: Ledger, kind: RecordKind, ids: string[]) {
  const texts = await storage.getMany(ids.map((id) => keys.of(kind, 'spare', id)));
  return new Map(ids.map((id, index) => [id, readSpare(texts[index]!)]));
}

/**
 * Saves the records again, from their spares if they are deleted. One that is still here is saved
 * too, so that a deletion on its way from the server meets an edit, and is asked about.
 */
async function revive(ledger: Ledger, kind: RecordKind, ids: string[]): Promise<void> {
  const spares = await sparesOf(ledger, kind, ids);
  await ledger.update(kind, ids, 'pilot', (entry, id) => {
    const data = entry?.data ?? spares.get(id)?.data;
    const waits = entry?.pending && (entry.data || entry.pending.rivals.length > 0);
    return !data || waits ? entry : edited(entry, data, [], ledger.newId);
  });
}

async function sheetIdsOf(ledger: Ledger, configId: string): Promise<string[]> {
  const { ids, spares } = ledger.view('loadSheet');
  const live = await ledger.entries('loadSheet', [...ids]);
  const spared = await sparesOf(ledger, 'loadSheet', [...spares]);
  const sheets = [...live.map(({ entry }) => entry), ...spared.values()].map((held) => held?.data);
  return [
    ...new Set(sheets.flatMap((sheet) => (sheet?.configId === configId ? String(sheet.id) : []))),
  ];
}

/** Brings back what was deleted along with a record that the pilot keeps. */
export async function reviveCompanions(ledger: Ledger, kind: RecordKind, kept: Fields) {
  if (kind === 'report') return revive(ledger, 'plan', [String(kept.planId)]);
  if (kind !== 'aircraft' && kind !== 'loadSheet') return;
  const configId = String(kind === 'aircraft' ? kept.id : kept.configId);
  if (kind === 'loadSheet') {
    if (hasAircraft(ledger, configId)) return;
    await revive(ledger, 'aircraft', [configId]);
  }
  await revive(ledger, 'loadSheet', await sheetIdsOf(ledger, configId));
}

export async function dropOldSpares(ledger: Ledger): Promise<void> {
  await ledger.refresh();
  if (ledger.views.some(({ outbox }) => outbox.size > 0)) return;
  for (const kind of SPARED_KINDS) {
    const old = [...(await sparesOf(ledger, kind, [...ledger.view(kind).spares]))].filter(
      ([, spare]) => ledger.now() - (spare?.at ?? 0) > SPARE_MS,
    );
    if (old.length === 0) continue;
    await ledger.storage.removeMany(old.map(([id]) => ledger.keys.of(kind, 'spare', id)));
  }
}
