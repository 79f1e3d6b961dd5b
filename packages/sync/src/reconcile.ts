import {
  FROM_NEWER_APP,
  isNewerRecord,
  MAX_PAST_REVISIONS,
  readRecord,
  upgradeRecord,
  type RecordContent,
  type RecordKind,
  type RemoteRecord,
} from '@turboprop/domain';
import { isFields, sameContent, type Entry, type Rival } from './entry.ts';
import { baseAfterLoss, mergeSettings, noteChanges } from './settings-merge.ts';

/** Whether `stored` has a field, at any depth, that its schema left out of `read`. */
const hasUnknownFields = (stored: unknown, read: unknown): boolean =>
  isFields(stored) &&
  isFields(read) &&
  Object.keys(stored).some((name) => !(name in read) || hasUnknownFields(stored[name], read[name]));

/** Where an entry stands once it has moved on to `revision`. */
function movedTo(entry: Entry | undefined, revision: number): Pick<Entry, 'revision' | 'past'> {
  if (!entry?.revision || entry.revision === revision) return { revision, past: entry?.past };
  return { revision, past: [...(entry.past ?? []), entry.revision].slice(1 - MAX_PAST_REVISIONS) };
}

/** The entry of a version that the server has. */
const settled = (entry: Entry | undefined, revision: number, data: RecordContent): Entry => ({
  version: 1,
  ...movedTo(entry, revision),
  data,
});

/** A report is frozen, so two versions of one that differ only in their link need no decision. */
function onlyLinkDiffers(kind: RecordKind, a: RecordContent, b: RecordContent): boolean {
  if (kind !== 'report' || !a || !b) return false;
  const [first, second] = [a, b].map((version) =>
    readRecord(kind, { ...version, shared: undefined, shareToken: undefined }),
  );
  return first!.success && sameContent(first, second);
}

/** The entry after one more edit. */
export function edited(
  entry: Entry | undefined,
  data: RecordContent,
  rivals: Rival[],
  newId: () => string,
): Entry {
  const { id, count } = entry?.pending?.edit ?? { id: newId(), count: 0 };
  const { base, lost } = entry?.pending ?? {};
  return {
    version: 1,
    revision: entry?.revision ?? 0,
    past: entry?.past,
    changedAt: entry?.changedAt,
    data,
    pending: {
      edit: { id, count: count + 1 },
      rivals,
      base,
      lost: lost && { ...lost, unedited: false },
    },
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
  const conflicts = overtaken && !onlyLinkDiffers(kind, stored, data);
  const next = edited(entry, data, conflicts ? [...rivals, rival] : rivals, newId);
  const wasShared = stored?.shared || entry?.pending?.revokes;
  if (kind === 'report' && wasShared && !data?.shared) next.pending!.revokes = true;
  return next;
}

/** Applies a version that the server holds. An unsynced edit is never overwritten. */
export function applyRemote(
  kind: RecordKind,
  entry: Entry | undefined,
  remote: RemoteRecord,
): Entry {
  const next = withRemote(kind, entry, remote);
  return kind === 'settings' ? { ...next, changedAt: noteChanges(entry, remote) } : next;
}

function withRemote(
  kind: RecordKind,
  entry: Entry | undefined,
  { revision, edit, data, replaces }: RemoteRecord,
): Entry {
  if (!entry?.pending) return settled(entry, revision, data);
  const { lost, ...pending } = entry.pending;
  const agreed = sameContent(entry.data, data);
  const rivals = pending.rivals.filter(
    (rival) => rival.source !== 'account' && !(lost && sameContent(rival.data, data)),
  );
  // Another device has sent back a later version than the one that this one holds.
  const outdated = lost?.unedited && replaces?.includes(entry.revision);
  if ((agreed || outdated) && rivals.length === 0) return settled(entry, revision, data);

  const rebased = { ...entry, ...movedTo(entry, revision) };
  const ownEarlierEdit = edit.id === pending.edit.id && edit.count < pending.edit.count;
  if (kind === 'settings') {
    const merged = ownEarlierEdit ? entry.data : mergeSettings(pending.base, entry.data, data);
    if (sameContent(merged, data)) return settled(entry, revision, data);
    return { ...rebased, data: merged, pending: { ...pending, base: data } };
  }
  if (onlyLinkDiffers(kind, entry.data, data)) {
    // The server has judged a lost version's link already. Of any other, it is still to hear.
    if (lost?.unedited) return settled(entry, revision, data);
  } else if (!agreed && !ownEarlierEdit) {
    rivals.push({ source: 'account', data });
  }
  return { ...rebased, pending: { ...pending, rivals } };
}

/**
 * Makes an entry wait to be sent again, since the server has lost its revision. `after` is the
 * newest revision that both still know.
 */
export function applyLoss(entry: Entry, after: number, newId: () => string): Entry {
  const pending = entry.pending ?? { edit: { id: newId(), count: 1 }, rivals: [] };
  // What the server had is now known only to devices, so its next version must not replace it.
  const rivals = pending.rivals.map(({ data }): Rival => ({ source: 'device', data }));
  const lost = {
    after: Math.min(after, pending.lost?.after ?? after),
    unedited: pending.lost?.unedited ?? !entry.pending,
  };
  return {
    ...entry,
    pending: { ...pending, base: baseAfterLoss(entry, lost.after), rivals, lost },
  };
}

/** Takes in an entry from an earlier account of the same pilot, beside this account's `own`. */
export function applyAdoption(
  kind: RecordKind,
  own: Entry | undefined,
  earlier: Entry,
  newId: () => string,
): Entry {
  const adopted = applyLoss(earlier, 0, newId);
  if (!own) return adopted;
  const { rivals } = adopted.pending!;
  if (sameContent(own.data, earlier.data) && rivals.length === 0) return own;
  if (kind === 'settings') {
    return edited(own, mergeSettings(undefined, own.data, earlier.data), [], newId);
  }
  // The server has `own`, and answers with it unless the adopted one is known to be later.
  if (!own.pending && earlier.revision > 0) return adopted;
  const others = [earlier, ...rivals].map(({ data }): Rival => ({ source: 'device', data }));
  return edited(own, own.data, [...(own.pending?.rivals ?? []), ...others], newId);
}

/** Settles an entry's first rival, keeping `data`. */
export function applyChoice(entry: Entry, data: RecordContent, newId: () => string): Entry {
  const [rival, ...rest] = entry.pending!.rivals;
  const serverHasIt = rival!.source === 'account' && sameContent(rival!.data, data);
  if (serverHasIt && rest.length === 0) return settled(entry, entry.revision, data);
  return edited(entry, data, rest, newId);
}
