import {
  fail,
  FROM_NEWER_APP,
  ok,
  readRecord,
  recordKinds,
  SUMMARY_VERSION,
  type RecordKind,
  type Result,
} from '@turboprop/domain';
import { readEntry, type Entry } from './entry.ts';
import { createQueue, type KeyValueStorage } from './storage.ts';
import { SummaryList } from './summary-list.ts';
import { KindView } from './view.ts';

/** Reading in parts keeps each call to the device small, and lets the screen draw between them. */
const READ_BATCH = 500;

/**
 * The keys of one kind: `record` holds each entry, and `outbox` marks the unsynced ones. `kept`
 * holds unreadable text that was about to be overwritten. `cursor` is the last revision fetched.
 * `stamp` changes with every write, which tells one browser tab that another has been there.
 * `index` holds the summaries, and `changed` marks the records written since, and unreadable ones.
 */
type Area = 'record' | 'outbox' | 'kept' | 'cursor' | 'stamp' | 'index' | 'changed';

const INDEX = `v${SUMMARY_VERSION}`;

type Rewrite = (entry: Entry | undefined, id: string) => Entry | undefined;

function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A browser may give this one no message.
  return error.name === 'QuotaExceededError' ? 'Its storage is full' : error.message;
}

/** One account's entries in storage, and the views of them in memory. */
export class Ledger {
  readonly views = recordKinds.map((kind) => new KindView(kind));
  private readonly prefix: string;
  private readonly queue = createQueue();
  private wiped = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    readonly newId: () => string,
  ) {
    this.prefix = `records/${userId}/`;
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
    const stamps = await this.storage.getMany(recordKinds.map((kind) => this.key(kind, 'stamp')));
    let keys: readonly string[] | undefined;
    for (const [index, view] of this.views.entries()) {
      if (view.stamp === stamps[index]) continue;
      const all = (keys ??= await this.storage.keys());
      const idsIn = (area: Area) => {
        const start = this.key(view.kind, area);
        return all.filter((key) => key.startsWith(start)).map((key) => key.slice(start.length));
      };
      view.ids = new Set(idsIn('record'));
      view.changed = new Set(idsIn('changed'));
      view.indexed = all.includes(this.key(view.kind, 'index', INDEX));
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
      const keys = batch.map((id) => this.key(kind, 'record', id));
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
    const [text] = await this.storage.getMany([this.key(kind, 'index', INDEX)]);
    try {
      view.summaries = new SummaryList(JSON.parse(text ?? '[]'), view.ids, view.changed);
    } catch {
      // The records are the truth, and a damaged index is made again from them.
      view.summaries = new SummaryList([], view.ids, view.changed);
      view.indexed = false;
    }
    return view.summaries;
  }

  /** Stores summaries that are whole. The marks go last, so a crash costs only time. */
  async writeIndex(kind: RecordKind): Promise<void> {
    await this.refresh();
    const view = this.view(kind);
    const start = this.key(kind, 'record');
    const unreadable = [...view.unreadable.keys()].filter((key) => key.startsWith(start));
    const left = new Set(unreadable.map((key) => key.slice(start.length)));
    const mark = (id: string) => this.key(kind, 'changed', id);
    await this.storage.setMany([
      ...[...left].map((id): [string, string] => [mark(id), '1']),
      [this.key(kind, 'index', INDEX), JSON.stringify(view.summaries!.list())],
    ]);
    const earlier = Array.from({ length: SUMMARY_VERSION }, (_, n) =>
      this.key(kind, 'index', `v${n}`),
    );
    const spent = [...view.changed].filter((id) => !left.has(id)).map(mark);
    await this.storage.removeMany([...earlier, ...spent]);
    [view.changed, view.indexed] = [left, true];
  }

  /** The stored entries, with the length of each one's text. Unreadable ones are left out. */
  async entries(
    kind: RecordKind,
    ids: string[],
  ): Promise<{ id: string; entry: Entry; chars: number }[]> {
    const texts = await this.storage.getMany(ids.map((id) => this.key(kind, 'record', id)));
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
    const stampKey = this.key(kind, 'stamp');
    const keys = ids.map((id) => this.key(kind, 'record', id));
    const [oldStamp, ...texts] = await this.storage.getMany([stampKey, ...keys]);
    const stamp = this.newId();
    const marks: [string, string][] = [[stampKey, stamp]];
    const writes: [string, string][] = [];
    const removals: string[] = [];
    const kept: string[] = [];
    const written: string[] = [];

    const entries = ids.map((id, index) => {
      const [key, text] = [keys[index]!, texts[index]];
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
        marks.push([this.key(kind, 'kept', kept.at(-1)), text]);
      }
      marks.push([this.key(kind, 'changed', id), '1']);
      written.push(id);
      if (after) writes.push([key, JSON.stringify(after)]);
      else removals.push(key);
      if (after?.pending) marks.push([this.key(kind, 'outbox', id), '1']);
      else if (before?.pending) removals.push(this.key(kind, 'outbox', id));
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
    ids.forEach((id, index) => view.put(id, keys[index]!, entries[index], by === 'pilot'));
    if (kept.length > 0) await this.absorbKept(kind, kept);
  }

  async cursor(kind: RecordKind): Promise<number> {
    const [text] = await this.storage.getMany([this.key(kind, 'cursor')]);
    return Number(text) || 0;
  }

  setCursor(kind: RecordKind, revision: number): Promise<void> {
    return this.storage.setMany([[this.key(kind, 'cursor'), String(revision)]]);
  }

  /** Drops unreadable text. The next sync fetches the kind afresh, in case the server has a copy. */
  async discard(kind: RecordKind, key: string): Promise<void> {
    await this.storage.setMany([[this.key(kind, 'stamp'), this.newId()]]);
    await this.storage.removeMany([this.key(kind, 'cursor'), key]);
    this.view(kind).unreadable.delete(key);
    await this.refresh();
  }

  async wipe(): Promise<void> {
    const keys = await this.storage.keys();
    await this.storage.removeMany(keys.filter((key) => key.startsWith(this.prefix)));
    this.wiped = true;
    recordKinds.forEach((kind, index) => (this.views[index] = new KindView(kind)));
  }

  private key(kind: RecordKind, area: Area, id = ''): string {
    return `${this.prefix}${kind}/${area}/${id}`;
  }

  private async absorbKept(kind: RecordKind, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const keys = ids.map((id) => this.key(kind, 'kept', id));
    const texts = await this.storage.getMany(keys);
    const reason = 'It could not be read, and a newer version has taken its place';
    keys.forEach((key, index) =>
      this.view(kind).unreadable.set(key, { kind, key, text: texts[index] ?? '', reason }),
    );
  }
}
