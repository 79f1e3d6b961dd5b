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

/** Whether to keep the content of a record that is being deleted. */
export function isSpared(ledger: Ledger, kind: RecordKind, data: Fields): boolean {
  if (kind === 'plan') return data.status === 'reported';
  if (kind !== 'loadSheet') return kind === 'aircraft';
  // A sheet whose aircraft stays was deleted for its own sake.
  const { ids, deleted, conflicts } = ledger.view('aircraft');
  const configId = String(data.configId);
  return !ids.has(configId) || deleted.has(configId) || conflicts.has(configId);
}

function readSpare(text: string | null) {
  try {
    return spareSchema.parse(JSON.parse(text!));
  } catch {
    return undefined;
  }
}

async function sparesOf(ledger: Ledger, kind: RecordKind) {
  const { storage, keys } = ledger;
  const ids = [...ledger.view(kind).spares];
  const texts = await storage.getMany(ids.map((id) => keys.of(kind, 'spare', id)));
  return new Map(ids.map((id, index) => [id, readSpare(texts[index]!)]));
}

async function revive(ledger: Ledger, kind: RecordKind, belongs: (data: Fields) => boolean) {
  const spares = await sparesOf(ledger, kind);
  const ids = [...spares].flatMap(([id, spare]) => (spare && belongs(spare.data) ? id : []));
  await ledger.update(kind, ids, 'pilot', (entry, id) =>
    entry?.data || entry?.pending?.rivals.length
      ? entry
      : edited(entry, spares.get(id)!.data, [], ledger.newId),
  );
}

/** Brings back what was deleted along with a record that the pilot keeps. */
export async function reviveCompanions(ledger: Ledger, kind: RecordKind, kept: Fields) {
  if (kind === 'report') return revive(ledger, 'plan', ({ id }) => id === kept.planId);
  if (kind !== 'aircraft' && kind !== 'loadSheet') return;
  const owner = kind === 'aircraft' ? kept.id : kept.configId;
  if (kind === 'loadSheet') await revive(ledger, 'aircraft', ({ id }) => id === owner);
  await revive(ledger, 'loadSheet', ({ configId }) => configId === owner);
}

export async function dropOldSpares(ledger: Ledger): Promise<void> {
  await ledger.refresh();
  if (ledger.views.some(({ outbox }) => outbox.size > 0)) return;
  for (const kind of SPARED_KINDS) {
    const old = [...(await sparesOf(ledger, kind))].filter(
      ([, spare]) => ledger.now() - (spare?.at ?? 0) > SPARE_MS,
    );
    if (old.length === 0) continue;
    await ledger.storage.removeMany(old.map(([id]) => ledger.keys.of(kind, 'spare', id)));
  }
}
