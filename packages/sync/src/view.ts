import {
  readRecord,
  summarise,
  type RecordContent,
  type RecordKind,
  type RecordOf,
} from '@turboprop/domain';
import { sameContent, type Entry, type Rival } from './entry.ts';
import type { SummaryList } from './summary-list.ts';

/** Two versions of one record. `null` is a deletion. */
export interface Conflict<K extends RecordKind = RecordKind> {
  kind: K;
  id: string;
  mine: RecordOf<K> | null;
  /** `undefined` when this version of the app cannot read it. */
  theirs: RecordOf<K> | null | undefined;
  /** Whether `theirs` is the server's version or was saved on this device meanwhile. */
  source: Rival['source'];
}

/** A record that the server would not take. It stays here, and is offered again on each sync. */
export interface RefusedRecord {
  kind: RecordKind;
  id: string;
  message: string;
}

/** Stored text that is no longer a record. It is kept until the pilot discards it. */
export interface UnreadableRecord {
  kind: RecordKind;
  key: string;
  text: string;
  reason: string;
}

export interface SyncStatus {
  /** Edits that only this device has, conflicts and refused ones included. */
  unsynced: number;
  /** Reports among them that are deleted or no longer shared, whose links may still be public. */
  revoking: string[];
  conflicts: Conflict[];
  refused: RefusedRecord[];
  /** Among the records read so far. */
  unreadable: UnreadableRecord[];
}

/** What is known in memory about one kind of record. */
export class KindView {
  /** Every id in storage, once the keys have been listed. */
  ids = new Set<string>();
  /** The records read so far. `null` is known to be absent. */
  readonly records = new Map<string, RecordOf<RecordKind> | null>();
  /** The latest edit of each record that is still on its way to storage. */
  readonly saving = new Map<string, RecordContent>();
  readonly outbox = new Set<string>();
  /** Ids whose entry holds an unsynced deletion. */
  readonly deleted = new Set<string>();
  /** Ids whose entry holds an unsynced end to a report's link. */
  readonly revoking = new Set<string>();
  readonly conflicts = new Map<string, Conflict>();
  readonly refused = new Map<string, RefusedRecord>();
  readonly unreadable = new Map<string, UnreadableRecord>();
  /** Ids that the stored index of summaries does not speak for. */
  changed = new Set<string>();
  /** Ids of the deleted records whose content is still kept. */
  spares = new Set<string>();
  /** Whether storage holds such an index. */
  indexed = false;
  /** Undefined until a list has asked for them. */
  summaries: SummaryList | undefined;
  loaded = false;
  /** The storage's stamp for this kind when the view last matched it. */
  stamp: string | null | undefined;
  private listed: RecordOf<RecordKind>[] | undefined;

  constructor(readonly kind: RecordKind) {}

  list(): RecordOf<RecordKind>[] {
    this.listed ??= this.loaded ? [...this.records.values()].filter((item) => item !== null) : [];
    return this.listed;
  }

  /** The versions of a record that an edit made now can be taken to build on, newest last. */
  versionsKnown(id: string, basedOn?: RecordContent): RecordContent[] {
    const shown =
      basedOn ?? this.records.get(id) ?? (this.loaded || this.records.has(id) ? null : undefined);
    // Settings are changed a field at a time, from what is on show, and merged with the rest.
    const saving = this.kind === 'settings' ? undefined : this.saving.get(id);
    return [shown, saving].filter((version) => version !== undefined);
  }

  markLoaded(): void {
    this.loaded = true;
    this.listed = undefined;
  }

  /** Takes in what storage holds for `id`. The record is parsed only if someone has asked for it. */
  put(id: string, key: string, entry: Entry | undefined, wanted: boolean): void {
    const { kind } = this;
    const { ids, outbox, deleted, revoking, conflicts, refused } = this;
    for (const notes of [ids, outbox, deleted, revoking, conflicts, refused]) notes.delete(id);
    if (entry) this.ids.add(id);
    if (entry?.data === null) this.deleted.add(id);
    if (entry?.pending) this.outbox.add(id);
    if (entry?.pending?.revokes) revoking.add(id);
    const message = entry?.pending?.refusal;
    if (message !== undefined) this.refused.set(id, { kind, id, message });

    const rival = entry?.pending?.rivals[0];
    this.unreadable.delete(key);
    const held = wanted || rival || message !== undefined || this.loaded || this.records.has(id);
    if (!held && !this.summaries) return;
    const record = readRecord(kind, entry?.data ?? null);
    const readable = record.success ? record.data : null;
    if (held) this.setRecord(id, readable);
    this.summaries?.put(id, readable ? summarise(kind, readable) : undefined);
    if (!record.success) {
      const text = JSON.stringify(entry);
      this.unreadable.set(key, { kind, key, text, reason: record.error.message });
    } else if (rival) {
      const other = readRecord(kind, rival.data);
      const theirs = other.success ? other.data : undefined;
      this.conflicts.set(id, { kind, id, mine: record.data, theirs, source: rival.source });
    }
  }

  private setRecord(id: string, record: RecordOf<RecordKind> | null): void {
    const known = this.records.get(id);
    if (known !== undefined && sameContent(known, record)) return;
    this.records.set(id, record);
    if (this.loaded) this.listed = undefined;
  }
}

export function statusOf(views: KindView[]): SyncStatus {
  return {
    unsynced: views.reduce((sum, view) => sum + view.outbox.size, 0),
    revoking: views.flatMap((view) => [...view.revoking]),
    conflicts: views.flatMap((view) => [...view.conflicts.values()]),
    refused: views.flatMap((view) => [...view.refused.values()]),
    unreadable: views.flatMap((view) => [...view.unreadable.values()]),
  };
}
