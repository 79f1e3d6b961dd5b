import {
  invalid,
  MAX_RECORD_CHARS,
  ok,
  readRecord,
  recordKinds,
  type RecordContent,
  type RecordKind,
  type RecordOf,
  type Result,
  type SummaryOf,
} from '@turboprop/domain';
import { choose, type Choice } from './choices.ts';
import { dropOldSpares } from './companions.ts';
import { sameContent } from './entry.ts';
import { runExchange, type SyncOutcome, type SyncProgress } from './exchange.ts';
import { exportAll } from './export.ts';
import { Ledger } from './ledger.ts';
import { applyEdit } from './reconcile.ts';
import { adopt } from './recovery.ts';
import { createQueue, type KeyValueStorage } from './storage.ts';
import { loadSummaries, tidySummaries, type ReadProgress } from './summaries.ts';
import type { Transport } from './transport.ts';
import { statusOf, type Conflict, type SyncStatus, type UnreadableRecord } from './view.ts';

interface RecordStoreOptions {
  storage: KeyValueStorage;
  userId: string;
  /** Makes a random UUID. */
  newId: () => string;
  /** The time, which only says when what was deleted may be forgotten. Without it, it never is. */
  now?: () => number;
}

/** `edit` is a change made here, which leaves something to sync. */
export type ChangeCause = 'edit' | 'read' | 'sync';

/** One account's records on this device. Every write is stored here first, and synced later. */
export interface RecordStore {
  /** Reads a whole kind into memory, once. Lists use summaries, which cost far less. */
  load(kind: RecordKind): Promise<Result<void>>;
  isLoaded(kind: RecordKind): boolean;
  /** Empty until `load`. The same array until a record of the kind changes. */
  list<K extends RecordKind>(kind: K): readonly RecordOf<K>[];
  /** Reads a kind's summaries, once, without reading its records. */
  loadSummaries(
    kind: RecordKind,
    onProgress?: (progress: ReadProgress) => void,
  ): Promise<Result<void>>;
  /** In list order. Whole after `loadSummaries`, and the same array until one of them changes. */
  summaries<K extends RecordKind>(kind: K): readonly SummaryOf<K>[];
  /** Reads the records whose summary passes, in list order. */
  select<K extends RecordKind>(
    kind: K,
    passes: (summary: SummaryOf<K>) => boolean,
  ): Promise<Result<RecordOf<K>[]>>;
  /** Brings the stored summaries up to date, and finds the records that cannot be read. */
  tidy(): Promise<Result<void>>;
  /** A record that has been loaded, fetched or saved. */
  get<K extends RecordKind>(kind: K, id: string): RecordOf<K> | undefined;
  /** Reads one record and no other. From then on `get` follows its changes. */
  fetchOne<K extends RecordKind>(kind: K, id: string): Promise<Result<RecordOf<K> | undefined>>;
  /** Counts keys, without reading the records. */
  count(kind: RecordKind): Promise<Result<number>>;
  /**
   * A form passes the version that it opened as `basedOn`. If a sync or another tab has changed
   * the record since, both versions are kept as a conflict.
   */
  save<K extends RecordKind>(
    kind: K,
    record: RecordOf<K>,
    options?: { basedOn?: RecordOf<K> },
  ): Promise<Result<RecordOf<K>>>;
  /** Saves all, or none if one is invalid. */
  saveMany<K extends RecordKind>(
    kind: K,
    records: readonly RecordOf<K>[],
  ): Promise<Result<RecordOf<K>[]>>;
  remove(kind: RecordKind, id: string): Promise<Result<void>>;
  removeMany(kind: RecordKind, ids: readonly string[]): Promise<Result<void>>;
  subscribe(listener: (cause: ChangeCause) => void): () => void;
  /** The same object until it changes. Complete after the first `load`, `count` or `refresh`. */
  status(): SyncStatus;
  /** Takes in what other tabs have written. */
  refresh(): Promise<Result<void>>;
  sync(
    transport: Transport,
    onProgress?: (progress: SyncProgress) => void,
  ): Promise<Result<SyncOutcome>>;
  resolve(conflict: Conflict, choice: Choice): Promise<Result<void>>;
  discard(record: UnreadableRecord): Promise<Result<void>>;
  /** Gives `write` one JSON text of every record, a part at a time. It rejects if `write` throws. */
  exportAll(write: (part: string) => void): Promise<Result<void>>;
  /** Moves in the records that another account has on this device, to be synced as this one's. */
  adopt(userId: string): Promise<Result<void>>;
  /** Removes the account's records from this device. The store is of no more use. */
  wipe(): Promise<Result<void>>;
}

const NONE: never[] = [];

function checkAll<K extends RecordKind>(
  kind: K,
  records: readonly RecordOf<K>[],
): Result<RecordOf<K>[]> {
  const checked: RecordOf<K>[] = [];
  for (const record of records) {
    const result = readRecord(kind, record);
    if (!result.success) return result;
    if (JSON.stringify(result.data).length > MAX_RECORD_CHARS) {
      return invalid(`This is too large to save: the limit is ${MAX_RECORD_CHARS / 1e6} MB.`);
    }
    checked.push(result.data!);
  }
  return ok(checked);
}

/** Opens at once: nothing is read until it is asked for. */
export function openRecordStore(options: RecordStoreOptions): RecordStore {
  const { storage, newId, now = () => 0 } = options;
  const ledger = new Ledger(storage, options.userId, newId, now);
  const listeners = new Set<(cause: ChangeCause) => void>();
  const syncs = createQueue();
  let status = statusOf(ledger.views);
  let swept: Promise<unknown> | undefined;

  function announce(cause: ChangeCause): void {
    const latest = statusOf(ledger.views);
    if (!sameContent(latest, status)) status = latest;
    for (const listener of [...listeners]) listener(cause);
  }

  async function run<T>(cause: 'edit' | 'read', task: () => Promise<T>): Promise<Result<T>> {
    const result = await ledger.turn(cause === 'edit' ? 'save' : 'read', task);
    announce(cause);
    return result;
  }

  const get: RecordStore['get'] = <K extends RecordKind>(kind: K, id: string) =>
    (ledger.view(kind).records.get(id) ?? undefined) as RecordOf<K> | undefined;

  async function edit(
    kind: RecordKind,
    contents: Map<string, RecordContent>,
    basedOn?: RecordContent,
  ) {
    const view = ledger.view(kind);
    const seen = new Map<string, RecordContent[]>();
    for (const [id, content] of contents) {
      seen.set(id, view.versionsKnown(id, basedOn));
      view.saving.set(id, content);
    }
    return run('edit', async () => {
      try {
        await ledger.update(kind, [...contents.keys()], 'pilot', (entry, id) =>
          applyEdit(kind, entry, contents.get(id) ?? null, seen.get(id)!, newId),
        );
      } finally {
        for (const [id, content] of contents)
          if (view.saving.get(id) === content) view.saving.delete(id);
      }
    });
  }

  async function saveAll<K extends RecordKind>(
    kind: K,
    records: readonly RecordOf<K>[],
    basedOn?: RecordOf<K>,
  ) {
    const checked = checkAll(kind, records);
    if (!checked.success) return checked;
    const saved = await edit(kind, new Map(checked.data.map((item) => [item.id, item])), basedOn);
    return saved.success ? checked : saved;
  }

  async function resolve(shown: Conflict, choice: Choice): Promise<Result<void>> {
    const settled = await run('edit', () => choose(ledger, shown, choice));
    if (!settled.success) return settled;
    return settled.data ? ok(undefined) : invalid('This record has changed again. Look once more.');
  }

  const summaries = <K extends RecordKind>(kind: K) =>
    (ledger.view(kind).summaries?.list() ?? NONE) as SummaryOf<K>[];

  async function announced<T>(reading: Promise<T>): Promise<T> {
    const result = await reading;
    announce('read');
    return result;
  }

  async function select<K extends RecordKind>(kind: K, passes: (summary: SummaryOf<K>) => boolean) {
    const loaded = await loadSummaries(ledger, kind);
    if (!loaded.success) return loaded;
    return run('read', async () => {
      const ids = summaries(kind).flatMap((summary) => (passes(summary) ? summary.id : []));
      await ledger.hold(kind, ids);
      return ids.flatMap((id) => get(kind, id) ?? []) as RecordOf<K>[];
    });
  }

  async function tidy(): Promise<Result<void>> {
    for (const kind of recordKinds) {
      const tidied = await tidySummaries(ledger, kind);
      if (!tidied.success) return tidied;
    }
    await (swept ??= ledger.turn('save', () => dropOldSpares(ledger)));
    return ok(undefined);
  }

  const refresh = () => run('read', () => ledger.refresh());

  return {
    get,
    refresh,
    resolve,
    summaries,
    select,
    loadSummaries: (kind, onProgress) => announced(loadSummaries(ledger, kind, onProgress)),
    exportAll: (write) => exportAll(ledger, write),
    tidy: () => announced(tidy()),
    status: () => status,
    isLoaded: (kind) => ledger.view(kind).loaded,
    list: <K extends RecordKind>(kind: K) => ledger.view(kind).list() as RecordOf<K>[],
    load: (kind) =>
      run('read', async () => {
        await ledger.refresh();
        const view = ledger.view(kind);
        if (view.loaded) return;
        await ledger.absorb(kind, [...view.ids], true);
        view.markLoaded();
      }),
    fetchOne: (kind, id) =>
      run('read', async () => {
        await ledger.absorb(kind, [id], true);
        return get(kind, id);
      }),
    // It announces only news, so that a listener may count again without starting a loop.
    async count(kind) {
      const counted = await ledger.turn('read', async () => {
        const stamps = ledger.views.map((view) => view.stamp);
        await ledger.refresh();
        const { ids, deleted } = ledger.view(kind);
        const news = ledger.views.some((view, index) => view.stamp !== stamps[index]);
        return { news, count: ids.size - deleted.size };
      });
      if (!counted.success) return counted;
      if (counted.data.news) announce('read');
      return ok(counted.data.count);
    },
    async save(kind, record, options) {
      const saved = await saveAll(kind, [record], options?.basedOn);
      return saved.success ? ok(saved.data[0]!) : saved;
    },
    saveMany: (kind, records) => saveAll(kind, records),
    remove: (kind, id) => edit(kind, new Map([[id, null]])),
    removeMany: (kind, ids) => edit(kind, new Map(ids.map((id) => [id, null]))),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    sync: (transport, onProgress) =>
      syncs(async () => {
        const fresh = await refresh();
        if (!fresh.success) return fresh;
        const report = (progress: SyncProgress) => {
          announce('sync');
          onProgress?.(progress);
        };
        const result = await runExchange({ ledger, transport, report });
        announce('sync');
        return result;
      }),
    discard: ({ kind, key }) => run('edit', () => ledger.discard(kind, key)),
    async adopt(userId) {
      const adopted = await syncs(() => adopt(ledger, new Ledger(storage, userId, newId, now)));
      announce('edit');
      return adopted;
    },
    wipe: () => run('read', () => ledger.wipe()),
  };
}
