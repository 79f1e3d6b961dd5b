import { ok, type RecordKind, type RecordOf, type SummaryOf } from '@turboprop/domain';
import type { ReadProgress, SyncStatus } from '@turboprop/sync';
import { useCallback, useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { useAccount } from './use-account.tsx';
import { useAsync, type AsyncState } from './use-async.ts';

const NONE: never[] = [];

/** Swaps what was loaded for its live value. */
function useLive<T>({ result, retry }: AsyncState<unknown>, value: T): AsyncState<T> {
  return { result: useMemo(() => (result?.success ? ok(value) : result), [result, value]), retry };
}

/** What a list needs of every record of a kind, in list order, kept current through saves and syncs. */
export function useSummaries<K extends RecordKind>(kind: K): AsyncState<readonly SummaryOf<K>[]> {
  const { records } = useAccount();
  const [progress, setProgress] = useState<ReadProgress>();
  const loading = useAsync(
    useCallback(() => records.loadSummaries(kind, setProgress), [records, kind]),
  );
  const summaries = useSyncExternalStore(records.subscribe, () =>
    loading.result ? records.summaries(kind) : NONE,
  );
  return { ...useLive(loading, summaries), progress };
}

/** One aircraft's load sheets or logged flights, without reading the others'. */
export function useAircraftRecords<K extends 'loadSheet' | 'flightLog'>(
  kind: K,
  configId: string,
): AsyncState<readonly RecordOf<K>[]> {
  const { records } = useAccount();
  const load = useCallback(
    () => records.select(kind, (summary) => summary.configId === configId),
    [records, kind, configId],
  );
  const loading = useAsync(load);
  const all = useSyncExternalStore(records.subscribe, () => records.summaries(kind));
  const own = useMemo(() => all.filter((item) => item.configId === configId), [all, configId]);
  // A sync may bring one that has not been read.
  useEffect(() => {
    if (own.some(({ id }) => !records.get(kind, id))) void load();
  }, [records, kind, own, load]);
  const latest = useRef<RecordOf<K>[]>([]);
  const current = () => {
    const list = own.map(({ id }) => records.get(kind, id)).filter((item) => item !== undefined);
    return shallowEqual(list, latest.current) ? latest.current : (latest.current = list);
  };
  return useLive(loading, useSyncExternalStore(records.subscribe, current));
}

/** Every record of a kind, whole. It is for kinds that stay few; a list uses `useSummaries`. */
export function useRecords<K extends RecordKind>(kind: K): AsyncState<readonly RecordOf<K>[]> {
  const { records } = useAccount();
  const loading = useAsync(useCallback(() => records.load(kind), [records, kind]));
  return useLive(
    loading,
    useSyncExternalStore(records.subscribe, () => records.list(kind)),
  );
}

/** One record, without reading the others. Its data is undefined when there is none. */
export function useRecord<K extends RecordKind>(
  kind: K,
  id: string | undefined,
): AsyncState<RecordOf<K> | undefined> {
  const { records } = useAccount();
  const loading = useAsync(
    useCallback(async () => (id ? records.fetchOne(kind, id) : ok(undefined)), [records, kind, id]),
  );
  const get = () => (id ? records.get(kind, id) : undefined);
  return useLive(loading, useSyncExternalStore(records.subscribe, get));
}

/** How many records a kind has, without reading them. Undefined until it is known. */
export function useRecordCount(kind: RecordKind): number | undefined {
  const { records } = useAccount();
  const [count, setCount] = useState<number>();
  useEffect(() => {
    const recount = () =>
      void records.count(kind).then((result) => result.success && setCount(result.data));
    recount();
    return records.subscribe(recount);
  }, [records, kind]);
  return count;
}

export function useSyncStatus(): SyncStatus {
  const { records } = useAccount();
  return useSyncExternalStore(records.subscribe, records.status);
}
