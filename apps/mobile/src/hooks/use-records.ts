import { ok, type RecordKind, type RecordOf } from '@turboprop/domain';
import type { SyncStatus } from '@turboprop/sync';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useAccount } from './use-account.tsx';
import { useAsync, type AsyncState } from './use-async.ts';

/** Swaps what was loaded for its live value. */
function useLive<T>({ result, retry }: AsyncState<unknown>, value: T): AsyncState<T> {
  return { result: useMemo(() => (result?.success ? ok(value) : result), [result, value]), retry };
}

/** Every record of a kind, kept current through saves and syncs. */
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
