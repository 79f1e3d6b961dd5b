import {
  fail,
  FROM_NEWER_APP,
  ok,
  readRecord,
  recordKinds,
  type RecordKind,
  type Result,
} from '@turboprop/domain';
import { isSpared } from './companions.ts';
import { readEntry, type Entry } from './entry.ts';
import { keysOf, type Area, type Keys } from './keys.ts';
import { createQueue, type KeyValueStorage } from './storage.ts';
import { SummaryList } from './summary-list.ts';
import { KindView } from './view.ts';

/** Reading in parts keeps each call to the device small, and lets the screen draw between them. */
const READ_BATCH = 500;

/** Whether the entry is of a deletion that the server has. */
const isGone = (entry: Entry) => entry.data === null && !entry.pending;

type Rewrite = (entry: Entry | undefined, id: string) => Entry | undefined;

function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A browser may give this one no message.
  return error.name === 'QuotaExceededError' ? 'Its storage is full' : error.message;
}

/** One account's entries in storage, and the views of them in memory. */
export class Ledger {
  readonly views = recordKinds.map((kind) => new KindView(kind));
  readonly keys: Keys;
  private readonly queue = createQueue();
  private wiped = false;

  constructor(
    readonly storage: KeyValueStorage,
    userId: string,
    readonly newId: () => string,
    readonly now: () => number,
  ) {
    this.keys = keysOf(userId);
  }

  view(kind: RecordKind): KindView {
    return this.views[recordKinds.indexOf(kind)]!;
  }

  /** Runs `task` alone. Every other method that touches storage must be called inside one. */
  async turn<T>(verb: 'read' | 'save', task: () => Promise<T>): Promise<Result<T>> {
    const guarded = () => (this.wiped ? Promise.reject(new Error('Signed out')) : task());
    try {
      return ok(await this.queue(() => this.storage.exclusive?.(guarded) ?? guarded()));
    } catch (error) {
      const message = `Could not ${verb} on this device: ${causeOf(error)}`;
      return fail({ kind: 'storage', message });
    }
  }

  /** Brings the views in line with storage. It costs one read when nothing else has written. */
  async refresh(): Promise<void> {
    const stamps = await this.storage.getMany(
      recordKinds.map((kind) => this.keys.of(kind, 'stamp')),
    );
    let keys: readonly string[] | undefined;
    for (const [index, view] of this.views.entries()) {
      if (view.stamp === stamps[index]) continue;
      keys ??= await this.storage.keys();
      const own = this.keys.ofKind(keys, view.kind);
      const idsIn = (area: Area) => this.keys.idsIn(own, view.kind, area);
      view.ids = new Set(idsIn('record'));
      view.changed = new Set(idsIn('changed'));
      view.spares = new Set(idsIn('spare'));
      view.indexed = own.includes(this.keys.index(view.kind));
      const unsummarised = view.summaries ? (await this.openIndex(view.kind)).unread : [];
      const known = [...view.records.keys(), ...view.outbox, ...(view.loaded ? view.ids : [])];
      await this.absorb(
        view.kind,
        [...new Set([...known, ...unsummarised, ...idsIn('outbox')])],
        false,
      );
      await this.absorbKept(view.kind, idsIn('kept'));
      view.stamp = stamps[index];
    }
  }

  /** Reads entries into the kind's view. */
  async absorb(kind: RecordKind, ids: string[], wanted: boolean): Promise<void> {
    const view = this.view(kind);
    for (let start = 0; start < ids.length; start += READ_BATCH) {
      const batch = ids.slice(start, start + READ_BATCH);
      const keys = batch.map((id) => this.keys.of(kind, 'record', id));
      const texts = await this.storage.getMany(keys);
      batch.forEach((id, index) => {
        const [key, text] = [keys[index]!, texts[index]];
        const entry = text == null ? undefined : readEntry(text);
        view.put(id, key, entry?.success ? entry.data : undefined, wanted);
        if (entry && !entry.success) {
          view.unreadable.set(key, { kind, key, text: text!, reason: entry.error.message });
        }
      });
    }
  }

  /** Reads those of the records that are not in memory yet, and keeps them there. */
  async hold(kind: RecordKind, ids: string[]): Promise<void> {
    const { records } = this.view(kind);
    const unseen = ids.filter((id) => !records.has(id));
    await this.absorb(kind, unseen, true);
  }

  async openIndex(kind: RecordKind): Promise<SummaryList> {
    const view = this.view(kind);
    const [text] = await this.storage.getMany([this.keys.index(kind)]);
    try {
      view.summaries = new SummaryList(JSON.parse(text ?? '[]'), view.ids, view.changed);
    } catch {
      // The records are the truth, and a damaged index is made again from them.
      view.summaries = new SummaryList([], view.ids, view.changed);
      view.indexed = false;
    }
    return view.summaries;
  }

  /** The stored entries, with the length of each one's text. Unreadable ones are left out. */
  async entries(
    kind: RecordKind,
    ids: string[],
    area: 'record' | 'gone' = 'record',
  ): Promise<{ id: string; entry: Entry; chars: number }[]> {
    const texts = await this.storage.getMany(ids.map((id) => this.keys.of(kind, area, id)));
    return texts.flatMap((text, index) => {
      if (text === null) return [];
      const entry = readEntry(text);
      return entry.success ? [{ id: ids[index]!, entry: entry.data, chars: text.length }] : [];
    });
  }

  /**
   * Replaces each stored entry with what `rewrite` makes of it. The writes are ordered so that a
   * crash between any two leaves at worst an outbox mark with nothing to send.
   */
  async update(
    kind: RecordKind,
    ids: string[],
    by: 'pilot' | 'server',
    rewrite: Rewrite,
  ): Promise<void> {
    const stampKey = this.keys.of(kind, 'stamp');
    const keys = ids.map((id) => this.keys.of(kind, 'record', id));
    const goneKeys = ids.map((id) => this.keys.of(kind, 'gone', id));
    const [oldStamp, ...texts] = await this.storage.getMany([stampKey, ...keys, ...goneKeys]);
    const stamp = this.newId();
    const marks: [string, string][] = [[stampKey, stamp]];
    const writes: [string, string][] = [];
    const removals: string[] = [];
    const kept: string[] = [];
    const written: string[] = [];

    const entries = ids.map((id, index) => {
      const [key, goneKey] = [keys[index]!, goneKeys[index]!];
      const goneText = texts[ids.length + index];
      const text = texts[index] ?? goneText;
      const read = text == null ? undefined : readEntry(text);
      if (by === 'pilot' && read?.success === false && read.error.message === FROM_NEWER_APP) {
        throw new Error(FROM_NEWER_APP);
      }
      const before = read?.success ? read.data : undefined;
      const after = rewrite(before, id);
      if (after === before) return after;
      // The server may replace what it sent itself. Nothing else unreadable is overwritten.
      if (text != null && (!before || (by === 'pilot' && !readRecord(kind, before.data).success))) {
        kept.push(this.newId());
        marks.push([this.keys.of(kind, 'kept', kept.at(-1)), text]);
      }
      marks.push([this.keys.of(kind, 'changed', id), '1']);
      written.push(id);
      if (before?.data && !after?.data && isSpared(this, kind, before.data)) {
        const spare = { at: this.now(), data: before.data };
        marks.push([this.keys.of(kind, 'spare', id), JSON.stringify(spare)]);
        this.view(kind).spares.add(id);
      }
      if (before?.data === null && after?.data) {
        removals.push(this.keys.of(kind, 'spare', id));
        this.view(kind).spares.delete(id);
      }
      const live = after && !isGone(after);
      if (after) writes.push([live ? key : goneKey, JSON.stringify(after)]);
      if (!live) removals.push(key);
      else if (goneText != null) removals.push(goneKey);
      if (after?.pending) marks.push([this.keys.of(kind, 'outbox', id), '1']);
      else if (before?.pending) removals.push(this.keys.of(kind, 'outbox', id));
      return after;
    });

    const view = this.view(kind);
    if (writes.length + removals.length === 0) {
      if (view.stamp !== oldStamp) await this.absorb(kind, ids, by === 'pilot');
      return;
    }
    await this.storage.setMany([...marks, ...writes]);
    if (removals.length > 0) await this.storage.removeMany(removals);
    if (view.stamp === oldStamp) view.stamp = stamp;
    for (const id of written) view.changed.add(id);
    entries.forEach((entry, index) =>
      view.put(
        ids[index]!,
        keys[index]!,
        entry && isGone(entry) ? undefined : entry,
        by === 'pilot',
      ),
    );
    if (kept.length > 0) await this.absorbKept(kind, kept);
  }

  async cursor(kind: RecordKind): Promise<number> {
    const [text] = await this.storage.getMany([this.keys.of(kind, 'cursor')]);
    return Number(text) || 0;
  }

  setCursor(kind: RecordKind, revision: number): Promise<void> {
    return this.storage.setMany([[this.keys.of(kind, 'cursor'), String(revision)]]);
  }

  /** The newest revision that this device holds. The first release stored only its cursors. */
  async seen(): Promise<number> {
    const [text] = await this.storage.getMany([this.keys.seen]);
    if (text != null) return Number(text) || 0;
    return Math.max(...(await Promise.all(recordKinds.map((kind) => this.cursor(kind)))));
  }

  setSeen(revision: number): Promise<void> {
    return this.storage.setMany([[this.keys.seen, String(revision)]]);
  }

  /** Notes revisions before any entry that holds one is stored. */
  async see(revisions: number[]): Promise<void> {
    const newest = Math.max(0, ...revisions);
    if (newest > (await this.seen())) await this.setSeen(newest);
  }

  /** Drops unreadable text. The next sync fetches the kind afresh, in case the server has a copy. */
  async discard(kind: RecordKind, key: string): Promise<void> {
    await this.storage.setMany([[this.keys.of(kind, 'stamp'), this.newId()]]);
    await this.storage.removeMany([this.keys.of(kind, 'cursor'), key]);
    this.view(kind).unreadable.delete(key);
    await this.refresh();
  }

  async wipe(): Promise<void> {
    const keys = await this.storage.keys();
    await this.storage.removeMany(keys.filter((key) => key.startsWith(this.keys.prefix)));
    this.wiped = true;
    recordKinds.forEach((kind, index) => (this.views[index] = new KindView(kind)));
  }

  private async absorbKept(kind: RecordKind, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const keys = ids.map((id) => this.keys.of(kind, 'kept', id));
    const texts = await this.storage.getMany(keys);
    const reason = 'It could not be read, and a newer version has taken its place';
    keys.forEach((key, index) =>
      this.view(kind).unreadable.set(key, { kind, key, text: texts[index] ?? '', reason }),
    );
  }
}
