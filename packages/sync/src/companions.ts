// Some records are deleted together: an aircraft with its load sheets, and a report with its plan.
// When a conflict over one of them ends in keeping it, the others come back too.
import { z } from 'zod';
import { readRecord, remoteRecordSchema, type RecordKind } from '@turboprop/domain';
import type { Fields } from './entry.ts';
import type { Ledger } from './ledger.ts';
import { applyChoice, edited } from './reconcile.ts';

const SPARED_KINDS = ['aircraft', 'loadSheet', 'plan'] as const;
/** A conflict that is still open keeps spares for longer. */
const SPARE_MS = 30 * 86_400_000;

const spareSchema = z.object({ at: z.number(), data: remoteRecordSchema.shape.data.unwrap() });

/** Whether the aircraft is here, and no device is known to have deleted it. */
function hasAircraft(ledger: Ledger, id: string): boolean {
  const { ids, deleted, conflicts } = ledger.view('aircraft');
  return ids.has(id) && !deleted.has(id) && conflicts.get(id)?.theirs !== null;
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

/** The server takes content that it already has as no edit. Every device makes the same change. */
const renewed = (sheet: Fields): Fields => ({
  ...sheet,
  updatedAt: new Date(Date.parse(String(sheet.updatedAt)) + 1).toISOString(),
});

/**
 * Saves the records again, from their spares if they are deleted. One that is still here is saved
 * too, so that a deletion which is still on its way, from any device, meets an edit.
 */
async function revive(ledger: Ledger, kind: RecordKind, ids: string[]): Promise<void> {
  const spares = await sparesOf(ledger, kind, ids);
  await ledger.update(kind, ids, 'pilot', (entry, id) => {
    const rival = entry?.pending?.rivals[0];
    if (entry?.pending && entry.data) return entry;
    if (rival) return rival.data ? applyChoice(entry, rival.data, ledger.newId) : entry;
    const data = entry?.data ?? spares.get(id)?.data;
    if (!data) return entry;
    const renews = kind === 'loadSheet' && readRecord(kind, data).success;
    return edited(entry, renews ? renewed(data) : data, [], ledger.newId);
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

/** The load sheets that were deleted here with their aircraft, and still wait for the server. */
export function leavingSheets(ledger: Ledger): string[] {
  const { deleted, spares } = ledger.view('loadSheet');
  return [...deleted].filter((id) => spares.has(id));
}

/** Takes back the deletion of those of the sheets whose aircraft another device has kept. */
export async function recallSheets(ledger: Ledger, ids: string[]): Promise<void> {
  const kept = [...(await sparesOf(ledger, 'loadSheet', ids))].flatMap(([id, spare]) =>
    spare && hasAircraft(ledger, String(spare.data.configId)) ? id : [],
  );
  await revive(ledger, 'loadSheet', kept);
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
