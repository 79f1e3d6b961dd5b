import {
  DEFAULT_SETTINGS,
  FROM_NEWER_APP,
  isNewerRecord,
  readRecord,
  upgradeRecord,
  type RecordContent,
  type RecordKind,
  type RemoteRecord,
} from '@turboprop/domain';
import { sameContent, type Entry, type Rival } from './entry.ts';

type Fields = Record<string, unknown>;
const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Whether `stored` has a field, at any depth, that its schema left out of `read`. */
const hasUnknownFields = (stored: unknown, read: unknown): boolean =>
  isFields(stored) &&
  isFields(read) &&
  Object.keys(stored).some((name) => !(name in read) || hasUnknownFields(stored[name], read[name]));

/** Takes each field that `mine` changed since `base`, and the rest from `theirs`. */
function mergeFields(base: Fields, mine: Fields, theirs: Fields): Fields {
  const merged: Fields = {};
  for (const name of Object.keys({ ...theirs, ...mine })) {
    const [was, own, other] = [base[name], mine[name], theirs[name]];
    if (isFields(was) && isFields(own) && isFields(other) && !Array.isArray(other)) {
      merged[name] = mergeFields(was, own, other);
    } else {
      merged[name] = sameContent(own, was) ? other : own;
    }
  }
  return merged;
}

/** Every device has its own idea of the one settings record, so it is merged and never conflicts. */
const mergeSettings = (
  base: RecordContent | undefined,
  mine: RecordContent,
  theirs: RecordContent,
) => (mine && theirs ? mergeFields(base ?? DEFAULT_SETTINGS, mine, theirs) : (mine ?? theirs));

/** The entry of a record that the server has. A deleted one needs none. */
const settled = (revision: number, data: RecordContent): Entry | undefined =>
  data === null ? undefined : { version: 1, revision, data };

/** The entry after one more edit. */
export function edited(
  entry: Entry | undefined,
  data: RecordContent,
  rivals: Rival[],
  newId: () => string,
): Entry {
  const { id, count } = entry?.pending?.edit ?? { id: newId(), count: 0 };
  return {
    version: 1,
    revision: entry?.revision ?? 0,
    data,
    pending: { edit: { id, count: count + 1 }, rivals, base: entry?.pending?.base },
  };
}

/**
 * Applies the pilot's edit. `seen` holds the versions that the pilot knew of, newest last, or none
 * for a blind write. One that another tab or a sync has stored since is kept as a rival.
 * It throws rather than drop what a newer app has stored.
 */
export function applyEdit(
  kind: RecordKind,
  entry: Entry | undefined,
  data: RecordContent,
  seen: RecordContent[],
  newId: () => string,
): Entry | undefined {
  const stored = entry?.data ?? null;
  if (sameContent(stored, data)) return entry;
  if (stored && isNewerRecord(kind, stored)) throw new Error(FROM_NEWER_APP);
  const current = readRecord(kind, stored);
  const upgraded = stored && upgradeRecord(kind, stored);
  const extended =
    current.success && upgraded?.success && hasUnknownFields(upgraded.data, current.data);
  const overtaken =
    seen.length > 0 && current.success && !seen.some((known) => sameContent(current.data, known));
  const rivals = entry?.pending?.rivals ?? [];
  if (kind === 'settings') {
    const base = overtaken ? seen.at(-1) : extended ? current.data : undefined;
    const merged = base === undefined ? data : mergeSettings(base, data, stored);
    const next = edited(entry, merged, [], newId);
    if (!entry?.pending) next.pending!.base = stored;
    return next;
  }
  if (extended && data) throw new Error(FROM_NEWER_APP);
  const rival: Rival = { source: 'device', data: stored };
  return edited(entry, data, overtaken ? [...rivals, rival] : rivals, newId);
}

/** Applies a version that the server holds. An unsynced edit is never overwritten. */
export function applyRemote(
  kind: RecordKind,
  entry: Entry | undefined,
  { revision, edit, data }: RemoteRecord,
): Entry | undefined {
  if (!entry?.pending) return settled(revision, data);
  const { pending } = entry;
  const rivals = pending.rivals.filter(({ source }) => source !== 'account');
  const agreed = sameContent(entry.data, data);
  if (agreed && rivals.length === 0) return settled(revision, data);

  const ownEarlierEdit = edit.id === pending.edit.id && edit.count < pending.edit.count;
  if (kind === 'settings') {
    const merged = ownEarlierEdit ? entry.data : mergeSettings(pending.base, entry.data, data);
    if (sameContent(merged, data)) return settled(revision, data);
    return { ...entry, revision, data: merged, pending: { ...pending, base: data } };
  }
  if (!agreed && !ownEarlierEdit) rivals.push({ source: 'account', data });
  return { ...entry, revision, pending: { ...pending, rivals } };
}

/** Settles an entry's first rival, keeping `data`. */
export function applyChoice(
  entry: Entry,
  data: RecordContent,
  newId: () => string,
): Entry | undefined {
  const [rival, ...rest] = entry.pending!.rivals;
  const serverHasIt = rival!.source === 'account' && sameContent(rival!.data, data);
  if (serverHasIt && rest.length === 0) return settled(entry.revision, data);
  return edited(entry, data, rest, newId);
}
